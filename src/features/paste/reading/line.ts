import type { Day, Time } from '@/calendar';
import { isBlank } from '@/tree';

export const MAX_LINES = 2000;
/** Past any title with its notes, escapes and indent. Longer lines meet no pattern. */
export const LONGEST_LINE = 20_000;
export const LINE_END = /\r\n?|[\n\v\f\u0085\u2028\u2029]/;

/** The rank of an ordinary line. Headings count up towards it, and a list's inner levels on from it. */
export const PLAIN_RANK = 100_000;

/** One non-blank pasted line. It starts with its plain reading, which readers then revise. */
export interface Line {
  /** From 1, blank lines included. In OPML it counts entries. */
  readonly number: number;
  readonly source: string;
  /** The source without the space around it. */
  readonly body: string;
  indent: string;
  /** The bullet, number or heading sign that was taken off, if any. */
  marker: string;
  box: 'ticked' | 'empty' | null;
  /** It has a Markdown box, so a backslash in it is an escape. */
  escapes: boolean;
  /** What is left for a title, or for a line of notes. */
  text: string;
  /** A `wrap` carries on the title above it. */
  role: 'task' | 'wrap' | 'note' | 'skipped';
  /** At one indent, a line goes under the nearest one above it with a lower rank. */
  rank: number;
  /** What was moved from the title to the notes. Each line has a line break in front of it. */
  aside: string;
  due: { dueDate: Day; dueTime: Time | null } | null;
  /** What an OPML attribute says of it. */
  attribute: 'note' | 'complete' | null;
}

export type Dialect = 'plain' | 'markdown' | 'logseq' | 'org' | 'stars' | 'taskPaper' | 'todoTxt' | 'opml';

/** Revises the lines that follow one convention, and says whether any did. */
export type Reader = (lines: readonly Line[], dialect: Dialect) => boolean;

export type OutlineProblem =
  | { problem: 'empty' | 'opmlTooLarge' }
  | { problem: 'tooManyLines' | 'tooManyEntries'; count: number }
  | { problem: 'lineTooLong' | 'notesTooLong'; line: number }
  | { problem: 'entryTooLong'; entry: number }
  | { problem: 'brokenOpml'; line: number; cause: string };

export const newLine = (number: number, source: string, body: string): Line => ({
  number,
  source,
  body,
  indent: '',
  marker: '',
  box: null,
  escapes: false,
  text: body,
  role: 'task',
  rank: PLAIN_RANK,
  aside: '',
  due: null,
  attribute: null,
});

export const isTask = (line: Line): boolean => line.role === 'task';
export const isMarked = (line: Line): boolean => line.marker !== '' || line.box !== null;
export const isHeading = (line: Line): boolean => line.rank < PLAIN_RANK;
export const isListItem = (line: Line): boolean => isMarked(line) && !isHeading(line);
export const isBare = (line: Line | undefined): line is Line =>
  line !== undefined && isTask(line) && !isMarked(line);
export const touches = (above: Line, below: Line): boolean => above.number + 1 === below.number;

/** Gives each line that is still a task to `revise`, and says whether it took any. */
export function reviseTasks(lines: readonly Line[], revise: (line: Line, index: number) => boolean): boolean {
  let found = false;
  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    if (line.role === 'task' && revise(line, index)) found = true;
  }
  return found;
}

export function makeNote(line: Line, text = line.body): true {
  line.role = 'note';
  line.text = text;
  return true;
}

export function skip(line: Line): true {
  line.role = 'skipped';
  return true;
}

/** Takes a match out of the title, unless that would leave no title. */
export function cut(line: Line, { 0: mark, index }: RegExpExecArray): boolean {
  const before = line.text.slice(0, index).trimEnd();
  const after = line.text.slice(index + mark.length);
  const rest = before === '' ? after.trimStart() : before + after;
  if (isBlank(rest)) return false;
  line.text = rest;
  return true;
}

/** Takes a mark out of the title, and gives the line the box that it stands for. */
export function takeMark(line: Line, found: RegExpExecArray | null, box: Line['box'] = 'ticked'): boolean {
  if (!found || !cut(line, found)) return false;
  line.box = box;
  return true;
}
