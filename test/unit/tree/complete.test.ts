import { completeTask, moveTask, reopenTask } from '../../../src/tree';
import { given, NO_CHANGE, STAMP, under } from '../../support/checkedEdits';

describe('completing', () => {
  test('finishes the whole branch, in place, and nothing beside it', () => {
    const { edit, plan, task } = given('A\n  B\n    C\nD');
    edit(completeTask('A'));
    expect(plan()).toBe('[x] A\n  [x] B\n    [x] C\nD');
    expect(task('C')).toMatchObject({ doneAt: STAMP, updatedAt: STAMP });
  });

  test('leaves tasks that were already done untouched', () => {
    const { edit, task } = given('A\n  [x] B\n  C');
    const before = task('B');
    expect(edit(completeTask('A')).tasks).toHaveLength(2);
    expect(task('B')).toBe(before);
  });

  test('the last open child leaves its parent open at n/n', () => {
    const { edit, plan, progress } = given('A\n  [x] B\n  C');
    edit(completeTask('C'));
    expect(plan()).toBe('A\n  [x] B\n  [x] C');
    expect(progress('A')).toBe('2/2');
  });

  test('a done task changes nothing', () => {
    expect(given('[x] A').edit(completeTask('A'))).toMatchObject(NO_CHANGE);
  });

  test('scenario: progress counts direct children through a tick and a move', () => {
    const { edit, progress } = given('A\n  B\n    C\n  D');
    edit(completeTask('C'));
    expect(['B', 'A'].map(progress)).toEqual(['1/1', '0/2']);
    edit(moveTask('D', under('B')));
    expect(['B', 'A'].map(progress)).toEqual(['1/2', '0/1']);
  });
});

describe('reopening', () => {
  test('scenario: unticking a step opens its ancestors and no other task', () => {
    const { edit, plan, progress } = given('[x] A\n  [x] B\n    [x] C\n  [x] D');
    edit(reopenTask('C'));
    expect(plan()).toBe('A\n  B\n    C\n  [x] D');
    expect(progress('A')).toBe('1/2');
  });

  test('clears doneAt and leaves descendants done', () => {
    const { edit, plan, task } = given('[x] A\n  [x] B');
    edit(reopenTask('A'));
    expect(plan()).toBe('A\n  [x] B');
    expect(task('A').doneAt).toBeNull();
  });

  test('an open task changes nothing', () => {
    expect(given('A').edit(reopenTask('A'))).toMatchObject(NO_CHANGE);
  });
});
