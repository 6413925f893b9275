import { isBlank, oneLine } from '@/tree';
import { parseXml, XmlElement, XmlError } from '@rgrove/parse-xml';
import {
  LONGEST_LINE,
  makeNote,
  MAX_LINES,
  newLine,
  PLAIN_RANK,
  reviseTasks,
  skip,
  type Line,
  type OutlineProblem,
  type Reader,
} from './line';
import { setMarker } from './markers';

// The XML parser slices off the rest of the text for each value, and recurses on depth.
const LONGEST_OPML = 1_000_000;

export const isOpml = (text: string): boolean =>
  /^\s*<(?:\?xml|!|opml)/i.test(text) && /<opml(?:[\s>]|$)/i.test(text);

/** An entry's title and the lines of its note. With no title, the note's first line stands in. */
function linesOfEntry({ attributes }: XmlElement, number: number, rank: number): Line[] {
  const { text, title, _note, note, _complete, complete, checked, _status, url, htmlUrl, xmlUrl } =
    attributes;
  const heading = oneLine(text || title || '');
  const notes = (_note ?? note)?.trim();
  const rest = notes ? notes.split(/\r\n?|\n/) : [];
  const first = isBlank(heading) ? oneLine(rest.shift() ?? '') : heading;

  const line = newLine(number, first, first);
  setMarker(line, '', first);
  line.rank = rank;
  if ((_complete ?? complete ?? checked) === 'true' || _status === 'checked') line.attribute = 'complete';
  for (const address of [url, htmlUrl, xmlUrl]) if (address) line.aside += `\n${address}`;
  const lines = [line];
  for (const source of rest) {
    const below = newLine(number, source, source.trim());
    below.rank = rank + 1;
    below.attribute = 'note';
    if (isBlank(source)) skip(below);
    lines.push(below);
  }
  return lines;
}

function linesOf(root: XmlElement): Line[] {
  const lines: Line[] = [];
  const waiting = [{ element: root, rank: PLAIN_RANK }];
  let entries = 0;
  for (let next = waiting.pop(); next; next = waiting.pop()) {
    let { element, rank } = next;
    if (element.name === 'outline') {
      const own = linesOfEntry(element, ++entries, rank);
      for (const line of own) lines.push(line);
      if (own[0]!.role === 'task') rank++;
    }
    for (let index = element.children.length - 1; index >= 0; index--) {
      const child = element.children[index];
      if (child instanceof XmlElement) waiting.push({ element: child, rank });
    }
  }
  return lines;
}

/** The entries of an OPML document as lines. Entities that it declares are neither expanded nor fetched. */
export function opmlLines(text: string): Line[] | OutlineProblem {
  const count = text.split('<outline').length - 1;
  if (count > MAX_LINES) return { problem: 'tooManyEntries', count };
  if (text.length > LONGEST_OPML) return { problem: 'opmlTooLarge' };
  const padded = text.replace(/\r\n?/g, '\n');
  const xml = padded.trimStart();
  try {
    const lines = linesOf(parseXml(xml, { ignoreUndefinedEntities: true }).root!);
    const tooLong = lines.find(({ source }) => source.length > LONGEST_LINE);
    return tooLong ? { problem: 'entryTooLong', entry: tooLong.number } : lines;
  } catch (error) {
    // Anything else is the stack running out.
    if (!(error instanceof XmlError)) return { problem: 'opmlTooLarge' };
    const blankAbove = padded.slice(0, -xml.length).split('\n').length - 1;
    return {
      problem: 'brokenOpml',
      line: error.line + blankAbove,
      cause: error.message.split(' (line ')[0]!,
    };
  }
}

export const readOpmlNotes: Reader = (lines) =>
  lines.filter((line) => line.attribute === 'note' && makeNote(line, line.source)).length > 0;

export const readOpmlTicks: Reader = (lines) =>
  reviseTasks(lines, (line) => {
    if (line.attribute === 'complete') line.box = 'ticked';
    return line.attribute === 'complete';
  });
