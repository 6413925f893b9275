export * from './dates';
export * from './phrases';
export * from './setup';
