export * from './advance';
export * from './day';
export * from './editSchedule';
export * from './repeat';
export * from './rings';
export * from './schedule';
export * from './series';
export * from './time';
