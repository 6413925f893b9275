export * from './hooks';
export * from './store';
export * from './useDraft';
export * from './useMinute';
export * from './useStableSelector';
export * from './useToday';
export * from './workQueue';
