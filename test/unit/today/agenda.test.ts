import { countAgenda, listAgenda } from '@/features/today/agenda';
import { catchUpTask, completeTask, reopenTask } from '@/tree';
import { recordsFrom } from '../../support/plans';
import { startStore, storageWith } from '../../support/testStore';

const SECTIONS = ['overdue', 'today', 'week'];

let store;
const start = async (plans, fields) => (store = await startStore(storageWith(recordsFrom(plans, fields))));
afterEach(() => store.flush());

/** The sections that have tasks. The home card's counts must agree with them. */
function agenda(today = '2026-03-03') {
  const { tree } = store.getState();
  const listed = listAgenda(tree, today);
  expect(countAgenda(tree, today)).toEqual(
    Object.fromEntries(SECTIONS.map((key) => [key, listed[key].length])),
  );
  const filled = SECTIONS.filter((key) => listed[key].length > 0);
  return Object.fromEntries(filled.map((key) => [key, listed[key].map(({ title }) => title)]));
}

test.each([
  ['2026-03-02', '2026-03-03', '2026-03-04', '2026-03-10', '2026-03-11'],
  ['2026-12-30', '2026-12-31', '2027-01-01', '2027-01-07', '2027-01-08'],
  ['2028-02-27', '2028-02-28', '2028-02-29', '2028-03-06', '2028-03-07'],
])('%s is overdue on %s, whose week runs from %s to %s', async (...days) => {
  const fields = Object.fromEntries(days.map((dueDate, index) => ['ABCDE'[index], { dueDate }]));
  await start({ Home: 'A\nB\nC\nD\nE' }, fields);
  expect(agenda(days[1])).toEqual({ overdue: ['A'], today: ['B'], week: ['C', 'D'] });
});

test('done tasks and tasks with only a reminder are left out', async () => {
  await start(
    { Home: '[x] A\nB' },
    { A: { dueDate: '2026-03-02' }, B: { reminderAt: '2026-03-03T12:00:00+00:00' } },
  );
  expect(agenda()).toEqual({});
});

test('tasks of any list and depth sort by date, then time, then tree order', async () => {
  const friday = { dueDate: '2026-03-06' };
  await start(
    { Home: 'A\n  B\n    C\nD', Work: 'E\nF\nG' },
    {
      A: friday,
      B: friday,
      C: { ...friday, dueTime: '23:59' },
      D: friday,
      E: friday,
      F: { ...friday, dueTime: '00:00' },
      G: { dueDate: '2026-03-05' },
    },
  );
  expect(agenda()).toEqual({ week: [...'GFCABDE'] });
});

test('scenario: a ticked weekly branch moves to next week, and Undo brings it back to today', async () => {
  const today = { dueDate: '2026-03-03' };
  await start({ Home: 'P\n  B\n    [x] C' }, { P: { ...today, repeat: { freq: 'weekly' } }, C: today });
  store.commit(completeTask('P'), { announce: () => 'Next' });
  expect(agenda()).toEqual({ week: ['P', 'C'] });
  store.travel('undo');
  expect(agenda()).toEqual({ today: ['P'] });
});

test('scenario: a daily step and its daily parent, ticked in turn, are both due on 4 March', async () => {
  const daily = { dueDate: '2026-03-03', repeat: { freq: 'daily' } };
  await start({ Home: 'P\n  C' }, { P: daily, C: daily });
  store.commit(completeTask('C'));
  store.commit(completeTask('P'));
  expect(agenda('2026-03-04')).toEqual({ today: ['P', 'C'] });
});

test('scenario: a repeat paused under a done parent stays out of Today until it is unticked', async () => {
  await start({ Home: 'P\n  C' }, { C: { dueDate: '2026-03-10', repeat: { freq: 'weekly' } } });
  store.commit(completeTask('P'));
  expect(agenda()).toEqual({});
  store.commit(reopenTask('C'));
  expect(agenda()).toEqual({ week: ['C'] });
});

test('scenario: an overdue daily stays overdue after a tick, and is due today after Catch up', async () => {
  await start({ Home: 'A' }, { A: { dueDate: '2026-02-26', repeat: { freq: 'daily' } } });
  store.commit(completeTask('A'));
  expect(agenda()).toEqual({ overdue: ['A'] });
  store.commit(catchUpTask('A'));
  expect(agenda()).toEqual({ today: ['A'] });
});
