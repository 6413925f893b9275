import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as speech from '../../src/components/tree/describeTask';
import * as engine from '../../src/features/search/createSearch';
import { checkbox, press, startPhone, wait } from './phone';

const DUE = { dueDate: '2026-03-03' };
const card = (title) => screen.getByRole('button', { name: new RegExp(`^${title},`) });

async function openToday() {
  await startPhone('A\nB\nC\nD', { fields: { A: DUE, B: DUE, C: DUE, D: DUE } });
  await press('open-today');
}

/** Every view on the way down to the card hears of the touch, outermost first, as on a phone. */
function touch(element) {
  const listeners = [];
  for (let view = element; view; view = view.parent)
    if (view.type === 'View') listeners.unshift(view.props.onStartShouldSetResponderCapture);
  for (const listener of listeners) listener?.({ nativeEvent: { pageX: 200, pageY: 200 } });
}

async function swipe(title, dx, ending = State.END) {
  touch(card(title));
  const [from, to] = [{ x: 200 }, { x: 200 + dx }];
  const events = [
    { state: State.BEGAN, ...from },
    { state: State.ACTIVE, ...from },
    to,
    { state: ending, ...to },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('put-off'), events));
  await wait(500);
}

afterEach(() => jest.restoreAllMocks());

test('a swipe puts a task off only if it goes far enough and is not cancelled', async () => {
  await openToday();
  await swipe('A', 80);
  await swipe('B', -80);
  await swipe('C', 30);
  await swipe('D', 80, State.CANCELLED);
  for (const title of 'AB') expect(card(title)).toHaveAccessibleName(/Tomorrow/);
  for (const title of 'CD') expect(card(title)).toHaveAccessibleName(/Today/);
  expect(screen.queryByTestId('held-card')).toBeNull();
});

test('a screen reader puts a task off by a named action', async () => {
  await openToday();
  for (const [label, said] of [
    ['Put off until tomorrow', /Moved “A” to tomorrow/],
    ['Put off by a day', /Moved “A” to Thu/],
  ]) {
    const { name } = card('A').props.accessibilityActions.find((action) => action.label === label);
    fireEvent(card('A'), 'accessibilityAction', { nativeEvent: { actionName: name } });
    await wait(50);
    expect(screen.getByText(said)).toBeOnTheScreen();
  }
});

test('a phone cuts a long path at its start', async () => {
  await startPhone('A\n  B', { fields: { B: DUE } });
  await press('open-today');
  expect(screen.getAllByTestId('task-path')[0].props).toMatchObject({
    ellipsizeMode: 'head',
    numberOfLines: 1,
  });
});

test('a tick in the middle of Today redraws no other card', async () => {
  await openToday();
  const drawn = jest.spyOn(speech, 'describeTask');
  await press(checkbox('B'));
  expect(screen.getAllByTestId('task-row')).toHaveLength(3);
  expect(drawn.mock.calls.filter(([{ task }]) => task.id !== 'B')).toEqual([]);
});

test('Search prepares the tasks once, however many keys follow', async () => {
  await startPhone('Paint\nPaper');
  const prepare = jest.spyOn(engine, 'createSearch');
  await press('open-search');
  for (const query of ['p', 'pa', 'pai']) fireEvent.changeText(screen.getByTestId('search-input'), query);
  await wait(0);
  expect(screen.getByTestId('task-title')).toHaveTextContent('Paint');
  expect(prepare).toHaveBeenCalledTimes(1);
});
