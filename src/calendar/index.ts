export * from './day';
export * from './repeat';
export * from './time';
