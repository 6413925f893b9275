export type { Outline } from './assemble';
export { CHIPS, type ChipName } from './conventions';
export { escapeTitle } from './escapes';
export { LINE_END, MAX_LINES, type OutlineProblem } from './line';
export { isApplied, parseOutline, type Reading } from './parseOutline';
