import { decodeDocument } from '../../../src/storage';
import * as engine from '../../../src/tree';
import { nudgeTask } from '../../support/nudgeTask';
import { documentText } from '../../support/memoryStorage';
import { topOf, under } from '../../support/checkedEdits';
import { brokenInvariants } from '../../support/invariants';
import { NOW, recordsFrom } from '../../support/plans';

const SIZE = 10_000;
const LAST = `T${SIZE}`;
const SPARE_FRAMES = 2000;

/** Runs `work` so near the end of the stack that any recursion on depth overflows. */
function onSmallStack(work) {
  let result;
  function descend() {
    let framesBelow = 0;
    try {
      framesBelow = descend();
    } catch {
      // This frame is the last that fits.
    }
    if (framesBelow === SPARE_FRAMES) result = new Promise((resolve) => resolve(work()));
    return framesBelow + 1;
  }
  descend();
  return result;
}

test('the small stack stops what a phone’s would', async () => {
  const recurse = (depth) => (depth === 0 ? 0 : 1 + recurse(depth - 1));
  await expect(onSmallStack(() => recurse(SIZE / 2))).rejects.toThrow('call stack');
});

/** Root, with `SIZE` descendants, below an overdue repeat. */
function recordsWith(depthOf) {
  const Daily = { dueDate: '2026-03-01', repeat: { freq: 'daily' } };
  const records = recordsFrom({ Home: 'Daily\nRoot', Work: '' }, { Daily });
  const root = records.tasks[1];
  for (let at = 1; at <= SIZE; at++) {
    const parentId = depthOf(at - 1) === 0 ? 'Root' : `T${at - 1}`;
    records.tasks.push({
      ...root,
      id: `T${at}`,
      parentId,
      position: at,
      dueDate: at === SIZE ? '2026-03-01' : null,
    });
  }
  return records;
}

describe.each([
  ['a chain 10,000 deep', (index) => index],
  ['a parent of 10,000', () => 0],
])('%s', (_shape, depthOf) => {
  const records = recordsWith(depthOf);
  const outline = Array.from({ length: SIZE }, (_, index) => ({ title: 'New', depth: depthOf(index) }));
  const indent = nudgeTask('Root', 'indent');
  const complete = engine.completeTask('Root');

  test.each([
    ['add', [complete, engine.addTask(under(LAST), { title: 'New' })], { root: { done: false } }],
    ['paste', [engine.addOutline(under(LAST), outline)], { descendants: 2 * SIZE }],
    ['rewrite', [engine.rewriteTask(LAST, { title: 'End' })], { last: { title: 'End' } }],
    [
      'schedule',
      [complete, engine.scheduleTask(LAST, { repeat: { freq: 'daily' } })],
      { root: { done: false } },
    ],
    ['complete', [complete], { last: { done: true } }],
    ['reopen', [complete, engine.reopenTask(LAST)], { root: { done: false } }],
    [
      'repeat',
      [indent, complete, engine.completeTask('Daily')],
      { last: { done: false, dueDate: '2026-03-02' } },
    ],
    ['catch up', [indent, engine.catchUpTask('Daily')], { last: { dueDate: '2026-03-03' }, top: 'Daily' }],
    ['outdent', [nudgeTask('T1', 'outdent')], { topLevel: ['Daily', 'Root', 'T1'] }],
    ['up', [nudgeTask('Root', 'up')], { topLevel: ['Root', 'Daily'] }],
    [
      'drop, then down',
      [engine.moveTask(LAST, under('Root', 'T1')), nudgeTask(LAST, 'down')],
      { second: LAST },
    ],
    ['move to a list', [engine.moveTask('Root', topOf('Work'))], { last: { listId: 'Work' }, rows: 1 }],
    ['delete', [engine.deleteTask('Root')], { rows: 1 }],
    ['delete the list', [engine.deleteList('Home')], { last: undefined }],
  ])('%s, save, load and undo', async (_name, edits, expected) => {
    const seen = await onSmallStack(() => {
      let idsIssued = 0;
      const tree = engine.buildTree(records);
      const changes = edits.map((edit) => {
        const change = edit(tree, { now: NOW, newId: () => `new-${++idsIssued}` });
        engine.applyChange(tree, change);
        return change;
      });
      const saved = decodeDocument(documentText(tree));
      const broken = [brokenInvariants(tree), engine.findBrokenLinks(saved)];
      for (const change of changes.reverse()) engine.applyChange(tree, engine.reversed(change));
      const altered = records.tasks.filter((task) => tree.tasks.get(task.id)?.task !== task);
      broken.push(brokenInvariants(tree), altered);
      return { ...summaryOf(engine.buildTree(saved)), broken: broken.flat(), sizeAfterUndo: tree.tasks.size };
    });
    expect(seen).toMatchObject({ ...expected, broken: [], sizeAfterUndo: records.tasks.length });
  });
});

function summaryOf({ lists, tasks }) {
  const [root, last] = [tasks.get('Root'), tasks.get(LAST)];
  const topLevel = lists.get('Home')?.children ?? [];
  return {
    root: root?.task,
    last: last?.task,
    second: root?.children[1]?.task.id,
    descendants: root && engine.countDescendants(root),
    top: last && engine.ancestorsOf(last)[0]?.task.id,
    topLevel: topLevel.map(({ task }) => task.id),
    rows: engine.visibleRows(topLevel).length,
  };
}
