import { act, fireEvent } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { edgePull } from '../../src/components/drag/EdgeScroller';
import { rowButton, startInList, wait } from './phone';

const middleOfRow = (index) => 24 + 48 * index;

async function gesture(name, row, { dx = 0, dy = 0, ending = State.END }) {
  const from = { x: 200, y: middleOfRow(row) };
  const to = { x: from.x + dx, y: from.y + dy };
  await act(async () =>
    fireGestureHandler(getByGestureTestId(name), [
      { state: State.BEGAN, ...from },
      { state: State.ACTIVE, ...from },
      to,
      { state: ending, ...to },
    ]),
  );
  await wait(500);
}

test.each([
  ['a swipe right nests', 'swipe', 2, { dx: 80 }, ['A', '  B', '  C']],
  ['a swipe left moves up a level', 'swipe', 1, { dx: -80 }, ['A', 'B', 'C']],
  ['a drag reorders a branch', 'drag', 0, { dy: 110 }, ['C', 'A', '  B']],
  ['a sideways drag picks a depth', 'drag', 2, { dx: 60 }, ['A', '  B', '    C']],
])('%s', async (_name, kind, row, move, result) => {
  const phone = await startInList('A\n  B\nC');
  await gesture(kind, row, move);
  expect(phone.savedPlan()).toEqual(result);
});

test('short, illegal and cancelled gestures change nothing', async () => {
  const phone = await startInList('A\n  B\nC');
  for (const attempt of [
    ['swipe', 2, { dx: 30 }],
    ['swipe', 1, { dx: 80 }],
    ['swipe', 2, { dx: 80, ending: State.CANCELLED }],
    ['swipe', 7, { dx: 80 }],
    ['drag', 0, { dy: 48 }],
    ['drag', 0, { dy: 110, ending: State.CANCELLED }],
  ]) {
    await gesture(...attempt);
    expect(phone.savedPlan()).toEqual(['A', '  B', 'C']);
  }
});

test('a row tells a screen reader its level, state and progress, and moves by named actions', async () => {
  const phone = await startInList('A\n  [x] B\nC');
  expect(rowButton('A')).toHaveAccessibleName('A, level 1, open, 1 of 1 sub-tasks done');
  for (const [label, result] of [
    ['Indent', ['A', '  [x] B', '  C']],
    ['Move up', ['A', '  C', '  [x] B']],
    ['Move down', ['A', '  [x] B', '  C']],
    ['Outdent', ['A', '  [x] B', 'C']],
  ]) {
    const { name } = rowButton('C').props.accessibilityActions.find((action) => action.label === label);
    fireEvent(rowButton('C'), 'accessibilityAction', { nativeEvent: { actionName: name } });
    await wait(50);
    expect(phone.savedPlan()).toEqual(result);
  }
});

test('the list scrolls only near an edge, and only once the finger has moved', () => {
  expect([0, 36, 300, 564, 700].map((y) => edgePull(y, 50, 600))).toEqual([-1, -0.5, 0, 0.5, 1]);
  expect(edgePull(590, 4, 600)).toBe(0);
});
