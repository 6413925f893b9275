import { cut, isTask, reviseTasks, type Line, type Reader } from '../line';

const DAY = String.raw`\d{4}-\d\d-\d\d`;

/** The day it was finished, then perhaps the day it was made. */
export const TODO_TXT_DONE = new RegExp(`^x(?: ${DAY}){1,2} `);

const SIGN = /^(?:\[(?:COMPLETE|[-/])\](?!\()|[☑☒✅✓✔][\ufe0e\ufe0f]?)/;
const DONE_TAG = /(?:^|\s)@(?:done|cancell?ed)(?:\([^()]*\)| \(\d[^()]*\))?(?=\s|$)/;
const FINISHED_ON = new RegExp(String.raw`✅\ufe0f?\s?${DAY}(?=\s|$)`);
const STRUCK = /^~~((?:[^~]|~(?!~))+)~~$/;

const FIRST_WORD = /^([A-Z][A-Z_-]+):?\s/;
const FINISHED = ['DONE', 'CANCELLED', 'CANCELED'];
const UNFINISHED = ['TODO', 'DOING', 'LATER', 'IN-PROGRESS'];
/** Ordinary words too, so they count only beside the others. */
const PERHAPS_UNFINISHED = ['NOW', 'NEXT', 'WAIT', 'WAITING', 'STARTED', 'HOLD', 'SOMEDAY'];

function mark(line: Line, found: RegExpExecArray | null, box: Line['box'] = 'ticked'): boolean {
  if (!found || !cut(line, found)) return false;
  line.box = box;
  return true;
}

/** A tick, or a box that only some apps have. In Org, "[-]" is partly done and not cancelled. */
export const readTickSigns: Reader = (lines, dialect) =>
  reviseTasks(lines, (line) => {
    const found = line.box === null ? SIGN.exec(line.text) : null;
    const open = found?.[0] === '[/]' || (found?.[0] === '[-]' && dialect === 'org');
    return mark(line, found, open ? 'empty' : 'ticked');
  });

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

/** "DONE DEAL" and "TODO LIST" are only capitals. */
function showsKeywords(line: Line): boolean {
  const word = isTask(line) && line.box === null ? FIRST_WORD.exec(line.text)?.[1] : undefined;
  if (!word || !(FINISHED.includes(word) || UNFINISHED.includes(word))) return false;
  const rest = line.text.slice(word.length);
  return rest !== rest.toUpperCase() || !/[A-Z]{2}/.test(rest);
}

/** Org's and Logseq's "TODO" and "DONE", which stand where a box would. */
export const readKeywords: Reader = (lines, dialect) => {
  if (dialect !== 'org' && dialect !== 'logseq' && !lines.some(showsKeywords)) return false;
  const keywords = keywordsOf(lines);
  return reviseTasks(lines, (line) => {
    const found = line.box === null ? FIRST_WORD.exec(line.text) : null;
    const box = found && keywords.get(found[1]!);
    return Boolean(box) && mark(line, found, box);
  });
};

/** A bare "x" counts only in a text that is plainly todo.txt. */
export const readTodoTxtTicks: Reader = (lines, dialect) =>
  reviseTasks(lines, (line) => {
    if (line.box !== null || line.text[0] !== 'x') return false;
    return mark(
      line,
      TODO_TXT_DONE.exec(line.text) ?? (dialect === 'todoTxt' ? /^x /.exec(line.text) : null),
    );
  });

/** TaskPaper's "@done", and the day that Obsidian adds to a ticked task. */
export const readDoneTags: Reader = (lines) =>
  reviseTasks(lines, (line) =>
    mark(line, DONE_TAG.exec(line.text) ?? (line.box === 'ticked' ? FINISHED_ON.exec(line.text) : null)),
  );

/** A title that is struck through from end to end. */
export const readStrikes: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    const title = STRUCK.exec(line.text)?.[1]?.trim();
    if (!title) return false;
    line.text = title;
    line.box = 'ticked';
    return true;
  });
