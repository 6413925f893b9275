export type { Folds } from './folds';
export * from './hooks';
export type { StorageNotice } from './persistence';
export { AFTER_PAINT_MS } from './saveQueue';
export * from './store';
export * from './useToday';
