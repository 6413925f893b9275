import { isMarked, isTask, makeNote, reviseTasks, type Line, type Reader } from '../line';
import { STARS } from './headings';

const ORG_LOG = /^- (?:State "|Note taken on \[|Rescheduled from |CLOSING NOTE \[)/;

/** TaskPaper's "Errands:", which tags may follow. */
export const isProject = (line: Line): boolean =>
  !isMarked(line) && line.body.split(' @', 1)[0]!.endsWith(':');

/** Where every task has a bullet, an indented line with none is about the task above it. */
export const readBodies: Reader = (lines, dialect) =>
  reviseTasks(lines, (line, index) => {
    if (index === 0 || isMarked(line) || line.indent.length <= lines[0]!.indent.length) return false;
    if (dialect !== 'taskPaper') return makeNote(line);
    const next = lines[index + 1];
    const hasTasks = next !== undefined && isMarked(next) && next.indent.length > line.indent.length;
    return !hasTasks && !isProject(line) && makeNote(line);
  });

function readOrgBody(body: readonly Line[]): boolean {
  const margin = body[0]!.indent.length;
  const hasProse = body.some((line) => !isMarked(line) && line.indent.length <= margin);
  return reviseTasks(body, (line) => {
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
