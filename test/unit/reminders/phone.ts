import { wallClockOf, writeReminder } from '@/calendar';
import { createReminderScheduler } from '@/features/reminders/scheduler';
import { memoryNotifier } from '../../support/memoryNotifier';
import { recordsFrom } from '../../support/plans';
import { startStore, storageWith } from '../../support/testStore';

/** A `reminderAt` for "2026-03-03 14:30" on the device's clock. */
export const at = (text) => writeReminder({ day: text.slice(0, 10), time: text.slice(11) });

/** As "A 2026-03-03 14:30". */
export function describeAlarm({ taskId, date }) {
  const { day, time } = wallClockOf(date);
  return `${taskId} ${day} ${time}`;
}

/** The real store and scheduler on a stand-in phone, started on Tuesday 3 March 2026 at 10:00. */
export async function phoneWith(plan, fields = {}, options = {}) {
  let time = new Date(2026, 2, 3, 10);
  let stop;
  const now = () => time;
  const storage = storageWith(recordsFrom({ Home: plan }, fields));
  const notifier = memoryNotifier({ now, ...options });

  const phone = {
    storage,
    system: notifier.system,
    setClock: (text) => (time = new Date(text.replace(' ', 'T'))),
    status: () => phone.scheduler.status.getState(),
    settle: () => Promise.all([phone.store.flush(), phone.scheduler.flush()]),
    foreground: () => phone.scheduler.refresh(),

    async launch() {
      stop?.();
      phone.store = await startStore(storage, now);
      phone.scheduler = createReminderScheduler(phone.store, notifier, now);
      stop = phone.scheduler.start();
      await phone.settle();
    },

    commit(edit) {
      phone.store.commit(edit, { announce: () => 'Changed' });
      return phone.settle();
    },

    undo() {
      phone.store.travel('undo');
      return phone.settle();
    },

    alarms: (count = Infinity) => notifier.system.alarms().slice(0, count).map(describeAlarm),
  };
  await phone.launch();
  return phone;
}
