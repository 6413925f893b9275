export * from './dates';
export * from './firstWeekday';
export * from './phrases';
export * from './setup';
