import { describeChange } from '../../../src/features/outline/menu/describeChange';
import * as edits from '../../../src/tree';
import { given, topOf } from '../../support/checkedEdits';

jest.mock('expo-localization', () => jest.requireActual('../../support/britishDevice'));

test.each([
  [edits.completeTask('Pack'), 'Home', 'completed Pack'],
  [edits.completeTask('Pack'), 'Work', 'completed Pack, in Home'],
  [edits.deleteTask('Pack'), 'Home', 'deleted Pack'],
  [edits.moveTask('Pack', topOf('Work')), 'Home', 'moved Pack'],
  [edits.reopenAll(topOf('Home')), 'Home', 'reopened 2 tasks'],
  [edits.addTask(topOf('Home'), { title: '{{what}} $t(x)' }), 'Home', 'added {{what}} $t(x)'],
  [
    edits.addOutline(
      topOf('Home'),
      [0, 1].map((depth) => ({ title: 'Line', depth })),
    ),
    'Home',
    'added 2 tasks',
  ],
  [edits.deleteList('Home'), 'Work', 'deleted the list Home'],
])('a change is named by what it did (%#)', (edit, hereId, name) => {
  const plan = given('Pack\n  [x] Socks\n  [x] Hat');
  expect(describeChange(plan.edit(edit), plan.tree, hereId)).toBe(name);
});
