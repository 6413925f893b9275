import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { memoryNotifier } from '../support/memoryNotifier';
import { press, rowButton, startInList, wait } from './phone';

/** Runs `check` on the adapter as it loads on that version of the system, with or without its native module. */
function onSystem(version, native, check) {
  jest.isolateModules(() => {
    jest.doMock('expo', () => ({
      ...jest.requireActual('expo'),
      requireOptionalNativeModule: (name) => (name === 'ExactAlarms' ? native : null),
    }));
    const fresh = jest.requireActual('react-native');
    jest.spyOn(fresh.Platform, 'Version', 'get').mockReturnValue(version);
    const alert = jest.spyOn(fresh.Alert, 'alert').mockImplementation(() => {});
    check(jest.requireActual('../../platform/exactAlarms').exactAlarms, alert);
  });
}

test('a reminder that may be late says so in the sheet, with the way to allow exact alarms', async () => {
  const notifier = memoryNotifier({ exactAlarms: false });
  await startInList('A', { notifier, fields: { A: { reminderAt: '2026-03-05T18:00:00+00:00' } } });
  await press(rowButton('A'));
  await wait(100);
  expect(screen.getByText('May ring late')).toBeOnTheScreen();
  await press(screen.getByRole('button', { name: 'Allow' }));
  expect(notifier.system.calls.at(-1)).toBe('openAlarmSettings');
});

test.each([
  ['before Android 12', 30, {}],
  ['in Expo Go', 34, null],
])('there is nothing to allow %s', (_, version, native) =>
  onSystem(version, native, (exactAlarms) => expect(exactAlarms).toBeUndefined()),
);

test('only Android asks, and gives its reason before it opens the setting', () => {
  const native = { areAllowed: () => false, openSettings: jest.fn() };
  onSystem(34, native, (exactAlarms, alert) => {
    if (Platform.OS === 'ios') return expect(exactAlarms).toBeUndefined();
    expect(exactAlarms.allowed()).toBe(false);
    exactAlarms.ask();
    expect(native.openSettings).not.toHaveBeenCalled();
    const [, , buttons] = alert.mock.lastCall;
    buttons.find(({ text }) => text === 'Continue').onPress();
    expect(native.openSettings.mock.calls).toEqual([[]]);
  });
});
