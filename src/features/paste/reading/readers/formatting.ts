import { isBlank } from '@/tree';
import { cut, isListItem, reviseTasks, type Line, type Reader } from '../line';
import { HASHES } from './headings';

/** Matched first and put back, so that nothing inside is read. */
const CODE = '`[^`]*`';

const LINK = new RegExp(
  String.raw`${CODE}|!?\[(?<!\\\[)((?:[^[\]]|\[[^[\]]*\])*)\]\(((?:[^()\s]|\([^()\s]*\))+(?: "[^"]*")?)\)`,
  'g',
);

// After a letter or a slash, the signs are a power or a file pattern: "2**8", "src/**".
const pairOf = (sign: string) =>
  new RegExp(
    String.raw`${CODE}|[${sign}]{2}(?<![a-zA-Z\d/\\]..)(?!\s)((?:[^${sign}]|[${sign}](?![${sign}]))+)[${sign}]{2}(?<!\s..)`,
    'g',
  );
const BOLD = pairOf('*');
const STRUCK = pairOf('~');

const EXPORT_ESCAPE = /\\(?:(?<=\d.)(?=[.)](?:\s|$))|(?<!\S.)(?=[-+=&#<>~])|(?=!(?:\s|$)))/g;
const ORG_LINK = /\[\[([^[\]]+)\]\[([^[\]]+)\]\]/g;
const ANCHOR = /<a\s[^<>]*>/gi;
const TAG = /<\/?(?:a|b|i|u|s|em|strong|del|code|span|mark|time)(?:\s[^<>]*)?>/gi;
const ENTITIES = { '&amp;': '&', '&lt;': '<', '&gt;': '>', '&quot;': '"', '&#39;': "'", '&nbsp;': ' ' };
const ENTITY = new RegExp(Object.keys(ENTITIES).join('|'), 'g');

/** A reader that rewrites titles, unless nothing would be left of one. */
const rewriting =
  (rewrite: (line: Line) => string): Reader =>
  (lines) =>
    reviseTasks(lines, (line) => {
      const text = rewrite(line);
      if (text === line.text || isBlank(text)) return false;
      line.text = text.trim();
      return true;
    });

/** Returns what the title shows for a link. */
function keepAddress(line: Line, label: string, address: string): string {
  if (isBlank(label) || label === address) return address;
  line.aside += `\n${address}`;
  return label;
}

export const readLinks = rewriting((line) =>
  line.text.includes('](')
    ? line.text.replace(LINK, (whole, label: string, address?: string) =>
        // "items[0](x)" has no address.
        address && /[./:#]/.test(address) ? keepAddress(line, label, address) : whole,
      )
    : line.text,
);

export const readOrgLinks = rewriting((line) =>
  line.text.replace(ORG_LINK, (_, address: string, label: string) => keepAddress(line, label, address)),
);

const unwrap = (text: string, signs: string, pair: RegExp): string =>
  text.includes(signs) ? text.replace(pair, (whole, inner?: string) => inner ?? whole) : text;

export const readPairs = rewriting(({ text }) => unwrap(unwrap(text, '**', BOLD), '~~', STRUCK));

/** The backslashes that Google Docs scatters over its Markdown, where no path or pattern would have one. */
export const readExportEscapes = rewriting(({ text, escapes }) =>
  escapes ? text : text.replace(EXPORT_ESCAPE, ''),
);

const decode = (text: string): string =>
  text.replace(ENTITY, (entity) => ENTITIES[entity as keyof typeof ENTITIES]);

function withoutHtml(line: Line): string {
  const text = decode(line.text.replace(TAG, ''));
  for (const anchor of line.text.match(ANCHOR) ?? []) {
    const address = decode(/href=(["'])(.*?)\1/.exec(anchor)?.[2] ?? '');
    if (!text.includes(address)) keepAddress(line, text, address);
  }
  return text;
}

/** The HTML that outliners put inside an OPML title. */
export const readHtml = rewriting(withoutHtml);

export const readHtmlInNotes: Reader = (lines) => {
  let found = false;
  for (const line of lines) {
    if (line.role !== 'note') continue;
    const text = withoutHtml(line) + line.aside;
    found ||= text !== line.text;
    line.text = text;
  }
  return found;
};

/** Logseq's "- ## Plans", where the signs only set the size of the type. One sign alone may mean "number". */
export const readInnerHeadings: Reader = (lines, dialect) =>
  reviseTasks(lines, (line) => {
    const found =
      line.text[0] === '#' && isListItem(line) && line.box === null ? HASHES.exec(line.text) : null;
    return found !== null && (dialect === 'logseq' || found[1] !== '#') && cut(line, found);
  });
