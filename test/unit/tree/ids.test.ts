import * as edits from '../../../src/tree';
import { nudgeTask } from '../../support/nudgeTask';
import { checkedTree, given, topOf, under } from '../../support/checkedEdits';
import { recordsFrom } from '../../support/plans';

test.each(
  Object.entries({
    'add to a list': edits.addTask(topOf('X'), { title: 'B' }),
    'add under a task': edits.addTask(under('X'), { title: 'B' }),
    'rewrite a task': edits.rewriteTask('X', { title: 'B' }),
    'schedule a task': edits.scheduleTask('X', {}),
    'complete a task': edits.completeTask('X'),
    'reopen a task': edits.reopenTask('X'),
    'catch up a task': edits.catchUpTask('X'),
    'delete a task': edits.deleteTask('X'),
    'nudge a task': nudgeTask('X', 'up'),
    'move a task': edits.moveTask('X', under('A')),
    'move under a task': edits.moveTask('A', under('X')),
    'move before a task': edits.moveTask('A', topOf('Work', 'X')),
    'move to a list': edits.moveTask('A', topOf('X')),
    'edit a list': edits.editList('X', { name: 'B', color: '#123456' }),
    'move a list': edits.moveList('X', 0),
    'delete a list': edits.deleteList('X'),
  }),
)('refuses to %s that has gone', (_name, action) => {
  expect(given('A').edit(action)).toEqual({ refused: 'gone' });
});

test.each(['__proto__', 'constructor', 'toString', '0', 'null'])('%s is an id like any other', (id) => {
  const { edit, plan } = checkedTree(recordsFrom({ [id]: `${id}\nB`, Work: '' }));
  edit(nudgeTask('B', 'indent'));
  edit(edits.completeTask(id));
  edit(edits.moveTask(id, topOf('Work')));
  edit(edits.deleteList(id));
  expect(plan('Work')).toBe(`[x] ${id}\n  [x] B`);
});
