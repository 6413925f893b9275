export { BellNotice } from './components/BellNotice';
export { NotificationRows } from './components/NotificationRows';
export { PassedHint } from './components/PassedHint';
export { ReminderNotice } from './components/ReminderNotice';
export { RemindersProvider } from './components/RemindersProvider';
export { ReminderTaps } from './components/ReminderTaps';
export type * from './notifier';
