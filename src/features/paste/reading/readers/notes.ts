import { isMarked, isTask, makeNote, reviseTasks, skip, type Line, type Reader } from '../line';
import { AMOUNT } from '../markers';
import { PLANNING } from './dates';

export const PROPERTY = /^[\w.-]+::(?:\s|$)/;

const COMPARISON = new RegExp(`^>(?:${AMOUNT}|[=\\d])`);
const CLOSES_EARLY = /^["“][^"“”]*[^\s"“”]["”][\s,]/;
const RULE = /^(?:[-*_=—─][-*_=—─ ]{2,}|(?:```|~~~)\w*)$/;

/** Inside a quote, or where Copy as text writes notes. */
const expectsQuote = (task: Line | undefined, above: Line | undefined, line: Line): boolean =>
  above?.role === 'note' || (task?.escapes === true && line.indent.length > task.indent.length);

/** Markdown's "> " lines. Those that open a text are a quoted e-mail, and stay tasks. */
export const readQuotes: Reader = (lines) => {
  let task: Line | undefined;
  return reviseTasks(lines, (line, index) => {
    if (line.body[0] !== '>' || (COMPARISON.test(line.body) && !expectsQuote(task, lines[index - 1], line))) {
      task = line;
      return false;
    }
    if (!task) return false;
    // Spaces at the end are the note's own, unless something has padded the other lines too.
    const verbatim = task.escapes && task.source.endsWith(task.body);
    const quote = verbatim ? line.source.slice(line.source.indexOf('>')) : line.body;
    return makeNote(line, quote.slice(/\s/.test(quote[1] ?? '') ? 2 : 1));
  });
};

const opensQuote = ({ body }: Line): boolean => body[0] === '"' || body[0] === '“';
const closesQuote = ({ body }: Line): boolean => body.endsWith('"') || body.endsWith('”');
const isUnbalanced = ({ body }: Line): boolean => body.split(/["“”]/).length % 2 === 0;

/** Where the note that opens at `start` closes, or -1. */
function endOfQuotedNote(lines: readonly Line[], start: number): number {
  const first = lines[start]!;
  if (first.body.length > 1 && closesQuote(first)) {
    // A task has one note, so several quotations are titles.
    const next = lines[start + 1];
    return CLOSES_EARLY.test(first.body) || (next && opensQuote(next)) ? -1 : start;
  }
  if (!isUnbalanced(first)) return -1;
  for (let end = start + 1; end < lines.length; end++) {
    const line = lines[end]!;
    if (isMarked(line) && line.indent.length < first.indent.length) break;
    if (closesQuote(line) && isUnbalanced(line)) return end;
    if (opensQuote(line)) break;
  }
  return -1;
}

/** An outliner's note: in double quotes, straight under a bulleted line. */
export const readQuotedNotes: Reader = (lines) =>
  reviseTasks(lines, (line, index) => {
    const above = opensQuote(line) ? lines[index - 1] : undefined;
    if (!above || !isTask(above) || above.marker === '' || line.indent.length < above.indent.length)
      return false;
    const note = lines.slice(index, endOfQuotedNote(lines, index) + 1);
    note.forEach((part, at) =>
      makeNote(part, part.body.slice(at === 0 ? 1 : 0, at === note.length - 1 ? -1 : undefined)),
    );
    return note.length > 0;
  });

/** Horizontal rules, and a fence that closes nothing. */
export const readRules: Reader = (lines) => reviseTasks(lines, (line) => RULE.test(line.body) && skip(line));

/** "key:: value", and Org's line of dates. */
export const readProperties: Reader = (lines) =>
  reviseTasks(
    lines,
    (line) => !isMarked(line) && (PROPERTY.test(line.body) || PLANNING.test(line.body)) && makeNote(line),
  );
