import { fits, isBlank, LIMITS, type OutlineLine } from '@/tree';
import { depthsOf } from './depths';
import { unescapeTitle } from './escapes';
import { skip, type Line, type OutlineProblem } from './line';

export interface Outline {
  lines: OutlineLine[];
  levels: number;
  /** How many ticked tasks an open one beneath them reopened. */
  reopened: number;
  /** How many non-blank lines are in no title and no notes. */
  skipped: number;
}

interface Entry {
  line: Line;
  title: string;
  /** Each line has a line break in front of it. */
  notes: string;
}

interface Ancestor {
  task: { done: boolean };
  ticked: boolean;
  inTickedBranch: boolean;
}

/** Gives each note to the task above it. A note with none becomes a task. */
function gather(lines: readonly Line[]): Entry[] {
  const entries: Entry[] = [];
  let entry: Entry | undefined;
  let above: Line | undefined;
  for (const line of lines) {
    const { role, text } = line;
    if (role === 'skipped') continue;
    if (entry && role === 'note') {
      const startsParagraph = above?.role === 'note' && line.number > above.number + 1;
      entry.notes += `${startsParagraph ? '\n\n' : '\n'}${text}`;
    } else if (isBlank(text)) skip(line);
    else if (role !== 'wrap') {
      entry = { line, title: line.escapes ? unescapeTitle(text) : text, notes: line.aside };
      entries.push(entry);
    }
    above = line;
  }
  return entries;
}

/** Moves what a title cannot hold to the start of its notes, between words where there are any. */
function spill(entry: Entry): void {
  const { title } = entry;
  const room = Array.from(title.slice(0, 2 * LIMITS.title))
    .slice(0, LIMITS.title)
    .join('').length;
  const gap = title.lastIndexOf(' ', room);
  const end = gap > 0 && !isBlank(title.slice(0, gap)) ? gap : room;
  entry.title = title.slice(0, end).trimEnd();
  entry.notes = `\n${title.slice(end).trimStart()}${entry.notes}`;
}

function fitToLimits(entry: Entry): OutlineProblem | null {
  const spills = !fits(entry.title, LIMITS.title);
  if (spills) spill(entry);
  if (fits(entry.notes, LIMITS.notes + 1) && !(spills && isBlank(entry.title))) return null;
  return { problem: spills ? 'lineTooLong' : 'notesTooLong', line: entry.line.number };
}

function nest(entries: readonly Entry[], skipped: number): Outline {
  const depths = depthsOf(entries.map(({ line }) => line));
  const ancestors: Ancestor[] = [];
  let levels = 0;
  let reopened = 0;

  // Stops at the first open ancestor, since all above that one are open already.
  function reopenAbove(depth: number): void {
    for (; depth > 0 && ancestors[depth - 1]!.task.done; depth--) {
      const above = ancestors[depth - 1]!;
      above.task.done = false;
      if (above.ticked) reopened++;
    }
  }

  const lines = entries.map(({ line: { box, due }, title, notes }, index) => {
    const depth = depths[index]!;
    const ticked = box === 'ticked';
    const inTickedBranch = ticked || (depth > 0 && ancestors[depth - 1]!.inTickedBranch);
    const task = { depth, title, notes: notes.slice(1), done: inTickedBranch && box !== 'empty' };
    if (box === 'empty') reopenAbove(depth);
    ancestors[depth] = { task, ticked, inTickedBranch };
    if (depth === levels) levels++;
    return due ? Object.assign(task, due) : task;
  });
  return { lines, levels, reopened, skipped };
}

/** Turns read lines into tasks that `addOutline` accepts. */
export function assemble(lines: readonly Line[]): Outline | OutlineProblem {
  const entries = gather(lines);
  if (entries.length === 0) return { problem: 'empty' };
  for (const entry of entries) {
    const problem = fitToLimits(entry);
    if (problem) return problem;
  }
  return nest(entries, lines.filter(({ role }) => role === 'skipped').length);
}
