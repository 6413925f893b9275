import { counterOf, isLabel } from '../labels';
import { isListItem, isTask, PLAIN_RANK, reviseTasks, skip, type Line, type Reader } from '../line';
import { setMarker } from '../markers';

const TYPESET_GLYPH = /^[•●·∙o◦○§▪■Ø❖➢\uf020-\uf0ff]$/;

/** Solid, hollow, square: the order in which word processors go inwards. */
const TIERS = ['•●·∙\uf0b7', 'o◦○', '§▪■\uf0a7'];

/** What all the markers of one level share. An "i" is a letter after "h", and otherwise a numeral. */
function styleOf(marker: string, lastLetter: string): string {
  if (!isLabel(marker)) return TIERS.find((tier) => tier.includes(marker[0]!)) ?? marker;
  const counter = counterOf(marker);
  if (/\d/.test(counter)) return marker.replace(counter, '1');
  const nextLetter = counter.length === 1 && counter.charCodeAt(0) === lastLetter.charCodeAt(0) + 1;
  const first = /^[ivx]+$/i.test(counter) && !nextLetter ? 'i' : 'a';
  return marker.replace(counter, counter === counter.toLowerCase() ? first : first.toUpperCase());
}

// People mix "-", "1." and emoji freely when they type. A word processor puts a tab after its own.
const isTypeset = ({ marker, body }: Line): boolean =>
  body[marker.length] === '\t' || TYPESET_GLYPH.test(marker);

// Phone keyboards have "•".
const showsWordProcessor = ({ body }: Line): boolean => !body.startsWith('• ');

/** A word processor's list, which loses its indent on the clipboard but keeps one kind of marker a level. */
export const readMarkerLevels: Reader = (lines) => {
  const typeset = lines.filter((line) => isTask(line) && isListItem(line) && isTypeset(line));
  const margin = typeset[0]?.indent;
  // Apple's apps put every bullet between two tabs, whatever its level, and indent no other line.
  const isApple = typeset.every(
    ({ indent, body, marker }) => indent === '\t' && body[marker.length] === '\t',
  );
  if (margin === undefined || (!isApple && lines.some((line) => isTask(line) && line.indent !== margin)))
    return false;
  // Dotted numbers have their levels already.
  const numbersAreLevels = typeset.some(showsWordProcessor) && !lines.some(({ rank }) => rank > PLAIN_RANK);
  const isLevel = (line: Line) => (/^\d/.test(line.marker) ? numbersAreLevels : isTypeset(line));
  const open: string[] = [];
  let lastLetter = '';

  return reviseTasks(lines, (line) => {
    if (!isListItem(line) || line.indent !== margin || !isLevel(line)) {
      if (open.length > 0) open.length = 0;
      return false;
    }
    const style = styleOf(line.marker, lastLetter);
    if (/a/i.test(style)) lastLetter = counterOf(line.marker);
    const tier = TIERS.indexOf(style);
    const seen = open.findIndex((outer) => outer === style || (tier >= 0 && TIERS.indexOf(outer) > tier));
    while (seen >= 0 && open.length > seen) open.pop();
    line.rank += open.length;
    return open.push(style) > 1;
  });
};

/** A tree drawn with "├──" and "└──", where the drawing is the indent. */
export const readDrawnBranches: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    if (/^[│\s]+$/.test(line.body)) return skip(line);
    const drawing = /^[│\s]*[├└]─*\s*/.exec(line.source)?.[0];
    if (!drawing) return false;
    line.indent = drawing;
    return setMarker(line, '', line.source.slice(drawing.length).trimEnd());
  });
