import { mergeWith } from '../../src/features/backup/restore/merge';
import { replaceWith } from '../../src/features/backup/restore/replace';
import { clearFinished } from '../../src/features/completed/finished';
import * as edits from '../../src/tree';
import { nudgeTask } from './nudgeTask';
import { exported, importInto, read } from './backups';
import { expectSame } from './checkedEdits';
import { brokenInvariants, snapshotOf } from './invariants';
import * as inputs from './randomInputs';

/** Makes one edit on both sides. `mirror` is given the ids that the store chose for new records. */
function commit(run, edit, mirror) {
  const offersUndo = run.random.chance(0.8);
  const before = snapshotOf(run.store.getState().tree);
  const undo = () => {
    run.beforeOffer = before;
    return offersUndo ? 'Changed' : null;
  };
  const { refused, lists = [], tasks = [] } = run.store.commit(edit, { undo });
  const newIds = [...lists, ...tasks].filter((revision) => !revision.before).map(({ after }) => after.id);
  expect(refused).toBe(run.reference.commit(() => mirror(newIds), offersUndo));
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

const nudge = (direction) =>
  onAnyTask(nudgeTask, 'nudge', ({ random }, task) => [
    direction,
    random.chance(0.1) ? task?.parentId : null,
  ]);

function add(run) {
  const [place, draft] = [inputs.anyPlace(run), inputs.anyDraft(run)];
  commit(run, edits.addTask(place, draft), (ids) => run.reference.addOutline(place, [draft], ids));
}

function paste(run) {
  const [place, lines] = [inputs.anyPlace(run), inputs.anyOutline(run)];
  commit(run, edits.addOutline(place, lines), (ids) => run.reference.addOutline(place, lines, ids));
}

function addList(run) {
  const draft = inputs.anyListDraft(run);
  commit(run, edits.addList(draft), ([id]) => run.reference.addList(id, draft));
}

function fold({ store, reference, random }) {
  const task = random.pick(reference.tasks);
  if (!task) return;
  const folded = random.chance(0.7);
  store.fold([[task.id, folded]]);
  reference.collapsed[folded ? 'add' : 'delete'](task.id);
}

function undo({ store, reference, beforeOffer }) {
  store.undo();
  if (reference.offer) expectSame(snapshotOf(store.getState().tree), beforeOffer);
  reference.undo();
}

function clearAll(run) {
  const withSteps = run.random.chance(0.5);
  commit(run, clearFinished(withSteps), () => run.reference.clearFinished(withSteps));
}

/** Merges an export and undoes that, then replaces everything with it. Neither may leave a trace. */
function backupRoundTrip({ store, reference }) {
  const text = exported(store.getState().shape);
  importInto(store, mergeWith(read(text)));
  expect(brokenInvariants(store.getState().tree)).toEqual([]);
  expect(store.getState().tree.tasks.size).toBe(2 * reference.tasks.length);
  if (reference.lists.length > 0) store.undo();
  importInto(store, replaceWith(read(text)));
  store.endOffer(store.getState().offer);
  reference.offer = null;
}

async function restart(run) {
  const { store } = run;
  run.store = await store.restart();
  run.reference.offer = null;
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
  { name: 'undo', weight: 12, perform: undo },
  { name: 'clear all', weight: 1, perform: clearAll },
  { name: 'backup round trip', weight: 2, perform: backupRoundTrip },
  { name: 'restart', weight: 2, perform: restart },
];
