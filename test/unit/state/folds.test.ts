import { addTask, deleteTask, moveTask } from '../../../src/tree';
import { nudgeTask } from '../../support/nudgeTask';
import { under } from '../../support/checkedEdits';
import { foldsIn, storeGiven, WITH_UNDO } from '../../support/storeChecks';

async function withCollapsedA() {
  const store = await storeGiven('A\n  B\nC\n  D');
  store.setCollapsed(['A'], true);
  return store;
}

test('a fold survives a restart without rewriting the document', async () => {
  const store = await withCollapsedA();
  const write = jest.spyOn(store.files, 'write');
  expect(foldsIn(await store.restart())).toEqual(['A']);
  expect(write).not.toHaveBeenCalled();
});

test.each([
  ['an indent', nudgeTask('C', 'indent')],
  ['a move', moveTask('D', under('A'))],
  ['an add', addTask(under('A'), { title: 'E' })],
])('%s expands the new parent, and Undo restores that fold and no other', async (_case, edit) => {
  const store = await withCollapsedA();
  store.commit(edit, WITH_UNDO);
  expect(foldsIn(store)).toEqual([]);
  store.setCollapsed(['C'], true);
  store.travel('undo');
  expect(foldsIn(await store.restart())).toEqual(['A', 'C']);
});

test('Redo opens the new parent again', async () => {
  const store = await withCollapsedA();
  store.commit(nudgeTask('C', 'indent'));
  store.travel('undo');
  store.travel('redo');
  expect(foldsIn(await store.restart())).toEqual([]);
});

test('a deleted task’s fold comes back on Undo, and is otherwise forgotten at the next start', async () => {
  const store = await withCollapsedA();
  store.commit(deleteTask('A'), WITH_UNDO);
  store.travel('undo');
  expect(foldsIn(store)).toEqual(['A']);
  store.commit(deleteTask('A'));
  expect(foldsIn(await store.restart())).toEqual([]);
});
