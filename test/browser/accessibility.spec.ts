import { source as axeSource } from 'axe-core';
import { expect, sampleRecords, test } from './support/app';
import { visitEveryScreen } from './support/everyScreen';

async function findBarriers() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  const serious = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
  const controls = document.querySelectorAll(
    'button, textarea, [role=checkbox], [role=radio], [role=switch]',
  );
  // A link is a line of text inside a larger button's row, and is held to WCAG's minimum.
  const leastSize = ({ role }) => (role === 'link' ? 24 : 44);
  const small = Array.from(controls)
    .filter(
      (control) =>
        control.checkVisibility() && Math.min(control.offsetWidth, control.offsetHeight) < leastSize(control),
    )
    .map((control) => `small target: ${control.ariaLabel}`);
  return [...serious, ...small];
}

for (const colorScheme of ['light', 'dark']) {
  test(`no ${colorScheme} screen has a serious barrier or a small target`, async ({ app, page }) => {
    test.slow();
    await page.setViewportSize({ width: 360, height: 740 });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.addInitScript(axeSource);
    await app.start({ records: sampleRecords() });
    const barriers = [];
    await visitEveryScreen(app, async (screen) => {
      await page.waitForTimeout(150);
      for (const barrier of await page.evaluate(findBarriers)) barriers.push(`${screen}: ${barrier}`);
    });
    expect(barriers).toEqual([]);
  });
}

test('the sheet holds the focus, and gives it back', async ({ app, page }) => {
  await app.startInList('A\nB');
  await app.button('A, level 1, open').press('Enter');
  await expect(app.button('Close')).toBeFocused();
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press('Tab');
    expect(await page.evaluate(() => document.activeElement.closest('main'))).toBeNull();
  }
  await page.keyboard.press('Escape');
  await expect(app.button('A, level 1, open')).toBeFocused();
});

test('the chosen theme outlasts a restart, and System follows the device', async ({ app, page }) => {
  const [light, dark] = ['rgb(241, 243, 248)', 'rgb(7, 9, 16)'];
  await app.start();
  await app.id('open-settings').tap();
  await app.id('theme-dark').tap();
  await page.reload();
  await expect(page.getByRole('main')).toHaveCSS('background-color', dark);
  await app.id('open-settings').tap();
  await app.id('theme-system').tap();
  await expect(page.getByRole('main')).toHaveCSS('background-color', light);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expect(page.getByRole('main')).toHaveCSS('background-color', dark);
});
