export * from './dates';
export * from './describeRepeat';
export * from './firstWeekday';
export * from './phrases';
export * from './setup';
