import { decodeDocument } from '../../src/storage';
import { applyChange, buildTree, isRefusal, reversed } from '../../src/tree';
import { documentText } from './memoryStorage';
import { brokenInvariants, snapshotOf } from './invariants';
import { NOW, planOf, recordsFrom } from './plans';

export const STAMP = NOW.toISOString();

/** As `toEqual`, which is kept for the message because it is slow on large documents. */
export function expectSame(actual, expected) {
  if (JSON.stringify(actual) !== JSON.stringify(expected)) expect(actual).toEqual(expected);
}

function expectSound(tree, snapshot) {
  expect(brokenInvariants(tree)).toEqual([]);
  expectSame(snapshotOf(tree), snapshot);
}

/** A tree whose every edit is also checked for purity, the invariants, a JSON round trip and an exact undo. */
export function checkedTree(records) {
  const tree = buildTree(records);
  let idsIssued = 0;
  const task = (id) => tree.tasks.get(id)?.task;

  function edit(action) {
    const before = snapshotOf(tree);
    Object.values(before).flat().forEach(Object.freeze);
    const outcome = action(tree, { now: NOW, newId: () => `new-${++idsIssued}` });
    expectSound(tree, before);
    if (isRefusal(outcome)) return outcome;

    applyChange(tree, outcome);
    const after = snapshotOf(tree);
    expect(brokenInvariants(tree)).toEqual([]);
    expectSound(buildTree(decodeDocument(documentText(tree))), after);
    applyChange(tree, reversed(outcome));
    expectSound(tree, before);
    applyChange(tree, outcome);
    return outcome;
  }

  return {
    tree,
    task,
    edit,
    rule: (id) => tree.repeats.get(task(id).repeatId),
    plan: (listId = 'Home') => planOf(tree, listId).join('\n'),
    progress: (id) => `${tree.tasks.get(id).doneChildren}/${tree.tasks.get(id).children.length}`,
  };
}

/** The plan in a list called Home, beside an empty one called Work. */
export const given = (plan, fields = {}) => checkedTree(recordsFrom({ Home: plan, Work: '' }, fields));

export const topOf = (listId, beforeId = null) => ({ listId, parentId: null, beforeId });

export const under = (parentId, beforeId = null) => ({ listId: 'Home', parentId, beforeId });

export const NO_CHANGE = { lists: [], tasks: [], repeats: [] };
