import { recordsFrom } from '../support/plans';
import { expect, test } from './support/app';

const CALL = { dueDate: '2026-03-03', dueTime: '15:00', reminderAt: '2026-03-03T14:30:00+00:00' };
const ONLY_WHILE_OPEN = 'In a browser, reminders ring only while this page is open.';

/** The browser's own notifications, kept where a test can read and click them. */
test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    window.shown = [];
    window.Notification = class extends Notification {
      constructor(...args) {
        super(...args);
        window.shown.push(this);
      }
    };
  }),
);

const shown = (page) => page.evaluate(() => window.shown.map(({ title, body }) => `${title}: ${body}`));
const clickFirst = (page) => page.evaluate(() => window.shown[0].dispatchEvent(new Event('click')));

/** Lets the reminder step that follows an edit run, then moves the clock on. */
async function wait(page, duration) {
  await page.clock.runFor(100);
  await page.clock.fastForward(duration);
}

test('acceptance 12: with permission denied, the hint appears and the due date is still saved', async ({
  app,
  page,
  context,
}) => {
  // Granting nothing denies everything.
  await context.grantPermissions([]);
  await app.startInList('Call');
  await app.openTask('Call');
  await page.getByRole('radio', { name: 'Tomorrow' }).tap();
  await app.id('field-reminder').tap();
  await page.getByRole('radio', { name: 'On the day' }).tap();

  await expect(app.text('Notifications off')).toBeVisible();
  await expect
    .poll(async () => (await app.saved())?.tasks[0])
    .toMatchObject({ dueDate: '2026-03-04', reminderAt: '2026-03-04T09:00:00+00:00' });
  await app.button('Open settings').tap();
  await expect(app.text('Allow notifications in this site’s settings')).toBeVisible();

  await context.grantPermissions(['notifications']);
  await expect(app.text(ONLY_WHILE_OPEN)).toBeVisible();
  await wait(page, '24:00:00');
  await expect.poll(() => shown(page)).toEqual(['Call: Home']);
});

test.describe('with permission', () => {
  test.use({ permissions: ['notifications'] });

  test('a reminder survives a reload, and rings once at its time', async ({ app, page }) => {
    await app.startInList('Bills\n  Call', { Call: CALL });
    await page.reload();
    await app.openList('Home');
    await wait(page, '04:20:00');
    expect(await shown(page)).toEqual([]);
    await wait(page, '10:00');
    await expect(app.text('Reminder: Call')).toBeVisible();
    await app.add('Another');
    await wait(page, '10:00');
    expect(await shown(page)).toEqual(['Call: Home › Bills']);
  });

  test('a completed task stays silent, unless its completion is undone', async ({ app, page }) => {
    await app.startInList('Post\nBills\n  Call', { Post: CALL, Call: CALL });
    await app.check('Post').tap();
    await app.check('Bills').tap();
    await app.id('undo').tap();
    await app.expectPlan('[x] Post', 'Bills', '  Call');
    await wait(page, '05:00:00');
    await expect.poll(() => shown(page)).toEqual(['Call: Home › Bills']);
  });

  test('scenario: a reminder moved with its due date rings on the new day only', async ({ app, page }) => {
    await app.startInList('Call', { Call: CALL });
    await app.openTask('Call');
    await page.getByRole('radio', { name: 'Tomorrow' }).tap();
    await expect(app.id('field-due')).toHaveAccessibleName('Due, Tomorrow, 15:00');
    await wait(page, '24:00:00');
    expect(await shown(page)).toEqual([]);
    await wait(page, '04:30:00');
    await expect.poll(() => shown(page)).toEqual(['Call: Home']);
  });

  test('a missed daily rings again the next day, and a click on that ring reveals it', async ({
    app,
    page,
  }) => {
    await app.start({
      records: recordsFrom({ Home: 'Pill' }, { Pill: { ...CALL, repeat: { freq: 'daily' } } }),
    });
    await app.id('open-today').waitFor();
    await wait(page, '05:00:00');
    await wait(page, '24:00:00');
    await expect.poll(() => shown(page)).toEqual(['Pill: Home', 'Pill: Home']);
    await page.evaluate(() => void window.shown.shift());
    await clickFirst(page);
    await expect(app.row('Pill')).toHaveAttribute('aria-level', '1');
    await app.openTask('Pill');
    await expect(app.text('Next reminder: Tomorrow, 14:30')).toBeVisible();
  });

  test('a click reveals the task, far down inside a collapsed branch', async ({ app, page }) => {
    const filler = Array.from({ length: 80 }, (_, index) => `  Bill ${index}`);
    await app.startInList(['Bills', ...filler, '  Bank', '    Call'].join('\n'), { Call: CALL });
    await app.row('Bills').getByTestId('task-collapse').tap();
    await app.id('back').tap();
    await app.id('open-today').tap();
    await app.openTask('Call');
    await wait(page, '05:00:00');
    await expect.poll(() => shown(page)).toHaveLength(1);
    await clickFirst(page);
    await expect(page.getByRole('dialog')).toBeHidden();
    await expect(app.row('Call')).toHaveAttribute('aria-level', '3');
    await expect(app.row('Call')).toBeInViewport();
  });

  test('a click opens Lists home once the task has gone', async ({ app, page }) => {
    await app.startInList('Call', { Call: CALL });
    await wait(page, '05:00:00');
    await app.openTask('Call');
    await app.id('task-delete').tap();
    await expect(app.text('No tasks yet')).toBeVisible();
    await clickFirst(page);
    await expect(app.id('open-today')).toBeVisible();
  });

  test('a browser whose pages cannot notify still shows the reminder', async ({ app, page }) => {
    await app.start({ records: recordsFrom({ Home: 'Call' }, { Call: CALL }) });
    await app.id('open-today').waitFor();
    await page.evaluate(() => {
      window.Notification = class extends Notification {
        constructor() {
          throw new TypeError('Illegal constructor.');
        }
      };
    });
    await wait(page, '05:00:00');
    await expect(app.text('Reminder: Call')).toBeVisible();
  });
});
