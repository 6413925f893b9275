import { isListItem, isMarked, isTask, reviseTasks, skip, touches, type Line, type Reader } from '../line';
import { setMarker } from '../markers';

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

/** Markdown's other heading: a line over "=====" or "-----". */
export const readUnderlines: Reader = (lines) =>
  reviseTasks(lines, (line, index) => {
    const [above, under, next] = [lines[index - 1], lines[index + 1], lines[index + 2]];
    if (isMarked(line) || !under || !touches(line, under) || !/^(?:={3,}|-{3,})$/.test(under.body))
      return false;
    // Between two runs of plain lines it is a divider, unless it was cut to fit.
    const fitted = under.body.length > 3 && under.body.length === line.body.length;
    const standsAlone = !above || !touches(above, line) || !isTask(above) || isMarked(above);
    const double = under.body[0] === '=';
    if (!fitted && !(standsAlone && (double || (next && (isMarked(next) || !touches(under, next))))))
      return false;
    return skip(under) && makeHeading(line, double ? '=' : '--', line.text);
  });

/** Chat assistants head a list with a line in bold. It ranks below every real heading. */
export const readBoldLines: Reader = (lines) =>
  reviseTasks(lines, (line, index) => {
    const next = isMarked(line) ? undefined : lines[index + 1];
    const headsList = next !== undefined && isListItem(next) && next.indent === line.indent;
    return headsList && BOLD_LINE.test(line.text) && makeHeading(line, '#######', line.text);
  });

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
