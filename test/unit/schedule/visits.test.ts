import {
  addDays,
  advanceTo,
  readReminder,
  REMINDER_OFFSETS,
  reminderOffsetOf,
  writeReminder,
} from '@/calendar';
import { seededRandom } from '../../support/random';
import { fits, unmoved } from '../../support/referenceCalendar';
import { openSheet } from './visit';

const march = (date) => addDays('2026-02-28', date);
const remind = (date, time) => ({ reminderAt: writeReminder({ day: march(date), time }) });
const on = (date) => ({ dueDate: march(date) });
const weekly = (...weekdays) => ({ repeat: { freq: 'weekly', weekdays } });
const MONTHLY = { repeat: { freq: 'monthly' } };
const DAILY = { repeat: { freq: 'daily' } };

test.each([
  ['a day off the rule', { ...on(1), ...MONTHLY }, [on(3)], true],
  ['the same, and then a time', { ...on(1), ...MONTHLY }, [on(3), { dueTime: '12:00' }], true],
  [
    'the right weekday of the wrong week',
    { ...on(5), repeat: { freq: 'weekly', interval: 2 } },
    [on(12)],
    true,
  ],
  [
    'a day off a rule that was left and chosen again',
    { ...on(1), ...MONTHLY },
    [DAILY, MONTHLY, on(3)],
    true,
  ],
  ['another of the rule’s days', { ...on(5), ...weekly(1, 4) }, [on(9)], false],
  ['a day and then the old one', { ...on(1), ...MONTHLY }, [on(3), on(1)], false],
  ['any day for a daily', { ...on(1), ...DAILY }, [on(3)], false],
  ['a day for a rule made in this visit', on(1), [MONTHLY, on(3)], false],
  ['a day for a rule made afresh', { ...on(1), ...MONTHLY }, [{ dueDate: null }, MONTHLY, on(9)], false],
  [
    'a time once it is answered',
    { ...on(1), ...MONTHLY },
    [on(3), { fromNowOn: false }, { dueTime: '12:00' }],
    false,
  ],
])('whether picking %s asks about the rule', (_, fields, patches, asks) => {
  const sheet = openSheet(fields);
  sheet.change(...patches);
  expect(sheet.asks()).toBe(asks);
});

test('a rule made in this visit follows the date', () => {
  expect(openSheet().change(MONTHLY, on(15)).repeat).toStrictEqual(
    openSheet({ ...on(15), ...MONTHLY }).schedule.repeat,
  );
});

test.each([
  ['no date', remind(5, '12:00')],
  ['a date', { ...on(10), ...remind(9, '20:00') }],
  ['the 31st in February', { ...on(0), repeat: { freq: 'monthly', anchorDay: 31 } }],
])('trying rules on a task with %s, and going back, leaves it as it was', (_, fields) => {
  const sheet = openSheet(fields);
  const { schedule } = sheet;
  expect(sheet.change(weekly(5), weekly(1), weekly(4, 6), weekly(0))).not.toEqual(schedule);
  expect(sheet.change({ repeat: schedule.repeat })).toEqual(schedule);
});

test('at 10:20, a time with no date is tomorrow at 10:00 and today once its minutes are 45', () => {
  const sheet = openSheet({}, { day: march(3), time: '10:20' });
  expect(sheet.change({ dueTime: '10:00' })).toMatchObject(on(4));
  expect(sheet.change({ dueTime: '10:45' })).toMatchObject(on(3));
});

test('a fixed reminder stays fixed while the due time passes an offset from it, and through a tick', () => {
  const sheet = openSheet({ ...on(4), ...remind(4, '14:00'), ...DAILY });
  sheet.schedule = advanceTo(sheet.change({ dueTime: '15:00' }), march(5), { day: march(3), time: '10:00' });
  expect(sheet.change({ dueTime: '15:30' })).toMatchObject(remind(5, '14:00'));
});

test('Undo of Clear date brings back an old rule and a relative reminder', () => {
  const sheet = openSheet({ ...on(5), dueTime: '16:00', remindBefore: 30, ...MONTHLY });
  const { schedule } = sheet;
  sheet.change({ dueDate: null });
  sheet.schedule = schedule;
  expect(sheet.change(on(6), { dueTime: '18:00' })).toMatchObject({
    ...remind(6, '17:30'),
    repeat: { anchorDay: 5 },
  });
  expect(sheet.asks()).toBe(true);
});

function* ordersOf(items) {
  if (items.length === 0) yield [];
  for (const item of items) {
    for (const rest of ordersOf(items.filter((other) => other !== item))) yield [item, ...rest];
  }
}

test('in all 40,320 orders of setting and clearing the four fields, a reminder and a rule stay as meant', () => {
  const random = seededRandom(12);
  // Times half an hour apart, around 09:00, so that a picked time often lands on an offset.
  const time = () => random.pick(['08:00', '08:30', '09:00', '09:30', '10:00', '10:30']);
  const date = () => random.between(2, 11);
  const rule = () =>
    random.pick([DAILY, MONTHLY, weekly(), weekly(1, 4), { repeat: { freq: 'monthly', weekOfMonth: -1 } }]);
  const reminder = () =>
    random.chance(0.6) ? remind(date(), time()) : { remindBefore: random.pick(REMINDER_OFFSETS) };
  const setters = [() => on(date()), () => ({ dueTime: time() }), reminder, rule];
  const clearers = ['dueDate', 'dueTime', 'reminderAt', 'repeat'].map((field) => () => ({ [field]: null }));
  const faults = [];
  const checked = { picked: 0, offset: 0, rule: 0, question: 0 };

  for (const order of ordersOf([...setters, ...clearers])) {
    const fields = Object.assign({}, ...setters.filter(() => random.chance(0.6)).map((set) => set()));
    const sheet = openSheet(fields);
    const patches = [];
    const check = (kind, holds) => {
      checked[kind]++;
      if (!holds) faults.push(JSON.stringify({ kind, fields, patches }));
    };
    let offset = reminderOffsetOf(sheet.schedule);
    let picked = offset === null ? sheet.schedule.reminderAt : null;
    let oldRule = sheet.schedule.repeat;

    for (const patch of order.map((make) => make())) {
      // The sheet offers no offset without a date.
      if ('remindBefore' in patch && !sheet.schedule.dueDate) continue;
      patches.push(patch);
      const { dueDate, dueTime, reminderAt, repeat } = sheet.change(patch);
      if ('reminderAt' in patch || 'remindBefore' in patch)
        [picked, offset] = [patch.reminderAt, patch.remindBefore ?? null];
      if (patch.dueDate === null) offset = null;
      if (patch.dueDate === null || 'repeat' in patch) oldRule = null;

      if (picked) check('picked', reminderAt && readReminder(reminderAt).time === readReminder(picked).time);
      else if (offset === null) check('offset', reminderAt === null);
      else check('offset', dueTime ? reminderOffsetOf(sheet.schedule) === offset : reminderAt);
      if (oldRule) check('rule', JSON.stringify(unmoved(repeat)) === JSON.stringify(oldRule));
      if (sheet.asks() && random.chance(0.5)) {
        check('question', repeat.freq === fields.repeat?.freq && !fits(repeat, dueDate));
        oldRule = sheet.change({ fromNowOn: true }).repeat;
        check('question', fits(oldRule, dueDate) && sheet.schedule.reminderAt === reminderAt);
      }
    }
  }
  expect(faults.slice(0, 3)).toEqual([]);
  expect(Math.min(...Object.values(checked))).toBeGreaterThan(1000);
});
