import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { create } from 'zustand';
import { sheet, SheetPage } from '../../src/components';
import { startPhone, wait } from './phone';

const SLIDE_MS = 300;

/** Titles by page. A page without one draws nothing, like one whose task has gone. */
const useTitles = create(() => ({}));

function Page({ name }) {
  const title = useTitles((titles) => titles[name]);
  return title ? <SheetPage key={title} title={title} /> : null;
}

const show = (name) => act(() => sheet.show(<Page name={name} />));
const retitle = (titles) => act(() => useTitles.setState(titles));
const handle = () => screen.queryByRole('button', { name: 'Close' });

async function settle() {
  for (let slides = 0; slides < 3; slides++) await wait(SLIDE_MS);
}

beforeEach(async () => {
  useTitles.setState({ first: 'First', second: 'Second' });
  await startPhone('');
  show('first');
});

test('it takes a screen reader from the screen, and gives the screen back', async () => {
  await settle();
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenLastCalledWith(expect.anything(), 'focus');
  expect(screen.queryByTestId('new-list')).toBeNull();
  act(sheet.close);
  expect(screen.getByTestId('new-list')).toBeOnTheScreen();
  await settle();
  expect(handle()).toBeNull();
});

test('closed while it is opening, it goes; opened while it is closing, it stays', async () => {
  act(sheet.close);
  await settle();
  expect(handle()).toBeNull();

  show('first');
  await settle();
  act(sheet.close);
  show('second');
  await settle();
  expect(screen.getByText('Second')).toBeOnTheScreen();
  expect(screen.queryByTestId('sheet-back')).toBeNull();
});

test('it stays when a page redraws itself, and closes when the page draws nothing', async () => {
  retitle({ first: 'Redrawn' });
  await settle();
  expect(screen.getByText('Redrawn')).toBeOnTheScreen();
  retitle({ first: null });
  await settle();
  expect(handle()).toBeNull();
});

test('going back to a page that has nothing left to draw closes it', async () => {
  show('second');
  retitle({ first: null });
  await settle();
  expect(screen.getByText('Second')).toBeOnTheScreen();
  act(sheet.back);
  await settle();
  expect(handle()).toBeNull();
});

test.each([
  ['a short pull', { translationY: 40 }, State.END, true],
  ['a long pull', { translationY: 140 }, State.END, false],
  ['a flick', { translationY: 40, velocityY: 1200 }, State.END, false],
  ['a pull that the system takes away', { translationY: 140 }, State.CANCELLED, true],
])('after %s', async (_name, pull, ending, open) => {
  await settle();
  await act(async () =>
    fireGestureHandler(getByGestureTestId('pull-sheet'), [
      { state: State.BEGAN },
      { state: State.ACTIVE },
      { state: ending, ...pull },
    ]),
  );
  await settle();
  expect(handle() !== null).toBe(open);
});

if (Platform.OS === 'android') {
  test('the back button goes back a page at a time', async () => {
    show('second');
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    expect(screen.getByText('First')).toBeOnTheScreen();
    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await settle();
    expect(handle()).toBeNull();
  });
}
