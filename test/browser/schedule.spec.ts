import axe from 'axe-core';
import { expect, test } from './support/app';

const radio = (app, name) => app.page.getByRole('radio', { name });
const weekday = (app, name) => app.page.getByRole('checkbox', { name });
const expectSaved = (app, fields) =>
  expect.poll(async () => (await app.saved())?.tasks[0]).toMatchObject(fields);

async function tap(app, ...testIds) {
  for (const testId of testIds) await app.id(testId).tap();
}

async function openSheet(app, fields = {}) {
  await app.startInList('Rent', { Rent: fields });
  await app.openTask('Rent');
}

test('acceptance 8: a monthly repeat on the 31st is due 28 February, then 31 March', async ({ app }) => {
  await openSheet(app);
  await tap(app, 'field-due');
  await app.button('Previous month').tap();
  await app.button('Previous month').tap();
  await radio(app, '31 January').tap();
  await app.button('Done').tap();
  await tap(app, 'field-repeat');
  await radio(app, 'Monthly').tap();
  await expect(app.id('next-date')).toHaveText(['31 Jan', '28 Feb', '31 Mar']);
  await app.button('Close').tap();

  await app.check('Rent').tap();
  await expect(app.id('task-due')).toHaveText('Sat 28 Feb');

  // Choosing what is already chosen must not turn the 31st into the 28th.
  await app.openTask('Rent');
  await tap(app, 'field-due', 'day-2026-02-28', 'sheet-back', 'field-repeat');
  await radio(app, 'Monthly').tap();
  await app.button('Close').tap();

  await app.check('Rent').tap();
  await expect(app.id('task-due')).toHaveText('Tue 31 Mar');
  await expectSaved(app, { dueDate: '2026-03-31', done: false });
});

test.describe('Due', () => {
  test('a chip sets the day in one tap and keeps the time', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-03-20', dueTime: '15:00' });
    for (const [chip, day] of [
      ['Today', 'Today'],
      ['Tomorrow', 'Tomorrow'],
      ['Next week', 'Mon 9 Mar'],
    ]) {
      await radio(app, chip).tap();
      await expect(radio(app, chip)).toBeChecked();
      await expect(app.id('field-due')).toHaveAccessibleName(`Due, ${day}, 15:00`);
    }
  });

  test('a far date, an exact minute and typed notes all survive closing the sheet', async ({ app }) => {
    await openSheet(app);
    await app.id('sheet-notes').fill('By transfer');
    await tap(app, 'field-due');
    await app.button('March 2026, choose a month').tap();
    await app.button('Next year').tap();
    await app.button('Next year').tap();
    await radio(app, 'February 2028').tap();
    await tap(app, 'day-2028-02-29', 'picker-time', 'hour-17', 'minute-45');
    await app.button('One minute later').tap();
    await app.button('Close').tap();
    await expect(app.id('task-due')).toHaveText('29 Feb 2028, 17:46');
    await expectSaved(app, { dueDate: '2028-02-29', dueTime: '17:46', notes: 'By transfer' });
  });

  test('the time clears alone; the date takes the repeat with it, and offers Undo', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-03-20', dueTime: '15:00', repeat: { freq: 'monthly' } });
    await tap(app, 'field-due');
    await app.button('Clear time').tap();
    await expectSaved(app, { dueDate: '2026-03-20', dueTime: null });
    await app.button('Clear date').tap();
    await expect(app.id('field-repeat')).toHaveAccessibleName('Repeat, Never');
    await tap(app, 'undo');
    await expect(app.id('field-due')).toHaveAccessibleName('Due, Fri 20 Mar');
    await expect(app.id('field-repeat')).toHaveAccessibleName('Repeat, Monthly on the 20th');
  });

  test('a double tap on Done does not reach Delete beneath it', async ({ app, page }) => {
    await openSheet(app);
    await app.id('task-delete').tap({ trial: true });
    const { x, y, width, height } = await app.id('task-delete').boundingBox();
    const tapThere = () => page.touchscreen.tap(x + width / 2, y + height - 15);
    await tap(app, 'field-due');
    await page.clock.pauseAt('2026-03-03T11:00:00Z');
    await tapThere();
    await expect(app.id('field-due')).toBeVisible();
    await tapThere();
    await page.clock.resume();
    await app.expectPlan('Rent');

    await tap(app, 'task-delete');
    await app.expectPlan();
  });

  for (const [locale, firstCell, hour, shown] of [
    ['en-GB', /^Monday,? 23 February/, '15', /Today, 15:00/],
    ['en-US', /^Sunday, March 1/, '3', /Today, 3:00\sPM/],
  ]) {
    test.describe(locale, () => {
      test.use({ locale });
      test('the week and the clock follow the device', async ({ app }) => {
        await openSheet(app);
        await tap(app, 'field-due');
        await expect(radio(app).first()).toHaveAccessibleName(firstCell);
        await tap(app, 'picker-time', 'hour-15');
        await expect(app.id('hour-15')).toHaveText(hour);
        await app.button('Done').tap();
        await expect(app.id('field-due')).toHaveAccessibleName(shown);
      });
    });
  }
});

test.describe('Reminder', () => {
  test('an offset follows the due date, and None removes it', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-03-03', dueTime: '15:00' });
    await tap(app, 'field-reminder');
    await expect(radio(app, '1 day before, Passed')).toBeVisible();
    await radio(app, '30 minutes before, Today, 14:30').tap();
    await radio(app, 'Tomorrow').tap();
    await expect(app.id('field-reminder')).toHaveAccessibleName('Reminder, 30 minutes before');
    await expectSaved(app, { reminderAt: '2026-03-04T14:30:00+00:00' });

    await tap(app, 'field-reminder');
    await expect(radio(app, '30 minutes before')).toBeChecked();
    await radio(app, 'None').tap();
    await expectSaved(app, { reminderAt: null, dueDate: '2026-03-04' });
  });

  test('offsets count from 09:00 on a date with no time, and another time can be picked', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-04-01' });
    await tap(app, 'field-reminder');
    await radio(app, '1 day before').tap();
    await expectSaved(app, { reminderAt: '2026-03-31T09:00:00+01:00' });
    await tap(app, 'field-reminder');
    await radio(app, 'Another time').tap();
    await tap(app, 'day-2026-03-27', 'hour-18', 'sheet-back', 'field-reminder');
    await expect(radio(app, 'Another time, Fri 27 Mar, 18:00')).toBeChecked();
  });

  test('a task with no due date can have one, and says when its time has passed', async ({ app, page }) => {
    await openSheet(app);
    await tap(app, 'field-reminder', 'day-2026-03-03', 'minute-30');
    await app.button('Done').tap();
    await expectSaved(app, { dueDate: null, reminderAt: '2026-03-03T11:30:00+00:00' });
    await expect(app.text('This time has passed.')).toBeHidden();
    await page.clock.fastForward('02:00:00');
    await expect(app.text('This time has passed.')).toBeVisible();
    await tap(app, 'field-reminder');
    await app.button('Clear').tap();
    await expect(app.id('field-reminder')).toHaveAccessibleName('Reminder, None');
  });
});

test.describe('Repeat', () => {
  test('an undated task starts on the first chosen weekday, and Never leaves it undated', async ({ app }) => {
    const reminderAt = '2026-03-05T12:00:00+00:00';
    await openSheet(app, { reminderAt });
    await tap(app, 'field-repeat');
    await radio(app, 'Weekly').tap();
    for (const name of ['Monday', 'Thursday', 'Friday']) await weekday(app, name).tap();
    await app.button('Longer interval').tap();
    await expect(app.id('next-date')).toHaveText(['6 Mar', '16 Mar', '20 Mar']);
    await expectSaved(app, { dueDate: '2026-03-06', reminderAt: '2026-03-06T12:00:00+00:00' });
    await radio(app, 'Never').tap();
    await expectSaved(app, { dueDate: null, repeatId: null, reminderAt });
  });

  test('Monthly offers the date’s weekday, and any other week and weekday', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-03-10' });
    await tap(app, 'field-repeat');
    await radio(app, 'Monthly').tap();
    await expect(radio(app, 'On the 10th')).toBeChecked();
    await expect(weekday(app, 'Tuesday')).toBeHidden();
    await radio(app, 'On the second Tue').tap();
    await expect(app.id('next-date')).toHaveText(['10 Mar', '14 Apr', '12 May']);
    await radio(app, 'Last').tap();
    await radio(app, 'Friday').tap();
    await expect(app.id('next-date')).toHaveText(['27 Mar', '24 Apr', '29 May']);
    await tap(app, 'sheet-back', 'sheet-check');
    await expect(app.id('field-repeat')).toHaveAccessibleName('Repeat, Monthly on the last Friday');
    await expect(app.id('field-due')).toHaveAccessibleName('Due, Fri 24 Apr');
  });

  test('an interval can be typed, and one out of range changes nothing', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-03-10' });
    await tap(app, 'field-repeat');
    await radio(app, 'Every few days').tap();
    await app.id('repeat-interval').fill('40');
    await app.id('repeat-interval').fill('400');
    await expect(app.text('Enter a number from 1 to 365.')).toBeVisible();
    await expect(app.id('repeat-name')).toHaveText('Every 2 days');
    await app.id('repeat-interval').fill('90');
    await app.button('Done').tap();
    await expect(app.id('field-repeat')).toHaveAccessibleName('Repeat, Every 90 days');
  });

  test('scenario: an overdue daily steps one day for a tick, and to today for Catch up', async ({ app }) => {
    await openSheet(app, { dueDate: '2026-02-26', repeat: { freq: 'daily' } });
    await tap(app, 'sheet-check');
    await expect(app.id('field-due')).toHaveAccessibleName('Due, Fri 27 Feb');
    await app.button('Catch up').tap();
    await expect(app.id('field-due')).toHaveAccessibleName('Due, Today');
    await expect(app.button('Catch up')).toBeHidden();
  });

  test('scenario: Undo of a weekly branch restores its old date and ticks', async ({ app }) => {
    const plan = ['Clean', '  Kitchen', '    [x] Oven', '    Sink', '  [x] Floors'];
    await app.startInList(plan.join('\n'), { Clean: { dueDate: '2026-03-07', repeat: { freq: 'weekly' } } });
    await app.check('Clean').tap();
    await expect(app.id('task-due')).toHaveText('Sat 14 Mar');
    await app.expectPlan(...plan.map((line) => line.replace('[x] ', '')));
    await tap(app, 'undo');
    await expect(app.id('task-due')).toHaveText('Sat 7 Mar');
    await app.expectPlan(...plan);
  });
});

for (const colorScheme of ['light', 'dark']) {
  test.describe(`on a small ${colorScheme} phone`, () => {
    test.use({ colorScheme, viewport: { width: 360, height: 640 } });

    const faultsOf = (dialog) =>
      dialog.evaluate(async (element) => {
        const { violations } = await window.axe.run(element, { runOnly: ['wcag2a', 'wcag2aa'] });
        const small = Array.from(
          element.querySelectorAll('button, input, [aria-checked], [role=tab]'),
        ).filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44);
        return [...violations.map(({ id }) => id), ...small.map(({ ariaLabel }) => `small: ${ariaLabel}`)];
      });

    test('every date page is labelled, readable and fit for a thumb', async ({ app, page }) => {
      test.slow();
      await openSheet(app, {
        dueDate: '2026-03-02',
        reminderAt: '2026-03-02T09:00:00+00:00',
        repeat: { freq: 'monthly', weekOfMonth: 1 },
      });
      await page.evaluate(axe.source);
      for (const steps of [
        [],
        ['field-due'],
        ['day-2026-03-01'],
        ['picker-time'],
        ['sheet-back', 'field-reminder'],
        ['sheet-back', 'field-repeat'],
      ]) {
        await tap(app, ...steps);
        expect(await faultsOf(page.getByRole('dialog')), steps.join()).toEqual([]);
      }
    });
  });
}

test('a reminder set before there was a date stays put while the first date is picked', async ({ app }) => {
  const reminderAt = '2026-03-06T18:00:00+00:00';
  await app.startInList('A', { A: { reminderAt } });
  await app.openTask('A');
  for (const testId of ['field-due', 'day-2026-03-06', 'picker-time', 'hour-20']) await app.id(testId).tap();
  await expect.poll(async () => (await app.saved()).tasks[0]).toMatchObject({ dueTime: '20:00', reminderAt });
});
