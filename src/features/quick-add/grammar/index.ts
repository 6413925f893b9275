export { dateStyleOf, type DateStyle } from './dateStyle';
export { followEdit } from './followEdit';
export { readQuickAdd, type Match, type Reading } from './readQuickAdd';
export type { Span } from './span';
