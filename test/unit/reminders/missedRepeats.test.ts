import { addDays, ringsFrom } from '@/calendar';
import { MOST_PENDING } from '@/features/reminders/upcoming';
import { completeTask, postponeTasks, scheduleTask } from '@/tree';
import { given } from '../../support/checkedEdits';
import { numbered } from '../../support/plans';
import { seededRandom } from '../../support/random';
import { amount } from '../../support/stress';
import { at, describeAlarm, phoneWith } from './phone';

const ringing = (freq, dueDate, dueTime) => ({
  dueDate,
  dueTime,
  reminderAt: at(`${dueDate} ${dueTime}`),
  repeat: { freq },
});
const PILL = ringing('daily', '2026-03-03', '16:00');

function ringsUntil(phone, time) {
  phone.setClock(time);
  return phone.system.deliver().map(describeAlarm);
}

const oneOffs = (count, from) =>
  Object.fromEntries(
    Array.from({ length: count }, (_, index) => [
      `Task ${index}`,
      { reminderAt: at(`${addDays(from, index)} 12:00`) },
    ]),
  );

test('a daily that is left unticked rings every day, with the app closed or opened', async () => {
  const phone = await phoneWith('Pill', { Pill: PILL });
  expect(ringsUntil(phone, '2026-03-04 23:00')).toEqual(['Pill 2026-03-03 16:00', 'Pill 2026-03-04 16:00']);
  await phone.launch();
  expect(ringsUntil(phone, '2026-03-05 23:00')).toEqual(['Pill 2026-03-05 16:00']);
});

test('a tick costs one cancellation and one booking', async () => {
  const phone = await phoneWith('Pill', { Pill: PILL });
  phone.system.calls = [];
  await phone.commit(completeTask('Pill'));
  expect(phone.system.calls).toEqual(['cancel', 'schedule']);
});

test('every task’s next ring comes before any second, and spare places go to the soonest', async () => {
  const others = MOST_PENDING - 4;
  const phone = await phoneWith(`Rent\nPill\n${numbered(others)}`, {
    Rent: ringing('monthly', '2026-03-04', '09:00'),
    Pill: PILL,
    ...oneOffs(others, '2027-01-01'),
  });
  expect(phone.alarms()).toHaveLength(MOST_PENDING);
  expect(phone.alarms(5)).toEqual([
    'Pill 2026-03-03 16:00',
    'Rent 2026-03-04 09:00',
    'Pill 2026-03-04 16:00',
    'Pill 2026-03-05 16:00',
    'Task 0 2027-01-01 12:00',
  ]);
});

test.each(['2026-03-30', '2026-04-03'])(
  'rent moved from 1 April to %s rings then, and on 1 May',
  async (day) => {
    const phone = await phoneWith('Rent', { Rent: ringing('monthly', '2026-04-01', '09:00') });
    await phone.commit(postponeTasks(['Rent'], day));
    expect(phone.alarms(2)).toEqual([`Rent ${day} 09:00`, 'Rent 2026-05-01 09:00']);
  },
);

test('an open step of a missed repeat rings on its own day of each round', async () => {
  const phone = await phoneWith('Bins\n  Glass\n    Rinse\n  [x] Sweep', {
    Bins: { dueDate: '2026-02-19', repeat: { freq: 'weekly' } },
    Rinse: { reminderAt: at('2026-02-18 20:00') },
    Sweep: { reminderAt: at('2026-02-18 20:00') },
  });
  expect(phone.alarms(2)).toEqual(['Rinse 2026-03-04 20:00', 'Rinse 2026-03-11 20:00']);
});

test('a later ring that Android is holding back survives a start', async () => {
  const phone = await phoneWith('Pill', { Pill: PILL }, { exactAlarms: false });
  expect(ringsUntil(phone, '2026-03-04 16:30')).toEqual(['Pill 2026-03-03 16:00']);
  await phone.launch();
  expect(ringsUntil(phone, '2026-03-04 17:00')).toEqual(['Pill 2026-03-04 16:00']);
});

const DAILY = { repeat: { freq: 'daily' } };
const MORNING = { reminderAt: at('2026-03-04 08:00') };

test.each([
  ['before the repeat', [MORNING, DAILY]],
  ['after the repeat', [DAILY, MORNING]],
  ['on a task due today', [{ dueDate: '2026-03-03' }, MORNING, DAILY]],
])('tomorrow at 08:00, picked %s, rings each morning for someone who ticks on time', async (_, patches) => {
  const phone = await phoneWith('Pill');
  for (const patch of patches) await phone.commit(scheduleTask('Pill', patch));
  const rung = [];
  for (const day of ['2026-03-03', '2026-03-04', '2026-03-05']) {
    rung.push(...ringsUntil(phone, `${day} 12:00`));
    if (phone.store.task('Pill').dueDate === day) await phone.commit(completeTask('Pill'));
  }
  expect(rung).toEqual(['Pill 2026-03-04 08:00', 'Pill 2026-03-05 08:00']);
});

test('what version 1.0 left pending neither doubles nor lingers, and one about to ring still does', async () => {
  const fields = { Pill: PILL, Now: { reminderAt: at('2026-03-03 10:00') }, ...oneOffs(57, '2026-04-01') };
  const phone = await phoneWith(Object.keys(fields).join('\n'), fields);
  const wanted = phone.alarms();
  phone.system.forget();
  for (const [id, { reminderAt }] of Object.entries(fields)) phone.system.inherit(id, new Date(reminderAt));
  phone.system.inherit('Deleted', new Date(2026, 5, 1));
  await phone.launch();
  expect(phone.alarms()).toEqual(['Now 2026-03-03 10:00', ...wanted]);
});

test('the rings foreseen for a repeat and its step are where ticks take their reminders', () => {
  const random = seededRandom(12);
  const near = (day) => addDays(day, random.between(-35, 35));
  for (let run = 0; run < amount({ slice: 150, full: 5000 }); run++) {
    const dueDate = near('2026-01-30');
    const kind = random.pick([
      { freq: 'daily' },
      { freq: 'weekly' },
      { freq: 'weekly', weekdays: [0, 1, 4] },
      { freq: 'monthly' },
      { freq: 'monthly', anchorDay: 31 },
      { freq: 'monthly', weekOfMonth: -1 },
      { freq: 'yearly' },
    ]);
    // Between unevenly spaced days, ticks draw a late reminder onto one of them, which cannot be foreseen.
    const latest = kind.weekdays ? 0 : kind.freq === 'monthly' ? 27 : 35;
    const reminderDay = addDays(dueDate, random.between(-35, latest));
    const { edit, task, rule } = given('P\n  S', {
      P: {
        dueDate,
        reminderAt: at(`${reminderDay} 07:15`),
        repeat: { ...kind, interval: random.between(1, 2) },
      },
      S: { dueDate: random.pick([null, near(dueDate)]), reminderAt: at(`${near(dueDate)} 07:15`) },
    });
    if (random.chance(0.5)) edit(postponeTasks(['P'], near(dueDate)));

    const id = random.pick(['P', 'S']);
    const from = addDays(near(dueDate), 20);
    const round = { repeat: rule('P'), dueDate: task('P').dueDate };
    const [first, second] = ringsFrom({ ...task(id), repeat: id === 'P' ? round.repeat : null }, round, from);
    const reached = [];
    for (; reached.length < 2; edit(completeTask('P'))) {
      const day = task(id).reminderAt.slice(0, 10);
      if (day >= from && !(day <= reached.at(-1))) reached.push(day);
    }
    expect({ run, days: [first.day, second.day] }).toEqual({ run, days: reached });
  }
});
