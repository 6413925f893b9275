export * from './hooks';
export * from './store';
export * from './useDraft';
export * from './useMinute';
export * from './useSubscription';
export * from './useToday';
export * from './workQueue';
