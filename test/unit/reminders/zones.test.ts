/** @jest-environment ./test/unit/calendar/zoneEnvironment.js */
import { completeTask } from '@/tree';
import { at, phoneWith } from './phone';

const instants = ({ system }) => system.alarms().map(({ date }) => date.toISOString().slice(0, 16));
const dueAt = (dueDate, dueTime) => ({ dueDate, dueTime, reminderAt: at(`${dueDate} ${dueTime}`) });

beforeEach(() => travelTo('America/New_York'));

test('scenario: set for 17:00 in New York, the due time and reminder are 17:00 in Berlin', async () => {
  const phone = await phoneWith('A', { A: dueAt('2026-03-05', '17:00') });
  expect(instants(phone)).toEqual(['2026-03-05T22:00']);
  travelTo('Europe/Berlin');
  await phone.launch();
  expect(phone.store.task('A').dueTime).toBe('17:00');
  expect(instants(phone)).toEqual(['2026-03-05T16:00']);
});

test('a reminder whose time is long past on arrival does not ring at the old zone’s time', async () => {
  const phone = await phoneWith('A', { A: dueAt('2026-03-05', '17:00') });
  travelTo('Europe/Berlin');
  phone.setClock('2026-03-05 20:00');
  await phone.launch();
  expect(instants(phone)).toEqual([]);
});

test('a daily reminder keeps its time of day across a clock change', async () => {
  const phone = await phoneWith('A', { A: { ...dueAt('2026-03-07', '09:00'), repeat: { freq: 'daily' } } });
  expect(instants(phone).slice(0, 2)).toEqual(['2026-03-07T14:00', '2026-03-08T13:00']);
  await phone.commit(completeTask('A'));
  expect(instants(phone)[0]).toBe('2026-03-08T13:00');
});

test('a reminder in a skipped hour still rings if the app starts just after the change', async () => {
  const phone = await phoneWith('A', { A: dueAt('2026-03-08', '02:30') });
  phone.setClock('2026-03-08 03:10');
  await phone.launch();
  expect(phone.alarms()).toEqual(['A 2026-03-08 03:30']);
});

test('a reminder in a repeated hour rings once', async () => {
  const phone = await phoneWith('A', { A: dueAt('2026-11-01', '01:30') });
  phone.setClock('2026-11-01 01:10-05:00');
  expect(phone.system.deliver()).toHaveLength(1);
  await phone.foreground();
  expect([phone.alarms(), phone.status().failed.size]).toEqual([[], 0]);
});
