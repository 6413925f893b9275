/** @jest-environment ./test/unit/calendar/zoneEnvironment.js */
import { catchUpTask, completeTask, postponeTasks } from '@/tree';
import { seededRandom } from '../../support/random';
import { plusDays } from '../../support/referenceCalendar';
import { at, describeAlarm, phoneWith } from './phone';

const FIRST_DAY = '2026-03-04';

// The pill is in the hour that New York skips in spring, and the bins in the one that it repeats in autumn.
const HABITS = {
  Pill: { freq: 'daily', dueDate: FIRST_DAY, time: '02:30', fallsOn: () => true },
  Bins: {
    freq: 'weekly',
    dueDate: '2026-03-08',
    time: '01:30',
    fallsOn: (day) => new Date(day).getUTCDay() === 0,
  },
  Rent: {
    freq: 'monthly',
    dueDate: '2026-03-31',
    time: '18:00',
    fallsOn: (day) => plusDays(day, 1).endsWith('-01'),
  },
};

test.each([
  ['America/New_York', 1],
  ['Europe/London', 2],
  ['Australia/Sydney', 3],
])('over a year in %s, each occurrence rings once', async (zone, seed) => {
  travelTo(zone);
  const random = seededRandom(seed);
  const habits = Object.entries(HABITS);
  const fields = habits.map(([id, { freq, dueDate, time }]) => [
    id,
    { dueDate, dueTime: time, reminderAt: at(`${dueDate} ${time}`), repeat: { freq } },
  ]);
  const phone = await phoneWith(Object.keys(HABITS).join('\n'), Object.fromEntries(fields));
  /** Whether "Rent 2026-04-02" is to ring, where a postponement has overruled the calendar. */
  const overruled = new Map();
  const happened = new Set();
  const happens = (event, probability) => random.chance(probability) && happened.add(event);

  async function attendTo(id, today) {
    const due = () => phone.store.task(id).dueDate;
    if (due() > today || happens('ignored', 0.2)) return;
    if (happens(`${id} put off`, 0.35)) {
      const wait = random.between(1, 3);
      for (let days = 0; days <= wait; days++) overruled.set(`${id} ${plusDays(today, days)}`, days === wait);
      return phone.commit(postponeTasks([id], plusDays(today, wait)));
    }
    if (due() < today && happens('caught up', 0.4)) return phone.commit(catchUpTask(id));
    const ticked = due();
    happened.add(ticked < today ? 'ticked late' : 'ticked');
    overruled.set(`${id} ${ticked}`, false);
    return phone.commit(completeTask(id));
  }

  function expectRings(day, from, until) {
    phone.setClock(`${day} ${until}`);
    const expected = habits
      .filter(([, { time }]) => time > from && time <= until)
      .filter(([id, { fallsOn }]) => overruled.get(`${id} ${day}`) ?? fallsOn(day))
      .map(([taskId, { time }]) => describeAlarm({ taskId, date: new Date(`${day}T${time}`) }));
    expect(phone.system.deliver().map(describeAlarm).sort()).toEqual(expected.sort());
  }

  let awayUntil = FIRST_DAY;
  for (let day = FIRST_DAY; day < '2027-03-04'; day = plusDays(day, 1)) {
    expectRings(day, '00:00', '12:00');
    if (day >= awayUntil) {
      if (happens('restarted', 0.2)) {
        if (happens('alarms dropped', 0.5)) phone.system.forget({ stillListed: random.chance(0.5) });
        await phone.launch();
      } else await phone.foreground();
      for (const [id] of habits) await attendTo(id, day);
      if (happens('away', 0.05)) awayUntil = plusDays(day, random.between(2, 21));
    }
    expectRings(day, '12:00', '23:59');
  }
  expect(happened.size).toBe(10);
  expect(phone.status().failed.size).toBe(0);
});
