import { act, screen } from '@testing-library/react-native';
import { EventEmitter } from 'node:events';
import { AppState, Linking, Platform } from 'react-native';
import { FILE_NAMES } from '../../src/storage';
import { press, rowButton, startInList, wait } from './phone';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The library's own JavaScript runs. Only its native modules are stand-ins.
const moduleWith = (...methods) => Object.fromEntries(methods.map((name) => [name, jest.fn()]));
const scheduler = moduleWith(
  'scheduleNotificationAsync',
  'cancelScheduledNotificationAsync',
  'getAllScheduledNotificationsAsync',
);
const permissions = moduleWith('getPermissionsAsync', 'requestPermissionsAsync');
const channels = moduleWith('setNotificationChannelAsync');
const emitter = moduleWith('getLastNotificationResponse', 'clearLastNotificationResponse');
const handler = moduleWith('handleNotificationAsync');
const events = new EventEmitter();

const standIns = {
  ExpoNotificationScheduler: scheduler,
  ExpoNotificationPermissionsModule: permissions,
  ExpoNotificationChannelManager: channels,
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationsEmitter: emitter,
  ExpoNotificationsHandlerModule: handler,
};
const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = (name) => standIns[name] ?? requireNativeModule(name);
core.LegacyEventEmitter = class {
  emit = events.emit.bind(events);
  addListener(name, listener) {
    events.on(name, listener);
    return { remove: () => events.off(name, listener) };
  }
};

const { AndroidImportance } = jest.requireActual('expo-notifications');
const { notifier } = jest.requireActual('../../platform/notifier');

const android = Platform.OS === 'android';
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };

const requestFor = (taskId, prefix = 'ring/1') => ({
  identifier: `${prefix}/${taskId}`,
  content: {},
  trigger: null,
});
const tapOn = (taskId, date) => ({ notification: { date, request: requestFor(taskId) } });

beforeEach(() => {
  jest.clearAllMocks();
  channels.setNotificationChannelAsync.mockImplementation(async (id, channel) => ({ id, ...channel }));
  scheduler.scheduleNotificationAsync.mockImplementation(async (identifier) => identifier);
});

test('a reminder reaches the system as a dated trigger, named after its time and task', async () => {
  const date = new Date(2030, 0, 1, 9);
  const id = await notifier.schedule('a/1', date, { title: 'Pay rent', body: 'Home' });
  expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
    `ring/${date.getTime()}/a/1`,
    { title: 'Pay rent', body: 'Home', sound: true },
    { type: 'date', timestamp: date.getTime(), channelId: 'reminders' },
  );

  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([
    requestFor('a/1', `ring/${date.getTime()}`),
  ]);
  expect(await notifier.pending()).toEqual([{ taskId: 'a/1', notificationId: id, date }]);
  await notifier.cancel(id);
  expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith(id);
});

test('a notification that version 1.0 booked is listed, and a tap on it finds its task', async () => {
  const request = requestFor('12/a', 'task');
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValueOnce([request]);
  expect(await notifier.pending()).toEqual([{ taskId: '12/a', notificationId: 'task/12/a', date: null }]);
  const listener = jest.fn();
  emitter.getLastNotificationResponse.mockReturnValueOnce({ notification: { date: 1, request } });
  notifier.onTap(listener)();
  expect(listener.mock.calls).toEqual([['12/a']]);
});

test('a refusal to schedule is passed on', async () => {
  scheduler.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Too many alarms'));
  await expect(notifier.schedule('a', new Date(), { title: 'A', body: '' })).rejects.toThrow(
    'Too many alarms',
  );
});

test.each([
  ['allowed', 'granted', GRANTED],
  ['unasked on iOS', 'undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
  ['unasked on Android 13', 'undetermined', { status: 'denied', granted: false, canAskAgain: true }],
  ['refused', 'denied', { status: 'denied', granted: false, canAskAgain: false }],
  ['allowed but switched off', 'denied', { status: 'denied', granted: true, canAskAgain: true }],
])('permission that is %s reads as %s', async (_, expected, answer) => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(answer);
  expect(await notifier.permission()).toBe(expected);
});

test('only Android has a channel, and turning it off counts as denied', async () => {
  permissions.getPermissionsAsync.mockResolvedValueOnce(GRANTED);
  channels.setNotificationChannelAsync.mockResolvedValue({ importance: AndroidImportance.NONE });
  expect(await notifier.permission()).toBe(android ? 'denied' : 'granted');
});

test('the prompt comes after Android’s channel, and asks iOS for alerts and sound', async () => {
  permissions.requestPermissionsAsync.mockImplementationOnce(async (options) => {
    expect(options).toEqual(android ? {} : { allowAlert: true, allowSound: true });
    expect(channels.setNotificationChannelAsync.mock.calls).toEqual(
      android ? [['reminders', { name: 'Reminders', importance: AndroidImportance.HIGH }]] : [],
    );
    return GRANTED;
  });
  expect(await notifier.requestPermission()).toBe('granted');
});

test('a reminder that comes due while the app is open is shown', async () => {
  const [handle] = events.listeners('onHandleNotification');
  await handle({ id: 'task/a', ...tapOn('a', 1) });
  expect(handler.handleNotificationAsync).toHaveBeenCalledWith(
    'task/a',
    expect.objectContaining({ shouldShowBanner: true, shouldShowList: true, shouldPlaySound: true }),
  );
});

test('the tap that started the app is reported once, and later taps until the listener leaves', () => {
  const tap = (...args) => events.emit('onDidReceiveNotificationResponse', tapOn(...args));
  const heard = [];
  emitter.getLastNotificationResponse.mockReturnValueOnce(tapOn('a', 1));
  const stop = notifier.onTap((taskId) => heard.push(taskId));
  tap('a', 1);
  expect(heard).toEqual(['a']);
  expect(emitter.clearLastNotificationResponse).toHaveBeenCalled();

  tap('a', 2);
  tap('b', 2);
  stop();
  tap('c', 3);
  expect(heard).toEqual(['a', 'a', 'b']);
});

test('the settings link opens the app’s page in the system settings', () => {
  const open = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  notifier.openSettings();
  expect(open).toHaveBeenCalledTimes(1);
});

test('scenario: when scheduling throws, the reminder is saved with a hint, and booked on return', async () => {
  permissions.getPermissionsAsync.mockResolvedValue(GRANTED);
  scheduler.getAllScheduledNotificationsAsync.mockResolvedValue([]);
  scheduler.scheduleNotificationAsync.mockRejectedValue(new Error('Too many alarms'));
  const { files } = await startInList('A', { notifier });
  await press(rowButton('A'));
  for (const testId of ['field-reminder', 'day-2026-03-05', 'hour-18', 'sheet-back']) await press(testId);
  await wait(100);

  const hint = 'Couldn’t schedule this reminder';
  expect(screen.getByText(hint)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(files.contents.get(FILE_NAMES.main)).toContain('2026-03-05T18:00');

  scheduler.scheduleNotificationAsync.mockReset().mockImplementation(async (identifier) => identifier);
  await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));
  await wait(100);
  expect(screen.queryByText(hint)).not.toBeOnTheScreen();
  expect(scheduler.scheduleNotificationAsync.mock.calls).toMatchObject([
    [
      expect.stringMatching(/^ring\/\d+\/A$/),
      { title: 'A' },
      { timestamp: new Date(2026, 2, 5, 18).getTime() },
    ],
  ]);
});
