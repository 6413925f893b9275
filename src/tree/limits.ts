import { refuse, type Refusal } from './change';

export const LIMITS = { name: 60, title: 500, notes: 5000, tasks: 100_000, megabytes: 100 } as const;

/** Counts code points, so that an emoji is not two characters. */
export const fits = (text: string, limit: number): boolean =>
  text.length <= limit || (text.length <= 2 * limit && Array.from(text).length <= limit);

/** Names and titles are single lines, however they were typed or pasted. */
export const oneLine = (text: string): string => text.replace(/[\t\n\v\f\r\u2028\u2029]+/g, ' ').trim();

export const isBlank = (text: string): boolean => !/[^\s\u200b-\u200f\u2060]/.test(text);

export function nameProblem(name: string): Refusal | null {
  if (isBlank(name)) return refuse('blankName');
  return fits(name, LIMITS.name) ? null : refuse('longName');
}

export function titleProblem(title: string): Refusal | null {
  if (isBlank(title)) return refuse('blankTitle');
  return fits(title, LIMITS.title) ? null : refuse('longTitle');
}

export const notesProblem = (notes: string): Refusal | null =>
  fits(notes, LIMITS.notes) ? null : refuse('longNotes');

export const countProblem = (taskCount: number): Refusal | null =>
  taskCount <= LIMITS.tasks ? null : refuse('tooManyTasks');
