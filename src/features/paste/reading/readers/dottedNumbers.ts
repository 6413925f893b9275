import { isHeading, isMarked, isTask, PLAIN_RANK, type Line, type Reader } from '../line';
import { setMarker } from '../markers';

const UNIT = String.raw`(?:[kmc]?[glm]|oz|tb?sp|inch(?:es)?|(?:lb|pound|kilo|gram|cup|pint|(?:lit|met)(?:re|er)|mile|hour)s?|[kMGT]B|x)(?:\s|$)`;
// "9.00" and "9.05" are times.
const NUMBER = new RegExp(String.raw`^(\d{1,4}(?:\.(?!0\d)\d{1,4})*)[.)]?\s+(?!\s|${UNIT})`);

/** An item may have been deleted since they were numbered. */
const LONGEST_STEP = 2;

interface Numbered {
  line: Line;
  label: string;
  parts: number[];
}

function numbered(line: Line): Numbered | null {
  const found = isTask(line) && !isHeading(line) ? NUMBER.exec(line.body) : null;
  if (!found) return null;
  const parts = found[1]!.split('.').map(Number);
  // Work plans write their top level as "1.0".
  if (parts.length === 2 && parts[1] === 0) parts.pop();
  return { line, label: found[0], parts };
}

/** After 1.2 comes 1.2.1, 1.3, 2 or 2.1. */
function follows(before: Numbered | undefined, { line, parts }: Numbered): boolean {
  if (!before || (parts.length === 1 && line.indent.length > before.line.indent.length)) return false;
  let level = 0;
  while (level < parts.length && parts[level] === before.parts[level]) level++;
  const step = (parts[level] ?? 0) - (before.parts[level] ?? 0);
  if (step < 1 || step > (level < before.parts.length ? LONGEST_STEP : 1)) return false;
  return parts.every((part, index) => index <= level || part === 1);
}

/** A run shows an outline if it starts at 1.1 or changes level. Versions 2.1 and 2.2 do not, nor times 1.30 and 2. */
function showsOutline(run: readonly Numbered[], next: Numbered): boolean {
  const { parts } = run.at(-1)!;
  const climbs = next.parts.length < parts.length && (run.length > 1 || parts.at(-1) === 1);
  return climbs || next.parts.length > parts.length || parts.join('.') === '1.1';
}

function inSequence(lines: readonly Line[]): Numbered[] {
  const sure: Numbered[] = [];
  let run: Numbered[] = [];
  for (const line of lines) {
    const item = numbered(line);
    if (!item) continue;
    const last = run.at(-1);
    if (follows(sure.at(-1), item)) sure.push(item);
    else if (!last || !follows(last, item)) run = [item];
    else if (showsOutline(run, item)) sure.push(...run.splice(0), item);
    else run.push(item);
  }
  return sure;
}

/** Bullets go under the number above them, and so does any line that interrupts a branch. */
function rankLinesBetween(lines: readonly Line[], members: ReadonlySet<Line>): void {
  let above: Line | null = null;
  let between: Line[] = [];
  for (const line of lines) {
    if (members.has(line) || isHeading(line)) {
      if (above && line.rank > PLAIN_RANK) for (const inner of between) inner.rank = above.rank + 1;
      above = isHeading(line) ? null : line;
      between = [];
    } else if (above && isTask(line)) {
      if (isMarked(line) && between.length === 0) line.rank = above.rank + 1;
      else between.push(line);
    }
  }
}

/** "1", "1.1", "1.2", "2", where they run in sequence. */
export const readDottedNumbers: Reader = (lines) => {
  const items = inSequence(lines);
  if (items.length === 0) return false;
  for (const { line, label, parts } of items) {
    line.rank = PLAIN_RANK + parts.length - 1;
    setMarker(line, label.trimEnd(), line.body.slice(label.length));
  }
  if (items.length < lines.length) rankLinesBetween(lines, new Set(items.map(({ line }) => line)));
  return true;
};
