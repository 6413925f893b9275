import { expect, test } from './support/app';

const HUGE = 'word '.repeat(160_000);

const WAYS_IN = {
  pasted: async (page, text) => {
    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await page.evaluate((copied) => navigator.clipboard.writeText(copied), text);
    await page.keyboard.press('ControlOrMeta+V');
  },
  'sent by a keyboard': (page, text) => page.keyboard.insertText(text),
};

/** Returns a reader of the longest text that the field has held since. */
async function watchLength(field) {
  await field.evaluate((area) => {
    area.longest = 0;
    area.addEventListener('input', () => (area.longest = Math.max(area.longest, area.value.length)));
  });
  return () => field.evaluate((area) => area.longest);
}

for (const [way, insert] of Object.entries(WAYS_IN)) {
  test(`800,000 characters, ${way}, never reach a field, which keeps its text`, async ({ app, page }) => {
    const refuses = async (id, message) => {
      await app.id(id).fill('Milk');
      const longest = await watchLength(app.id(id));
      await insert(page, HUGE);
      await expect(app.text(message)).toBeVisible();
      await expect(app.id(id)).toHaveValue('Milk');
      expect(await longest()).toBe(0);
    };
    await app.startInList('');
    await refuses('quick-add-input', 'far too long for this field');
    await app.id('paste-open').tap();
    await refuses('paste-input', 'Line 1 is too long');
    await app.id('back').tap();
    await expect(app.id('paste-input')).toHaveCount(0);
    await app.id('back').tap();
    await app.id('open-search').tap();
    await refuses('search-input', 'far too long for this field');
  });

  test(`an over-long note, ${way}, goes in at the caret to be shortened`, async ({ app, page }) => {
    const lines = 'A line of thirty characters..\n'.repeat(200);
    await app.startInList('A');
    await app.openTask('A');
    await app.id('sheet-notes').fill('<>');
    await page.keyboard.press('ArrowLeft');
    await insert(page, lines);
    await page.keyboard.type('!');
    await expect(app.id('sheet-notes')).toHaveValue(`<${lines}!>`);
    await expect(app.text('These notes are too long')).toBeVisible();
  });
}
