import { isListItem, isTask, reviseTasks, skip, type Line, type Reader } from '../line';
import { setMarker } from '../markers';

const NAMES_TASKS = /\b(?:task|to-?do|item|job|chore|action|activity|step|what|status|done)s?\b/i;

const isRow = (line: Line): boolean => isTask(line) && line.body[0] === '|';
const cellsOf = ({ body }: Line): string[] =>
  body
    .slice(1)
    .split(/(?<!\\)\|/)
    .map((cell) => cell.trim());

/**
 * A row's first worded cell is a task, and the rest its notes. Beside a list, that takes a column
 * whose name says so.
 */
export const readTables: Reader = (lines) => {
  const hasList = lines.some((line) => isTask(line) && isListItem(line));
  let names: string[] | null = null;
  return reviseTasks(lines, (line, index) => {
    const under = lines[index + 1];
    if (isRow(line) && under && /^\|[\s|:-]+$/.test(under.body) && under.body.includes('-')) {
      names = hasList && !NAMES_TASKS.test(line.body) ? null : cellsOf(line);
      return names !== null && skip(line) && skip(under);
    }
    if (!isRow(line)) names = null;
    const cells = names ? cellsOf(line) : [];
    const title = cells.findIndex((cell) => /\p{L}/u.test(cell) && !/^\[?x\]?$/i.test(cell));
    if (title < 0) return false;
    cells.forEach((cell, column) => {
      const name = names?.[column];
      if (cell !== '' && column !== title) line.aside += name ? `\n${name}: ${cell}` : `\n${cell}`;
    });
    return setMarker(line, '|', cells[title]!);
  });
};
