import {
  isHeading,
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
import { endsSentence, runFrom, showsWrapping } from './wraps';

/** Anything shorter reads as well as a task. */
const SHORTEST_SENTENCE = 40;
const SHORTEST_PARAGRAPH = 100;

/** A table's row, a picture or badge, or a link's definition. */
const FIGURE = /^(?:\|.*\|$|\[?!\[[^\]]*\][([\]]|\[[^\]]+\]: <?(?:https?:|[./#]))/;
const ONLY_TAGS = /^(?:<\/?(?:details|div|p|br|hr|center)\b[^<>]*>\s*)+$/i;
const ONLY_LINK = /^\[[^\]]+\]\(\S+\)$/;
const PAGE_FIELD =
  /^(?:\*\*(?:start |end |due |target )?)?(?:created|(?:last )?(?:updated|edited)|date|tags|status|priority|author|owner|version)[ a-z]{0,5}\**:\** \S/i;

const ERRAND =
  /^(?:(?:also|and|then|please|i|we) )?(?:ask|book|bring|buy|call|cancel|check|clean|collect|drop|e-?mail|find|finish|fix|get|go|order|pack|pay|phone|pick|post|print|put|remember|remind|renew|return|ring|send|sort|take|tell|text|wash|write|must|need to|have to|can you|don.?t forget) /i;

/** Markdown's tables and pictures are notes. HTML that only lays the page out is skipped. */
export const readFigures: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    if (isMarked(line)) return false;
    return FIGURE.test(line.text) ? makeNote(line) : ONLY_TAGS.test(line.body) && skip(line);
  });

/** Someone jotting tasks down uses one size of heading, leaves no room under it and wraps no lines. */
function isLaidOut(lines: readonly Line[]): boolean {
  const firstRank = lines.find(isHeading)?.rank;
  return lines.some((line, index) => {
    const next = lines[index + 1];
    if (line.role === 'wrap') return true;
    return isHeading(line) && next !== undefined && (line.rank !== firstRank || !touches(line, next));
  });
}

const isLong = ({ body }: Line): boolean => body.length >= SHORTEST_PARAGRAPH;
const isSentence = (line: Line): boolean =>
  isLong(line) || (line.body.length >= SHORTEST_SENTENCE && endsSentence(line));

/** Short sentences, one to a line, are a list. */
const isParagraph = (block: readonly Line[]): boolean =>
  showsWrapping(block) || (block.every(isSentence) && block.some(isLong));

const isPageFields = (block: readonly Line[]): boolean =>
  block.every(({ body }) => body.includes(':')) && block.some(({ body }) => PAGE_FIELD.test(body));

/** The sentence under an item's bold title, or one that a blank line sets off inside the item. */
function describesItem(item: Line, block: readonly Line[]): boolean {
  const first = block[0]!;
  if (touches(item, first) && !item.text.startsWith('**')) return false;
  return isParagraph(block) || (block.length === 1 && (endsSentence(first) || ONLY_LINK.test(first.body)));
}

/** A paragraph, the fields under a heading, or one sentence that a blank line sets off. */
function describesSection(block: readonly Line[], above: Line, below: Line | undefined): boolean {
  const first = block[0]!;
  // Straight after an item, it is another that lacks its bullet.
  if (ERRAND.test(first.body) || (isListItem(above) && touches(above, first))) return false;
  if (isParagraph(block) || (isHeading(above) && isPageFields(block))) return true;
  const setOff = !touches(above, first) || (below !== undefined && !touches(first, below));
  return block.length === 1 && setOff && isSentence(first);
}

/** A Markdown page's paragraphs are notes. In doubt a line stays a task, where it can be seen. */
export const readProse: Reader = (lines) => {
  const laidOut = isLaidOut(lines);
  let owner: Line | undefined;
  let found = false;

  for (let index = 0; index < lines.length; index++) {
    const line = lines[index]!;
    if (!isTask(line)) continue;
    if (isMarked(line)) owner = line;
    else if (owner) {
      const block = runFrom(lines, index, touches);
      const isNote =
        isListItem(owner) && line.indent.length > owner.indent.length
          ? describesItem(owner, block)
          : laidOut && describesSection(block, lines[index - 1]!, lines[index + block.length]);
      if (isNote) found = block.every((part) => makeNote(part));
      index += block.length - 1;
    }
  }
  return found;
};
