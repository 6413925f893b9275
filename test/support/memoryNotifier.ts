const IOS_PENDING_LIMIT = 64;
const ANDROID_DELAY_MS = 3_600_000;

/**
 * A `Notifier` that is as strict as the stricter phone. `answer` is the user's reply to the system's
 * prompt, and `launchTap` is the task whose notification started the app. Tests play the phone and
 * its owner through `system`.
 */
export function memoryNotifier({
  permission = 'granted',
  answer = 'granted',
  launchTap = null,
  exactAlarms = true,
  now = () => new Date(),
} = {}) {
  const records = new Map();
  const tapListeners = new Set();
  let unheardTap = launchTap;

  const system = {
    permission,
    answer,
    exactAlarms,
    /** Names of the methods that reject, such as 'schedule'. */
    failing: new Set(),
    /** The name of each method called so far, in order. */
    calls: [],

    /** What will really ring, soonest first: `{ taskId, date, title, body }`. */
    alarms: () =>
      Array.from(records.values())
        .filter(({ armed }) => armed)
        .map(({ alarm }) => alarm)
        .sort((a, b) => a.date - b.date),

    /** Holds a notification as version 1.0 booked it, named after its task alone. */
    inherit(taskId, date) {
      records.set(`task/${taskId}`, { armed: true, undated: true, alarm: { taskId, date } });
    },

    /** Drops every alarm. After a force stop, Android goes on listing them. */
    forget({ stillListed = false } = {}) {
      if (stillListed) records.forEach((record) => (record.armed = false));
      else records.clear();
    },

    /** Rings, and returns, the alarms whose time has come. */
    deliver() {
      const due = system.alarms().filter(({ date, lateMs = 0 }) => date <= now() - lateMs);
      records.forEach(({ alarm }, id) => due.includes(alarm) && records.delete(id));
      return system.permission === 'granted' ? due : [];
    },

    tap(taskId) {
      if (tapListeners.size === 0) unheardTap = taskId;
      tapListeners.forEach((listener) => listener(taskId));
    },
  };

  const fallible =
    (name, method) =>
    async (...args) => {
      system.calls.push(name);
      if (system.failing.has(name)) throw new Error(`The system refused "${name}".`);
      return method(...args);
    };

  return {
    system,

    schedule: fallible('schedule', (taskId, date, text) => {
      // iOS cuts the date to whole seconds before it checks that it is ahead.
      if (!(date - date.getMilliseconds() > now())) throw new Error('The date is not in the future.');
      const id = `ring/${date.getTime()}/${taskId}`;
      // Android decides as it books, so an alarm stays late until it is booked again.
      const lateMs = system.exactAlarms ? 0 : ANDROID_DELAY_MS;
      if (records.has(id) || records.size < IOS_PENDING_LIMIT) {
        records.set(id, { armed: true, alarm: { taskId, date, lateMs, ...text } });
      }
      return id;
    }),

    cancel: fallible('cancel', (id) => void records.delete(id)),

    pending: fallible('pending', () =>
      Array.from(records, ([notificationId, { alarm, undated }]) => ({
        notificationId,
        taskId: alarm.taskId,
        date: undated ? null : alarm.date,
      })),
    ),

    permission: fallible('permission', () => system.permission),

    requestPermission: fallible('requestPermission', () => {
      if (system.permission === 'undetermined') system.permission = system.answer;
      return system.permission;
    }),

    onTap(listener) {
      tapListeners.add(listener);
      const taskId = unheardTap;
      unheardTap = null;
      if (taskId !== null) listener(taskId);
      return () => void tapListeners.delete(listener);
    },

    openSettings: () => void system.calls.push('openSettings'),

    exactAlarms: {
      allowed: () => system.exactAlarms,
      ask: () => void system.calls.push('askForExactAlarms'),
      openSettings: () => void system.calls.push('openAlarmSettings'),
    },
  };
}
