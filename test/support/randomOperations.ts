import { mergeWith } from '../../src/features/backup/restore/merge';
import { replaceWith } from '../../src/features/backup/restore/replace';
import { clearFinished } from '../../src/features/completed/finished';
import * as edits from '../../src/tree';
import { nudgeTask } from './nudgeTask';
import { exported, importInto, read } from './backups';
import { expectSame } from './checkedEdits';
import { brokenInvariants, snapshotOf } from './invariants';
import * as inputs from './randomInputs';

/** For each change, the whole document that undoing it and redoing it must give. */
const documents = new WeakMap();

/** Makes one edit on both sides. `mirror` is given the ids that the store chose for new records. */
function commit(run, edit, mirror) {
  const before = snapshotOf(run.store.getState().tree);
  const outcome = run.store.commit(edit, { announce: () => run.random.pick(['Changed', null]) });
  const { refused, lists = [], tasks = [] } = outcome;
  documents.set(outcome, { undo: before, redo: snapshotOf(run.store.getState().tree) });
  const newIds = [...lists, ...tasks].filter((revision) => !revision.before).map(({ after }) => after.id);
  expect(refused).toBe(run.reference.commit(() => mirror(newIds)));
}

const onAnyTask =
  (edit, method, argumentsFor = (_run) => []) =>
  (run) => {
    const id = inputs.anyTaskId(run);
    const task = run.reference.task(id);
    const rest = argumentsFor(run, task);
    commit(run, edit(id, ...rest), () => (task ? run.reference[method](task, ...rest) : 'gone'));
  };

const onAnyList = (edit, method, argumentFor) => (run) => {
  const given = [inputs.anyListId(run), argumentFor?.(run)];
  commit(run, edit(...given), () => run.reference[method](...given));
};

const anyScope = ({ random }, place) => [
  random.chance(0.1) ? place?.parentId : null,
  random.chance(0.3) ? ({ task }) => !task.done : undefined,
];

const nudge = (direction) =>
  onAnyTask(nudgeTask, 'nudge', (run, task) => [direction, ...anyScope(run, task)]);

function add(run) {
  const [slot, draft] = [inputs.anySlot(run), inputs.anyDraft(run)];
  commit(run, edits.addTask(slot, draft), (ids) => run.reference.addOutline(slot, [draft], ids));
}

/** Add below, then the bar's indent and outdent buttons, then Return. */
function addAtSlot(run) {
  const { store, reference, random } = run;
  const { tree } = store.getState();
  const task = random.pick(reference.tasks);
  if (!task) return;
  let slot = edits.slotAfter(tree, tree.tasks.get(task.id));
  let expected = { ...task, beforeId: reference.at(task)[reference.at(task).indexOf(task) + 1]?.id };
  const [focusId, isShown] = anyScope(run, task);
  for (let presses = random.between(0, 3); presses > 0; presses--) {
    const direction = random.pick(['indent', 'outdent']);
    const next = edits.nudgeSlot(tree, slot, direction, { focusId, isShown });
    const mirrored = reference.stepFrom(expected, direction, focusId, isShown);
    if (next.refused) expect(next.refused).toBe(mirrored);
    else [slot, expected] = [next, mirrored];
  }
  const draft = { title: 'Typed' };
  commit(run, edits.addTask(slot, draft), (ids) => reference.addOutline(expected, [draft], ids));
}

function paste(run) {
  const [slot, lines] = [inputs.anySlot(run), inputs.anyOutline(run)];
  commit(run, edits.addOutline(slot, lines), (ids) => run.reference.addOutline(slot, lines, ids));
}

function untickAll(run) {
  const place = inputs.anyPlace(run);
  commit(run, edits.reopenAll(place), () => run.reference.reopenAll(place));
}

function overdueToToday(run) {
  const { reference } = run;
  const overdue = reference.tasks.filter(
    ({ done, dueDate }) => !done && dueDate && dueDate < reference.today,
  );
  commit(
    run,
    edits.postponeTasks(
      overdue.map(({ id }) => id),
      reference.today,
    ),
    () => overdue.forEach((task) => reference.schedule(task, { dueDate: reference.today }, true)),
  );
}

function addList(run) {
  const draft = inputs.anyListDraft(run);
  commit(run, edits.addList(draft), ([id]) => run.reference.addList(id, draft));
}

function fold({ store, reference, random }) {
  const task = random.pick(reference.tasks);
  if (!task) return;
  const folded = random.chance(0.7);
  store.setCollapsed([task.id], folded);
  reference.collapsed[folded ? 'add' : 'delete'](task.id);
}

const travel =
  (direction) =>
  ({ store, reference, random }) => {
    for (let steps = random.pick([1, 1, 1, 2, 3, 8]); steps > 0; steps--) {
      const entry = store.getState().history[direction === 'undo' ? 'done' : 'undone'].at(-1);
      const expected = documents.get(entry?.change)?.[direction] ?? snapshotOf(store.getState().tree);
      store.travel(direction);
      reference.travel(direction);
      expectSame(snapshotOf(store.getState().tree), expected);
    }
  };

function clearAll(run) {
  const withSteps = run.random.chance(0.5);
  commit(run, clearFinished(withSteps), () => run.reference.clearFinished(withSteps));
}

/** Merges an export and undoes that, then replaces everything with it. Neither may leave a trace. */
function backupRoundTrip({ store, reference }) {
  const text = exported(store.getState());
  importInto(store, mergeWith(read(text)));
  expect(brokenInvariants(store.getState().tree)).toEqual([]);
  expect(store.getState().tree.tasks.size).toBe(2 * reference.tasks.length);
  if (reference.lists.length > 0) store.travel('undo');
  importInto(store, replaceWith(read(text)));
  if (reference.lists.length > 0) reference.remember(reference.saved());
}

async function restart(run) {
  const { store } = run;
  run.store = await store.restart();
  Object.assign(run.reference, { past: [], future: [] });
  expect([...store.notices, ...run.store.notices]).toEqual([]);
  expectSame(snapshotOf(run.store.getState().tree), snapshotOf(store.getState().tree));
}

/** Each `perform` takes a run, `{ store, reference, random }`, and does the same thing to both sides. */
export const OPERATIONS = [
  { name: 'add', weight: 10, perform: add },
  { name: 'paste', weight: 6, perform: paste },
  {
    name: 'rewrite',
    weight: 3,
    perform: onAnyTask(edits.rewriteTask, 'rewrite', (run) => [inputs.anyText(run)]),
  },
  {
    name: 'schedule',
    weight: 12,
    perform: onAnyTask(edits.scheduleTask, 'schedule', (run) => [inputs.anySchedule(run)]),
  },
  { name: 'complete', weight: 12, perform: onAnyTask(edits.completeTask, 'complete') },
  { name: 'reopen', weight: 5, perform: onAnyTask(edits.reopenTask, 'reopen') },
  { name: 'catch up', weight: 5, perform: onAnyTask(edits.catchUpTask, 'catchUp') },
  { name: 'delete', weight: 3, perform: onAnyTask(edits.deleteTask, 'remove') },
  { name: 'indent', weight: 5, perform: nudge('indent') },
  { name: 'outdent', weight: 5, perform: nudge('outdent') },
  { name: 'up', weight: 3, perform: nudge('up') },
  { name: 'down', weight: 3, perform: nudge('down') },
  { name: 'move', weight: 12, perform: onAnyTask(edits.moveTask, 'move', (run) => [inputs.anySlot(run)]) },
  { name: 'add a list', weight: 2, perform: addList },
  { name: 'edit a list', weight: 1, perform: onAnyList(edits.editList, 'editList', inputs.anyListDraft) },
  {
    name: 'move a list',
    weight: 2,
    perform: onAnyList(edits.moveList, 'moveList', ({ random }) => random.between(-1, 3)),
  },
  { name: 'delete a list', weight: 1, perform: onAnyList(edits.deleteList, 'deleteList') },
  { name: 'fold', weight: 8, perform: fold },
  { name: 'undo', weight: 8, perform: travel('undo') },
  {
    name: 'undo, then redo',
    weight: 6,
    perform: (run) => ['undo', 'redo'].forEach((way) => travel(way)(run)),
  },
  { name: 'add at the slot', weight: 6, perform: addAtSlot },
  { name: 'untick all', weight: 2, perform: untickAll },
  { name: 'move overdue to today', weight: 2, perform: overdueToToday },
  { name: 'clear all', weight: 1, perform: clearAll },
  { name: 'backup round trip', weight: 2, perform: backupRoundTrip },
  { name: 'restart', weight: 1, perform: restart },
];
