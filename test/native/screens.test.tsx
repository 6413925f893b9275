import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, AppState, DeviceEventEmitter, Platform } from 'react-native';
import * as speech from '../../src/components/tree/describeTask';
import { memoryNotifier } from '../support/memoryNotifier';
import { checkbox, press, rowButton, startInList, startPhone, titles, wait } from './phone';

test('every screen mounts and responds', async () => {
  await startPhone('A\n  [x] B', { fields: { A: { dueDate: '2026-03-03' } } });
  for (const [entry, shown] of [
    ['open-today', ['A']],
    ['open-completed', ['B']],
  ]) {
    await press(entry);
    expect(titles()).toEqual(shown);
    await press('back');
  }
  await press('open-search');
  fireEvent.changeText(screen.getByTestId('search-input'), 'b');
  expect(checkbox('B')).toBeChecked();
  await press('back');

  await press('open-settings');
  await press('theme-dark');
  expect(screen.getByTestId('theme-dark')).toBeChecked();
  await press('open-privacy');
  await press('back');
  await press('back');

  await press('new-list');
  fireEvent.changeText(screen.getByTestId('list-name-input'), 'Trip');
  await press('list-save');
  await press('paste-open');
  fireEvent.changeText(screen.getByTestId('paste-input'), 'Pack\n  Socks');
  await press('paste-confirm');
  fireEvent.changeText(screen.getByTestId('quick-add-input'), 'Book tomorrow');
  expect(screen.getByTestId('chip-date')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('quick-add-input'), 'submitEditing', {
    nativeEvent: { text: 'Book tomorrow' },
  });
  expect(titles()).toEqual(['Pack', 'Socks', 'Book']);

  await press(rowButton('Pack'));
  await press('task-move');
  await press(screen.getByLabelText('Home, top level'));
  expect(titles()).toEqual(['Book']);
});

test('a tick renders only the rows that it changes', async () => {
  await startInList('A\n  B\n    C\n  D\nE\n  F');
  // Called once each time a row renders.
  const rendered = jest.spyOn(speech, 'describeTask');
  await press(checkbox('B'));
  expect(rendered.mock.calls.map(([{ task }]) => task.title).sort()).toEqual(['A', 'B', 'C']);
  rendered.mockRestore();
});

test.each([
  [false, 5000],
  [true, 15_000],
])('Undo is announced and, with a screen reader %s, lasts %i ms', async (enabled, ms) => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(enabled);
  await startInList('A\n  B');
  await press(checkbox('A'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Completed 2 tasks. Undo is available.',
  );
  await wait(ms - 1);
  expect(screen.getByTestId('undo')).toBeOnTheScreen();
  await wait(1);
  expect(screen.queryByTestId('undo')).toBeNull();
});

test('leaving the foreground saves at once, text still in the sheet included', async () => {
  AppState.addEventListener.mockClear();
  const phone = await startInList('A\nB');
  await press(checkbox('A'));
  await press(rowButton('B'));
  fireEvent.changeText(screen.getByTestId('sheet-title'), 'Typed');
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')),
  );
  expect(phone.savedPlan()).toEqual(['[x] A', 'Typed']);
});

test('a tapped reminder opens its branch, or Lists home if the task has gone', async () => {
  const notifier = memoryNotifier({ launchTap: 'C' });
  await startPhone('A\n  B\n    C', { notifier, stored: { collapsed: ['A', 'B'] } });
  expect(titles()).toEqual(['A', 'B', 'C']);
  await act(async () => notifier.system.tap('gone'));
  expect(screen.getByTestId('new-list')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  test('the back button closes the sheet, then leaves Focus, then the screen', async () => {
    const back = async () => {
      act(() => DeviceEventEmitter.emit('hardwareBackPress'));
      await wait(300);
    };
    await startInList('A\n  B\nC');
    await press(rowButton('A'));
    await press('task-focus');
    await wait(300);
    await press(rowButton('B'));
    await back();
    expect(titles()).toEqual(['A', 'B']);
    await back();
    expect(titles()).toEqual(['A', 'B', 'C']);
    await back();
    expect(screen.getByTestId('new-list')).toBeOnTheScreen();
  });
}
