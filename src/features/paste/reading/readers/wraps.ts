import { isBare, isListItem, isTask, touches, type Line, type Reader } from '../line';

/** An editor breaks no line that is shorter than this with its next word. */
const NARROWEST_WRAP = 66;

const SENTENCE_END = /[.!?。…:][)"”*_]*$/;
const LEFT_HANGING = /(?:,|\s(?:an?|the|and|or|of|to|for|with|from|by|at|as|is|are|that|which))$/;

export const endsSentence = ({ body }: Line): boolean => SENTENCE_END.test(body.slice(-6));

/** The first word of `line` would not have fitted on `above`. */
const couldRunOn = (above: Line, line: Line): boolean =>
  touches(above, line) &&
  line.indent.length >= above.indent.length &&
  above.source.trimEnd().length + line.body.split(' ', 1)[0]!.length >= NARROWEST_WRAP;

/** The line at `start`, and the unmarked ones after it for as long as each `joins` the one above. */
export function runFrom(lines: readonly Line[], start: number, joins: typeof touches): Line[] {
  let end = start + 1;
  while (isBare(lines[end]) && joins(lines[end - 1]!, lines[end]!)) end++;
  return lines.slice(start, end);
}

/** A long line is not enough: one of these must break in mid-sentence. */
export const showsWrapping = (run: readonly Line[]): boolean =>
  run.some((line, index) => {
    const next = run[index + 1];
    if (!next || !couldRunOn(line, next) || endsSentence(line)) return false;
    return (
      LEFT_HANGING.test(line.body.slice(-7)) || (/^\p{Ll}/u.test(next.body) && endsSentence(run.at(-1)!))
    );
  });

/** Where an editor broke list items across indented lines, each is one title. */
export const readWraps: Reader = (lines) => {
  const runs: Line[][] = [];
  lines.forEach((item, index) => {
    const next = lines[index + 1];
    if (isBare(next) && isTask(item) && isListItem(item) && next.indent.length > item.indent.length)
      runs.push(runFrom(lines, index, couldRunOn));
  });
  if (!runs.some(showsWrapping)) return false;
  for (const [item, ...wraps] of runs) {
    for (const wrap of wraps) {
      wrap.role = 'wrap';
      item!.text += ` ${wrap.body}`;
    }
  }
  return true;
};
