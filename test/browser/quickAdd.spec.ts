import { expect, test } from './support/app';

const savedTasks = (app) => expect.poll(async () => (await app.saved())?.tasks);

test('an offered date is saved only once its chip is tapped', async ({ app }) => {
  await app.startInList('');
  await app.add('Prepare for Black Friday');
  await app.id('quick-add-input').fill('Buy a cake for Saturday');
  await expect(app.id('chip-offer')).toContainText('7 Mar');
  await expect(app.id('chip-date')).toHaveCount(0);
  await app.id('chip-offer').tap();
  await expect(app.id('chip-date')).toContainText('7 Mar');
  await app.page.keyboard.press('Enter');
  await savedTasks(app).toMatchObject([
    { title: 'Prepare for Black Friday', dueDate: null },
    { title: 'Buy a cake', dueDate: '2026-03-07' },
  ]);
});

test('the chips follow the clock, and the task agrees with them', async ({ app, page }) => {
  await app.startInList('');
  await app.id('quick-add-input').fill('Call at 10:05');
  await expect(app.id('chip-date')).toContainText('3 Mar');
  await page.clock.fastForward('06:00');
  await expect(app.id('chip-date')).toContainText('4 Mar');
  await app.id('quick-add-submit').tap();
  await savedTasks(app).toMatchObject([{ dueDate: '2026-03-04', dueTime: '10:05' }]);
});

test('a double tap removes one chip', async ({ app, page }) => {
  await app.startInList('');
  await app.id('quick-add-input').fill('Call the bank tomorrow 3pm');
  const { x, y } = await app.id('chip-date').boundingBox();
  // However busy the machine, no time passes between the taps.
  await page.clock.pauseAt('2026-03-03T10:30:00Z');
  await page.touchscreen.tap(x + 20, y + 20);
  await expect(app.id('chip-date')).toContainText('3 Mar');
  await page.touchscreen.tap(x + 20, y + 20);
  await page.clock.resume();
  await app.id('quick-add-submit').tap();
  await savedTasks(app).toMatchObject([{ title: 'Call the bank tomorrow', dueTime: '15:00' }]);
});

test('with permission denied the bell says so, and the tree stays in view above the keyboard', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 400 });
  await app.startInList('Pack');
  await app.id('quick-add-input').fill('Book club monthly on the 2nd Tuesday at 7:30pm');
  await app.id('chip-reminder').tap();
  await expect(app.text('Notifications off')).toBeVisible();
  await expect(app.id('chip-repeat')).toBeInViewport({ ratio: 1 });
  await expect(app.id('add-slot')).toBeInViewport({ ratio: 0.9 });
  await app.id('quick-add-submit').tap();
  await savedTasks(app).toContainEqual(expect.objectContaining({ reminderAt: '2026-03-10T19:30:00+00:00' }));
});
