import { isBlank } from '@/tree';
import { LINE_END, LONGEST_LINE, MAX_LINES, newLine, type Line, type OutlineProblem } from './line';

const INVISIBLE = String.raw`\u200b-\u200f\u2060\ufeff`;
const GAP = String.raw`[\s${INVISIBLE}]*`;
const BEFORE_GAP = String.raw`(?=\s|$)`;

/** What follows the sign in "> 5 guests", which is a comparison and no quote. */
export const AMOUNT = String.raw` [$€£]?\d+(?:\.\d+)?(?![\d.)])`;
const MAIL_QUOTE = String.raw`>(?: ?>){0,20}(?!${AMOUNT})(?: |${BEFORE_GAP})`;

// Word's Symbol and Wingdings bullets arrive as private-use characters.
export const GLYPH = String.raw`[•◦▪▫●○■□‣⁃∙·・◆◇❖►▸▶➢➤➔\uf020-\uf0ff]`;

const BULLET = [
  String.raw`${GLYPH}[\ufe0e\ufe0f]?`,
  String.raw`(?:[-*+–—−→]|--|[-=]>)${BEFORE_GAP}`,
  // With no gap, "-Milk" is an item, but "-5", "-v" and "*stressed*" are not.
  String.raw`(?:-|\*(?![^*]*\*))(?=\p{L}{2}|\[)`,
  // What Word's bullets become without their fonts.
  String.raw`[o§Ø](?=\t|\s\s+\S)`,
].join('|');

const COUNTER = String.raw`(?:\d{1,4}|[a-zA-Z]|[ivx]{2,7}|[IVX]{2,7})`;
// Apple's apps put a bare number between two tabs.
const LABEL = String.raw`(?:(?<=\t)\d{1,3}(?=\t)|${COUNTER}(?:\.\)?|\))|\(${COUNTER}\))${BEFORE_GAP}`;

const START = new RegExp(
  `^([${INVISIBLE}]*)(?:${MAIL_QUOTE})?(\\s*)${GAP}(?:(${BULLET}|${LABEL})${GAP})?`,
  'u',
);

// "[x](…)" is a Markdown link.
const BOX = /^(?:\[(?: ?([xX✓✔]) ?|\s{0,2})\](?!\()|[☐⬜◻❏❑][\ufe0e\ufe0f]?)\s*/;

/** Gives a line its one marker, and reads what follows that for its one box. */
export function setMarker(line: Line, marker: string, rest: string): true {
  const box = BOX.exec(rest);
  line.marker = marker;
  line.box = box && (box[1] ? 'ticked' : 'empty');
  line.escapes = box !== null && rest[0] === '[';
  line.text = box ? rest.slice(box[0].length) : rest;
  line.role = line.text === '' || (box && isBlank(line.text)) ? 'skipped' : 'task';
  return true;
}

function plainLine(source: string, number: number): Line {
  const { 0: start, 1: unseen = '', 2: indent = '', 3: marker = '' } = START.exec(source)!;
  const line = newLine(number, source, source.slice(unseen.length).trim());
  line.indent = indent;
  setMarker(line, marker, source.slice(start.length).trimEnd());
  return line;
}

/** The non-blank lines of a text, each without its indent, one marker and one box. */
export function plainLines(text: string): Line[] | OutlineProblem {
  const sources = text.split(LINE_END);
  const lines: Line[] = [];
  let count = 0;
  for (let index = 0; index < sources.length; index++) {
    const source = sources[index]!;
    if (source === '' || isBlank(source) || ++count > MAX_LINES) continue;
    if (source.length > LONGEST_LINE) return { problem: 'lineTooLong', line: index + 1 };
    lines.push(plainLine(source, index + 1));
  }
  return count > MAX_LINES ? { problem: 'tooManyLines', count } : lines;
}
