import { expect, test } from './support/app';

const radio = (app, name) => app.page.getByRole('radio', { name });
const every = (freq, dueDate, rule = {}) => ({ dueDate, repeat: { freq, ...rule } });

async function tap(app, ...testIds) {
  for (const testId of testIds) await app.id(testId).tap();
}

async function openSheet(app, fields = {}) {
  await app.startInList('Rent', { Rent: fields });
  await app.openTask('Rent');
}

async function expectFields(app, fields) {
  for (const [name, value] of Object.entries(fields)) {
    await expect(app.id(`field-${name.toLowerCase()}`)).toHaveAccessibleName(`${name}, ${value}`);
  }
}

for (const [answer, Due, Repeat] of [
  [[], 'Wed 1 Apr', 'Monthly on the 1st'],
  [['repeat-this-time'], 'Wed 1 Apr', 'Monthly on the 1st'],
  [['repeat-from-now'], 'Fri 3 Apr', 'Monthly on the 3rd'],
  [['repeat-from-now', 'undo', 'repeat-this-time'], 'Wed 1 Apr', 'Monthly on the 1st'],
]) {
  test(`rent put off to today, with ${answer.join(', ') || 'no answer'}, comes back on ${Due}`, async ({
    app,
  }) => {
    await openSheet(app, every('monthly', '2026-03-01'));
    await radio(app, 'Today').tap();
    await expect(app.id('repeat-this-time')).toHaveAccessibleName('Just this time, Then Wed 1 Apr');
    await expect(app.id('repeat-from-now')).toHaveAccessibleName('From now on, Monthly on the 3rd');
    await tap(app, ...answer, 'sheet-check');
    await expectFields(app, { Due, Repeat });
    await expect(app.id('repeat-from-now')).toBeHidden();
  });
}

test('the calendar asks only while the day is off the rule, and closing the sheet means just this time', async ({
  app,
}) => {
  await openSheet(app, every('monthly', '2026-02-28', { anchorDay: 31 }));
  await tap(app, 'field-due', 'day-2026-02-27');
  await expect(app.id('repeat-from-now')).toBeVisible();
  await tap(app, 'day-2026-02-28');
  await expect(app.id('repeat-from-now')).toBeHidden();
  await tap(app, 'day-2026-02-27');
  await app.button('Close').tap();

  await app.openTask('Rent');
  await expect(app.text('Moved from Sat 28 Feb')).toBeVisible();
  await expect(app.id('repeat-from-now')).toBeHidden();
  await tap(app, 'sheet-check');
  await expectFields(app, { Due: 'Tue 31 Mar', Repeat: 'Monthly on the 31st' });
});

test('a rule made on one page follows a date picked on another, unasked', async ({ app }) => {
  await openSheet(app);
  await tap(app, 'field-repeat');
  await radio(app, 'Monthly').tap();
  await tap(app, 'sheet-back', 'field-due', 'day-2026-03-15', 'sheet-back');
  await expectFields(app, { Due: 'Sun 15 Mar', Repeat: 'Monthly on the 15th' });
  await expect(app.id('repeat-from-now')).toBeHidden();
});

test('a reminder picked for 14:00 stays there as the due time goes to 15:00, 15:30 and away', async ({
  app,
}) => {
  await openSheet(app, { dueDate: '2026-03-04' });
  await tap(app, 'field-reminder');
  await radio(app, 'Another time').tap();
  await tap(app, 'day-2026-03-04', 'hour-14', 'sheet-back');
  for (const cell of ['hour-15', 'minute-30']) {
    await tap(app, 'field-due', 'picker-time', cell, 'sheet-back');
    await expectFields(app, { Reminder: 'Tomorrow, 14:00' });
  }
  await tap(app, 'field-due');
  await app.button('Clear date').tap();
  await expectFields(app, { Due: 'None', Reminder: 'Tomorrow, 14:00' });
});

test('a reminder at the due time outlives that time, goes with the date, and comes back by Undo', async ({
  app,
}) => {
  await openSheet(app, { dueDate: '2026-03-03', dueTime: '16:00', reminderAt: '2026-03-03T16:00:00+00:00' });
  await tap(app, 'field-due');
  await app.button('Clear time').tap();
  await tap(app, 'sheet-back');
  await expectFields(app, { Due: 'Today', Reminder: 'Today, 16:00' });
  await tap(app, 'field-due');
  await app.button('Clear date').tap();
  await expectFields(app, { Reminder: 'None' });
  await tap(app, 'undo', 'field-due', 'picker-time', 'hour-18', 'sheet-back');
  await expectFields(app, { Due: 'Today, 18:00', Reminder: 'At the time' });
});

test('Daily on a task with only a reminder starts on the reminder’s day', async ({ app }) => {
  await openSheet(app);
  await tap(app, 'field-reminder', 'day-2026-03-04', 'hour-8', 'sheet-back', 'field-repeat');
  await radio(app, 'Daily').tap();
  await tap(app, 'sheet-back');
  await expectFields(app, { Due: 'Tomorrow', Reminder: 'Tomorrow, 08:00', Repeat: 'Daily' });
});
