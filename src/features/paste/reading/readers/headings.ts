import {
  isBare,
  isHeading,
  isListItem,
  isMarked,
  isTask,
  reviseTasks,
  skip,
  touches,
  type Line,
  type Reader,
} from '../line';
import { setMarker } from '../markers';
import { endsSentence } from './wraps';

// "# of chairs" is a number.
export const HASHES = /^(?!# of )(#{1,6})\s+/;
export const STARS = /^(\*+)\s+/;
const BOLD_LINE = /^[^\p{L}*]{0,8}\*\*[^*]+\*\*:?$/u;

function makeHeading(line: Line, marker: string, rest: string): true {
  line.rank = marker.length;
  return setMarker(line, marker, rest);
}

/** Markdown's "## Venue". */
export const readHashes: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    const found = isMarked(line) ? null : HASHES.exec(line.text);
    return (
      found !== null && makeHeading(line, found[1]!, line.text.slice(found[0].length).replace(/ #+$/, ''))
    );
  });

/** Markdown's other heading: a line over "=====" or "-----". Between two runs of plain lines, that is a divider. */
export const readUnderlines: Reader = (lines) => {
  const inUse = new Set<string>();
  return reviseTasks(lines, (line, index) => {
    const [above, under, next] = [lines[index - 1], lines[index + 1], lines[index + 2]];
    if (isMarked(line) || !under || !touches(line, under) || !/^(?:={3,}|-{3,})$/.test(under.body))
      return false;
    const standsAlone = !above || !touches(above, line) || !isTask(above) || isMarked(above);
    const double = under.body[0] === '=';
    const fitted = under.body.length > 3 && under.body.length === line.body.length;
    const opensSection = next !== undefined && (isMarked(next) || !touches(under, next));
    const marker = double ? '=' : '--';
    if (!(standsAlone || inUse.has(marker)) || !(double || fitted || opensSection)) return false;
    inUse.add(marker);
    return skip(under) && makeHeading(line, marker, line.text);
  });
};

const standsOverList = (line: Line, next: Line | undefined): boolean =>
  isBare(line) && next !== undefined && isTask(next) && isListItem(next) && next.indent === line.indent;

/** Chat assistants head lists with lines in bold, which rank below every real heading. One alone may be stress. */
export const readBoldLines: Reader = (lines) => {
  const isBold = (line: Line) => isBare(line) && BOLD_LINE.test(line.text);
  const heads = new Set(
    lines.filter((line, index) => standsOverList(line, lines[index + 1]) && isBold(line)),
  );
  if (heads.size < (lines.some(isHeading) ? 1 : 2)) return false;
  // Once they have begun, one with no list is of their rank too.
  let begun = false;
  return reviseTasks(lines, (line) => {
    if (!heads.has(line) && !(begun && isBold(line) && !endsSentence(line))) return false;
    begun = true;
    return makeHeading(line, '#######', line.text);
  });
};

/** TaskPaper's "Errands:", which tags may follow. */
export const isProject = (line: Line): boolean =>
  !isMarked(line) && line.body.split(' @', 1)[0]!.endsWith(':');

/** A project holds the tasks below it, indented or not. */
export const readProjects: Reader = (lines) => {
  if (!lines.some((line, index) => standsOverList(line, lines[index + 1]) && isProject(line))) return false;
  for (const line of lines) if (isProject(line)) line.rank--;
  return true;
};

/** Org's "** Sow". Further in than the first of them, a star is a bullet. */
export const readStars: Reader = (lines) => {
  let margin = Infinity;
  return reviseTasks(lines, (line) => {
    const found = line.indent.length > margin ? null : STARS.exec(line.body);
    if (!found) return false;
    margin = line.indent.length;
    const title = line.body.slice(found[0].length);
    // Org pads a headline to line its tags up.
    return makeHeading(line, found[1]!, title.endsWith(':') ? title.replace(/\s+/g, ' ') : title);
  });
};
