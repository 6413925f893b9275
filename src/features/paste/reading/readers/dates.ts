import { isDay, makeTime } from '@/calendar';
import { cut, isTask, reviseTasks, type Line, type Reader } from '../line';

export const PLANNING = /^(?:DEADLINE|SCHEDULED|CLOSED): [<[]\d{4}-/;

export const DAY = String.raw`\d{4}-\d\d-\d\d`;
const CLOCK = String.raw`\d\d?(?::\d\d(?::\d\d)?(?: ?[ap]m)?| ?[ap]m)`;
const MOMENT = `${DAY}(?:[ T]${CLOCK})?`;

const DUE_MARK = new RegExp(
  `(?:${[
    // TaskPaper and Dynalist
    String.raw`(?:^|\s)(?:@due|!)\(${MOMENT}\)`,
    // todo.txt, and Obsidian's fields
    String.raw`(?:^|\s)(?:due::?\s?${MOMENT}|\[due::?\s?${MOMENT}\]|\(due::?\s?${MOMENT}\))`,
    // Obsidian Tasks
    String.raw`(?:📅|📆|🗓)\ufe0f?\s?${MOMENT}`,
  ].join('|')})(?=[.,;]?(?:\\s|$))`,
  'i',
);

// Org writes the weekday between the day and the time.
const PARTS = new RegExp(
  String.raw`(${DAY})(?: [^\s\d>+-]+)?(?:[ T](\d\d?)(?::(\d\d))?(?::\d\d)? ?([ap]m)?)?`,
  'i',
);

/** Null for a day or a time that does not exist. */
function dueIn(mark: string): Line['due'] {
  const found = PARTS.exec(mark);
  if (!found || !isDay(found[1]!)) return null;
  const { 1: dueDate = '', 2: hours, 3: minutes = '0', 4: half } = found;
  if (hours === undefined) return { dueDate, dueTime: null };
  if (Number(hours) > (half ? 12 : 23) || Number(minutes) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half.toLowerCase() === 'pm' ? 12 : 0) : Number(hours);
  return { dueDate, dueTime: makeTime(hour, Number(minutes)) };
}

/** A date that is marked as due. An impossible one, or a second, stays in the title. */
export const readDueMarks: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    const found = line.due === null && line.text.includes('-') ? DUE_MARK.exec(line.text) : null;
    const due = found && dueIn(found[0]);
    if (!due || !cut(line, found)) return false;
    line.due = due;
    return true;
  });

/** Org's and Logseq's DEADLINE, or else SCHEDULED. Their line stays in the notes, as it can hold more. */
export const readPlanning: Reader = (lines) => {
  let task: Line | undefined;
  let found = false;
  for (const line of lines) {
    if (task && PLANNING.test(line.body)) {
      const stamp = (pattern: RegExp) => dueIn(pattern.exec(line.body)?.[0] ?? '');
      task.due = stamp(/DEADLINE: <[^<>]*>/) ?? task.due ?? stamp(/SCHEDULED: <[^<>]*>/);
      found ||= task.due !== null;
    } else if (isTask(line)) task = line;
  }
  return found;
};
