import {
  isListItem,
  isMarked,
  isTask,
  makeNote,
  reviseTasks,
  skip,
  touches,
  type Line,
  type Reader,
} from '../line';

/** An editor breaks no line that is shorter than this with its next word. */
const NARROWEST_WRAP = 66;
/** Anything shorter reads as well as a task. */
const SHORTEST_SENTENCE = 40;
const SHORTEST_UNFINISHED_SENTENCE = 100;

const SENTENCE_END = /[.!?。…:][)"”*_]*$/;
/** A table's row, a picture or badge, or a link's definition. */
const FIGURE = /^(?:\|.*\|$|\[?!\[|\[[^\]]+\]: \S)/;
const ONLY_TAGS = /^(?:<\/?(?:details|div|p|br|hr|center)\b[^<>]*>\s*)+$/i;

const isBare = (line: Line | undefined): line is Line =>
  line !== undefined && isTask(line) && !isMarked(line);

/** An editor broke `above` because the first word of `line` did not fit. */
const runsOn = (above: Line, line: Line): boolean =>
  touches(above, line) &&
  line.indent.length >= above.indent.length &&
  above.source.trimEnd().length + line.body.split(' ', 1)[0]!.length >= NARROWEST_WRAP;

/** The lines that carry on the one at `start`. */
function linesRunningOn(lines: readonly Line[], start: number): Line[] {
  let end = start + 1;
  while (isBare(lines[end]) && runsOn(lines[end - 1]!, lines[end]!)) end++;
  return lines.slice(start + 1, end);
}

/** A list item that an editor broke across lines is one title. */
export const readWraps: Reader = (lines) =>
  reviseTasks(lines, (item, index) => {
    if (!isBare(lines[index + 1]) || !isListItem(item)) return false;
    const wraps = linesRunningOn(lines, index);
    const [first] = wraps;
    if (!first || (first.indent === item.indent && !/^\p{Ll}/u.test(first.body))) return false;
    for (const wrap of wraps) {
      wrap.role = 'wrap';
      item.text += ` ${wrap.body}`;
    }
    return true;
  });

/** Markdown's tables and pictures are notes. HTML that only lays the page out is skipped. */
export const readFigures: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    if (isMarked(line)) return false;
    return FIGURE.test(line.text) ? makeNote(line) : ONLY_TAGS.test(line.body) && skip(line);
  });

/** In Markdown, a paragraph under a heading or a list item is a note. */
export const readProse: Reader = (lines) => {
  let owner: Line | undefined;
  let readUpTo = -1;
  return reviseTasks(lines, (line, index) => {
    if (isMarked(line)) owner = line;
    if (!owner || owner === line || index <= readUpTo) return false;
    const paragraph = [line, ...linesRunningOn(lines, index)];
    readUpTo = index + paragraph.length - 1;
    const inItem = isListItem(owner) && line.indent.length > owner.indent.length;
    const length = paragraph.reduce((sum, { body }) => sum + body.length, 0);
    const isSentence =
      SENTENCE_END.test(lines[readUpTo]!.body.slice(-6)) && (inItem || length >= SHORTEST_SENTENCE);
    if (line.aside !== '' || (!isSentence && length < SHORTEST_UNFINISHED_SENTENCE)) return false;
    return paragraph.every((part) => makeNote(part));
  });
};
