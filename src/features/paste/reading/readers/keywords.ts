import { isTask, reviseTasks, takeMark, type Line, type Reader } from '../line';

const FIRST_WORD = /^([A-Z][A-Z_-]+):?\s/;
const SET_PHRASE = /^(?:done deal|todo list)s?\b/i;

const FINISHED = ['DONE', 'CANCELLED', 'CANCELED'];
const UNFINISHED = ['TODO', 'DOING', 'LATER', 'IN-PROGRESS'];
/** Ordinary words too, so they count only after a bullet and beside the others. */
const PERHAPS_UNFINISHED = ['NOW', 'NEXT', 'WAIT', 'WAITING', 'STARTED', 'HOLD', 'SOMEDAY'];

/** The word in capitals that opens a title. */
export function firstWord(title: string): RegExpExecArray | null {
  const found = FIRST_WORD.exec(title);
  return found && SET_PHRASE.test(title) ? null : found;
}

/** The usual keywords, and those that Org declares as "#+TODO: OPEN | SHUT". With no bar, the last is done. */
function keywordsOf(lines: readonly Line[]): Map<string, Line['box']> {
  const keywords = new Map<string, Line['box']>();
  const add = (words: string[], box: Line['box']) => words.forEach((word) => keywords.set(word, box));
  add([...UNFINISHED, ...PERHAPS_UNFINISHED], 'empty');
  add(FINISHED, 'ticked');
  for (const { body } of lines) {
    if (body[0] !== '#' || !/^#\+(?:SEQ_|TYP_)?TODO:/i.test(body)) continue;
    const words = body
      .split(/\s+/)
      .slice(1)
      .map((word) => word.split('(')[0]!);
    add(words.splice(words.indexOf('|')), 'ticked');
    add(words, 'empty');
  }
  return keywords;
}

/** A line all in capitals shows nothing, and nor does "CANCELLED flight refund" on its own. */
function showsKeywords(lines: readonly Line[]): boolean {
  let count = 0;
  return lines.some((line) => {
    const word = isTask(line) && line.box === null ? firstWord(line.text)?.[1] : undefined;
    if (!word || !(FINISHED.includes(word) || UNFINISHED.includes(word))) return false;
    const rest = line.text.slice(word.length);
    if (rest === rest.toUpperCase() && /[A-Z]{2}/.test(rest)) return false;
    const standsApart = rest[0] === ':' || (line.marker !== '' && !/^ \p{Ll}/u.test(rest));
    return word === 'DONE' || word === 'TODO' || standsApart || ++count > 1;
  });
}

/** Org's and Logseq's "TODO" and "DONE", which stand where a box would. */
export const readKeywords: Reader = (lines, dialect) => {
  if (dialect !== 'org' && dialect !== 'logseq' && !showsKeywords(lines)) return false;
  const keywords = keywordsOf(lines);
  return reviseTasks(lines, (line) => {
    const found = line.box === null ? firstWord(line.text) : null;
    const box = found && keywords.get(found[1]!);
    if (!box || (line.marker === '' && PERHAPS_UNFINISHED.includes(found[1]!))) return false;
    return takeMark(line, found, box);
  });
};
