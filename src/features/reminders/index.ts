export * from './components/NotificationRows';
export * from './components/ReminderNotice';
export { RemindersProvider } from './components/RemindersProvider';
export * from './components/ReminderTaps';
export type * from './notifier';
