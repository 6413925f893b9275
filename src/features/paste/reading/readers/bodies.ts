import { isMarked, isTask, makeNote, reviseTasks, type Line, type Reader } from '../line';
import { isProject, STARS } from './headings';

const ORG_LOG = /^- (?:State "|Note taken on \[|Rescheduled from |CLOSING NOTE \[)/;

const headsTasks = (line: Line, next: Line | undefined): boolean =>
  isProject(line) || (next !== undefined && isMarked(next) && next.indent.length > line.indent.length);

/** Where every task has a bullet, a line with none that is indented under one is about that task. */
export const readBodies: Reader = (lines, dialect) => {
  let above: Line | undefined;
  return reviseTasks(lines, (line, index) => {
    const isUnder = above !== undefined && isMarked(above) && line.indent.length > above.indent.length;
    if (isUnder && !isMarked(line) && !(dialect === 'taskPaper' && headsTasks(line, lines[index + 1])))
      return makeNote(line);
    above = line;
    return false;
  });
};

function readOrgBody(body: readonly Line[]): boolean {
  const margin = body[0]!.indent.length;
  const hasProse = body.some((line) => !isMarked(line) && line.indent.length <= margin);
  let item: Line | undefined;
  return reviseTasks(body, (line) => {
    // What hangs under a checkbox may be the rest of its title, which later readers decide.
    if (item?.box && !isMarked(line) && line.indent.length > item.indent.length) return false;
    item = line;
    const isNote = hasProse ? line.box === null : ORG_LOG.test(line.body);
    return isNote && makeNote(line, line.indent.slice(margin) + line.body);
  });
}

/** What stands under an Org headline is its notes, but for checkboxes and a body that is only a list. */
export const readOrgBodies: Reader = (lines) => {
  const bodies: Line[][] = [];
  for (const line of lines) {
    if (!isTask(line)) continue;
    if (STARS.test(line.body)) bodies.push([]);
    else bodies.at(-1)?.push(line);
  }
  return bodies.filter((body) => body.length > 0 && readOrgBody(body)).length > 0;
};
