export type { Folds } from './folds';
export * from './hooks';
export type { StorageNotice } from './persistence';
export * from './workQueue';
export * from './store';
export * from './useToday';
export * from './useDraft';
