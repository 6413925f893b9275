import { SLOT_NODE } from '../../../src/features/outline/view/layOutRows';
import { createOutlineView, LINGER_MS } from '../../../src/features/outline/view/outlineView';
import {
  addTask,
  ancestorsOf,
  completeTask,
  deleteTask,
  moveTask,
  reopenAll,
  reopenTask,
  rewriteTask,
  walk,
} from '../../../src/tree';
import { under } from '../../support/checkedEdits';
import { seededRandom } from '../../support/random';
import { foldsIn, storeGiven } from '../../support/storeChecks';
import { amount } from '../../support/stress';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const TODAY = '2026-03-03';

async function viewOf(plan, { fields, ...settings } = {}) {
  const store = await storeGiven(plan, fields);
  const view = createOutlineView(store, 'Home', { focusId: null, hideDone: false, ...settings });
  view.start();
  const lines = () =>
    view.state
      .getState()
      .rows.map(({ node, depth }) => ' '.repeat(depth) + (node === SLOT_NODE ? '+' : node.task.title));
  return { store, view, lines };
}

test('the slot opens a folded parent only while it is there', async () => {
  const { store, view, lines } = await viewOf('A\n  B');
  store.setCollapsed(['A'], true);
  view.setTyping(true);
  view.nudgeSlot('indent');
  expect(lines()).toEqual(['A', ' B', ' +']);
  view.nudgeSlot('outdent');
  expect([lines(), foldsIn(store)]).toEqual([['A', '+'], ['A']]);
});

test('the slot goes to the end when it is folded away or its neighbour goes, and back a step on Undo', async () => {
  const { store, view, lines } = await viewOf('A\n  B\nC');
  view.setTyping(true);
  view.choose({ where: 'after', id: 'B' });
  view.setCollapsed(['A'], true);
  expect(lines()).toEqual(['A', 'C', '+']);
  view.choose({ where: 'after', id: 'A' });
  store.commit(addTask(view.state.getState().slot, { title: 'X' }));
  expect(lines()).toEqual(['A', 'X', '+', 'C']);
  store.travel('undo');
  expect(lines()).toEqual(['A', '+', 'C']);
  store.commit(deleteTask('A'));
  expect(lines()).toEqual(['C', '+']);
});

test('ticked rows go only once ticking has paused, and never from under a finger', async () => {
  const { store, view, lines } = await viewOf('A\nB\nC', { hideDone: true });
  for (const id of 'AB') {
    store.commit(completeTask(id));
    jest.advanceTimersByTime(LINGER_MS - 1);
  }
  view.holdRows(true);
  jest.advanceTimersByTime(LINGER_MS);
  expect(lines()).toEqual(['A', 'B', 'C']);
  view.holdRows(false);
  jest.advanceTimersByTime(LINGER_MS);
  expect(lines()).toEqual(['C']);
  store.travel('undo');
  expect(lines()).toEqual(['B', 'C']);
});

test('a hidden task shows again when the earlier of two changes that arrive together reopened it', async () => {
  const { store, view, lines } = await viewOf('A\nB', { hideDone: true });
  store.commit(rewriteTask('B', { notes: 'Soon' }));
  store.commit(completeTask('A'));
  view.hideDoneNow();
  store.travel('undo', { steps: 2 });
  expect(lines()).toEqual(['A', 'B']);
});

test('a task that Undo brings back under a fold is opened up and revealed', async () => {
  const { store, view, lines } = await viewOf('A\n  B\n  C');
  store.commit(deleteTask('B'));
  store.setCollapsed(['A'], true);
  store.travel('undo');
  expect([lines(), view.state.getState().reveal]).toEqual([['A', ' B', ' C'], { id: 'B' }]);
});

test('in any order of use, Return lands where the slot is drawn, and no open task is lost from sight', async () => {
  const { pick, chance } = seededRandom(11);
  const { store, view, lines } = await viewOf('A\n  B\n  [x] C\nD');
  const anyId = () => pick([...store.getState().tree.tasks.keys()]) ?? 'missing';
  let added = 0;

  const type = () => {
    if (store.getState().tree.tasks.size > 30) return;
    view.setTyping(true);
    const title = `Task ${added++}`;
    const promised = lines().flatMap((line) =>
      line.endsWith('+') ? [line.replace('+', title), line] : line,
    );
    store.commit(addTask(view.state.getState().slot, { title, dueDate: pick([null, '2026-03-01']) }));
    expect(lines()).toEqual(promised);
    view.setTyping(chance(0.7));
    expect(lines().map((line) => line.trim())).toContain(title);
  };
  const actions = [
    type,
    type,
    type,
    () => view.nudgeSlot(pick(['indent', 'indent', 'outdent'])),
    () => view.choose({ where: pick(['under', 'after']), id: anyId() }),
    () => view.configure({ focusId: chance(0.3) ? anyId() : null, hideDone: chance(0.6) }),
    () => view.setCollapsed([anyId()], chance(0.6)),
    () => view.setAllCollapsed(chance(0.3)),
    () => view.hideDoneNow(),
    () => store.commit(pick([completeTask, completeTask, reopenTask, deleteTask])(anyId())),
    () => store.commit(moveTask(anyId(), under(anyId()))),
    () => chance(0.3) && store.commit(reopenAll(view.state.getState().top)),
    () => store.travel(pick(['undo', 'redo']), { steps: pick([1, 2]) }),
    () => jest.advanceTimersByTime(LINGER_MS),
  ];

  for (let step = amount({ slice: 4000, full: 100_000 }); step > 0; step--) {
    pick(actions)();
    const { tree, top, rows } = view.state.getState();
    const shown = new Map(rows.map((row) => [row.node, row]));
    const overdue = new Map();
    const lost = [];
    walk((tree.tasks.get(top.parentId) ?? tree.lists.get('Home')).children, (node) => {
      if (node.task.done || shown.has(node)) return;
      const cover = ancestorsOf(node).findLast((above) => shown.has(above));
      if (shown.get(cover)?.expanded !== false) lost.push(node.task.title);
      if (node.task.dueDate) overdue.set(cover, (overdue.get(cover) ?? 0) + 1);
    });
    expect(lost).toEqual([]);
    expect(rows.map(({ node }) => view.overdueUnder(node, TODAY))).toEqual(
      rows.map(({ node }) => overdue.get(node) ?? 0),
    );
  }
});
