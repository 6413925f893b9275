import { expect, test } from './support/app';

/** Taps a control twice in the same spot. The clock stands still in between, however slow the machine is. */
async function doubleTap({ page }, control) {
  await control.tap({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  for (let tap = 0; tap < 2; tap++) await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double tap moves a repeat on once', async ({ app }) => {
  await app.startInList('Bins', { Bins: { dueDate: '2026-03-07', repeat: { freq: 'weekly' } } });
  await doubleTap(app, app.check('Bins'));
  await expect(app.id('task-due')).toHaveText(/14 Mar/);
});

test('a double tap does not reach the page that it opens', async ({ app }) => {
  await app.startInList('A', { A: { dueDate: '2026-03-12' } });
  await app.openTask('A');
  await doubleTap(app, app.id('field-due'));
  await doubleTap(app, app.button('Done'));
  await expect(app.id('field-due')).toContainText('12 Mar');

  await app.button('Close').tap();
  await app.menu('edit');
  await doubleTap(app, app.id('list-delete'));
  await app.button('Cancel').tap();
  expect((await app.saved()).lists).toHaveLength(1);
});
