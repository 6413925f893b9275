export { dateStyleOf, type DateStyle } from './dateStyle';
export { followEdit } from './followEdit';
export type { ChipKind } from './meaning';
export { keptWithout, readQuickAdd, type Reading } from './readQuickAdd';
export type { Span } from './words';
