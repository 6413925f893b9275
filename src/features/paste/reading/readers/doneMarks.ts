import { isHeading, reviseTasks, takeMark, type Line, type Reader } from '../line';
import { DAY } from './dates';

/** The day it was finished, then perhaps the day it was made. */
export const TODO_TXT_DONE = new RegExp(`^x(?: ${DAY}){1,2} `);

const SIGN = /^(?:\[(?:completed?|done|[-/])\](?!\()|\(done\)|[☑☒✅✓✔][\ufe0e\ufe0f]?)/i;
const SAYS_FINISHED = /\b(?:done|completed|finished|shipped)\b/i;
const DONE_TAG = /(?:^|\s)@(?:done|cancell?ed)(?:\([^()]*\)| \(\d[^()]*\)|(?! [a-z]))(?=\s|$)/;
const FINISHED_ON = new RegExp(String.raw`✅\ufe0f?\s?${DAY}(?=\s|$)`);
const STRUCK = /^~~((?:[^~]|~(?!~))+)~~$/;

/** A tick, or a box that only some apps have. In Org, "[-]" is partly done and not cancelled. */
export const readTickSigns: Reader = (lines, dialect) =>
  reviseTasks(lines, (line) => {
    const found = line.box === null ? SIGN.exec(line.text) : null;
    // "## ✅ Packing list" is decoration, and would tick the whole list.
    if (found?.[0][0] === '✅' && isHeading(line) && !SAYS_FINISHED.test(line.text)) return false;
    const open = found?.[0] === '[/]' || (found?.[0] === '[-]' && dialect === 'org');
    return takeMark(line, found, open ? 'empty' : 'ticked');
  });

/** A bare "x" counts only in a text that is plainly todo.txt, and never in "x 2 batteries". */
export const readTodoTxtTicks: Reader = (lines, dialect) =>
  reviseTasks(lines, (line) => {
    if (line.box !== null || line.text[0] !== 'x') return false;
    return takeMark(
      line,
      TODO_TXT_DONE.exec(line.text) ?? (dialect === 'todoTxt' ? /^x (?!\d)/.exec(line.text) : null),
    );
  });

const tagsOwnSubTask = (line: Line, index: number, lines: readonly Line[]): boolean => {
  const next = lines[index + 1];
  return next?.box === 'ticked' && next.indent.length > line.indent.length && DONE_TAG.test(line.body);
};

/** TaskPaper's "@done", and the day that Obsidian adds to a ticked task. */
export const readDoneTags: Reader = (lines) => {
  const found = reviseTasks(lines, (line) =>
    takeMark(line, DONE_TAG.exec(line.text) ?? (line.box === 'ticked' ? FINISHED_ON.exec(line.text) : null)),
  );
  // Whoever tags the sub-tasks of a done task has left the untagged ones open.
  if (found && lines.some(tagsOwnSubTask))
    for (const line of lines) if (line.marker === '-') line.box ??= 'empty';
  return found;
};

/** A title that is struck through from end to end. */
export const readStrikes: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    const title = STRUCK.exec(line.text)?.[1]?.trim();
    if (!title) return false;
    line.text = title;
    line.box = 'ticked';
    return true;
  });
