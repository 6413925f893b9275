import { fits, isBlank, LIMITS, type OutlineLine } from '@/tree';
import { depthsOf } from './depths';
import { restoreStrayLabels } from './labels';
import { readMarkers, type MarkedLine } from './markers';

export const MAX_LINES = 2000;

export interface Outline {
  lines: OutlineLine[];
  levels: number;
  /** How many "[x]" tasks a "[ ]" beneath them reopened. */
  reopened: number;
}

export type OutlineProblem =
  | { problem: 'empty' }
  | { problem: 'tooManyLines'; count: number }
  /** `line` counts from 1, blank lines included. */
  | { problem: 'lineTooLong'; line: number };

interface Ancestor {
  line: { done: boolean };
  ticked: boolean;
  inTickedBranch: boolean;
}

const LINE_END = /\r\n?|[\n\v\f\u0085\u2028\u2029]/;

function spillIntoNotes(text: string): { title: string; notes: string } {
  if (fits(text, LIMITS.title)) return { title: text, notes: '' };
  const title = Array.from(text.slice(0, 2 * LIMITS.title))
    .slice(0, LIMITS.title)
    .join('');
  return { title, notes: text.slice(title.length) };
}

function nest(marked: readonly MarkedLine[]): Outline {
  const depths = depthsOf(marked.map((line) => line.indent));
  const ancestors: Ancestor[] = [];
  let levels = 0;
  let reopened = 0;

  // Stops at the first open ancestor, since all above that one are open already.
  function reopenAbove(depth: number): void {
    for (let above = ancestors[--depth]; above?.line.done; above = ancestors[--depth]) {
      above.line.done = false;
      if (above.ticked) reopened++;
    }
  }

  const lines = marked.map(({ box, title: text }, index) => {
    const depth = depths[index] ?? 0;
    const ticked = box === 'ticked';
    const inTickedBranch = ticked || ancestors[depth - 1]?.inTickedBranch === true;
    const { title, notes } = spillIntoNotes(text);
    const line = { depth, title, notes, done: inTickedBranch && box !== 'empty' };
    if (box === 'empty') reopenAbove(depth);
    ancestors[depth] = { line, ticked, inTickedBranch };
    if (depth === levels) levels++;
    return line;
  });
  return { lines, levels, reopened };
}

/** Reads indented text as tasks that `addOutline` accepts, or names what stands in the way. */
export function parseOutline(text: string): Outline | OutlineProblem {
  const pasted = text.split(LINE_END);
  if (pasted.length > MAX_LINES) {
    const count = pasted.filter((line) => !isBlank(line)).length;
    if (count > MAX_LINES) return { problem: 'tooManyLines', count };
  }

  const marked = restoreStrayLabels(pasted.map(readMarkers).filter((line) => line !== null));
  if (marked.length === 0) return { problem: 'empty' };
  const tooLong = marked.find(({ title }) => !fits(title, LIMITS.title + LIMITS.notes));
  return tooLong ? { problem: 'lineTooLong', line: tooLong.index + 1 } : nest(marked);
}
