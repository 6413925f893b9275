import { isMarked, isTask, makeNote, skip, type Line, type Reader } from '../line';
import { PROPERTY } from './notes';

/** Without one of these, "Monday: gym" between two rules is a task. */
const YAML_KEY =
  /^(?:title|name|tags?|alias(?:es)?|date|created|updated|modified|author|description|layout|type|status|categor(?:y|ies)|u?id|cssclass(?:es)?|publish|kanban-plugin)(?:[ _-]\w+)?:/i;
const ORG_SETTING = /^#(?:\+\w+:|\s|$)/;
const FENCE = /^(?:(`{3,})[^`]*|(~{3,})[^~]*)$/;
const ORG_BLOCK = /^(?:#\+begin_(\w+)|:(?!end:)[a-z_]+:$)/i;

function yamlLength(lines: readonly Line[]): number {
  if (lines[0]?.body !== '---') return 0;
  const end = lines.findIndex(({ body }, index) => index > 0 && (body === '---' || body === '...'));
  const isYaml = ({ body, indent, box }: Line) => box === null && (indent !== '' || /^[-#]|:/.test(body));
  const inside = lines.slice(1, Math.max(end, 0));
  return inside.every(isYaml) && inside.some(({ body }) => YAML_KEY.test(body)) ? end + 1 : 0;
}

/** What describes the page and not its tasks: YAML, Org's settings, Logseq's page properties. */
export const readFrontMatter: Reader = (lines, dialect) => {
  const setting = dialect === 'org' ? ORG_SETTING : dialect === 'logseq' ? PROPERTY : null;
  let length = yamlLength(lines);
  if (dialect === 'org' && lines[0]?.body === ':PROPERTIES:') {
    length = lines.findIndex(({ body }) => body[0] !== ':');
  }
  while (setting?.test(lines[length]?.body ?? '')) length++;
  for (let index = 0; index < length; index++) skip(lines[index]!);
  return length > 0;
};

interface BlockKind {
  /** What would close the block that this line opens, if it opens one. */
  closerOf: (line: Line) => string | undefined;
  closes: (line: Line, closer: string) => boolean;
  /** A line that no such block goes past. */
  breaks?: (line: Line) => boolean;
  take: (block: Line[]) => void;
}

/** Giving up after a few blocks that never close keeps the time linear. */
const MOST_UNCLOSED = 8;

/** A block that never closes is no block, and its lines are read as usual. */
function readBlocks(lines: readonly Line[], { closerOf, closes, breaks, take }: BlockKind): boolean {
  let found = false;
  for (let start = 0, unclosed = 0; start < lines.length && unclosed < MOST_UNCLOSED; start++) {
    const closer = isTask(lines[start]!) ? closerOf(lines[start]!) : undefined;
    if (closer === undefined) continue;
    let end = start + 1;
    while (end < lines.length && !closes(lines[end]!, closer) && !breaks?.(lines[end]!)) end++;
    if (end === lines.length || breaks?.(lines[end]!)) {
      unclosed++;
      continue;
    }
    take(lines.slice(start, end + 1));
    found = true;
    start = end;
  }
  return found;
}

/** As notes, keeping the indent that its lines have beyond the last one's. */
function noteVerbatim(block: Line[]): void {
  const marginOf = ({ source, body }: Line) => source.indexOf(body);
  const margin = marginOf(block.at(-1)!);
  makeNote(block[0]!, block[0]!.text);
  for (const line of block.slice(1))
    makeNote(line, line.source.slice(Math.min(margin, marginOf(line))).trimEnd());
}

export const readCodeBlocks: Reader = (lines) => {
  const first = lines.find(isTask);
  return readBlocks(lines, {
    closerOf: ({ box, body, text }) => {
      const fence = box === null && body[0] !== '>' ? FENCE.exec(text) : null;
      return fence?.[1] ?? fence?.[2];
    },
    closes: ({ body }, fence) => body.startsWith(fence) && /^[`~]+$/.test(body),
    // With no task above it, the block is the outline, as a chat assistant hands one over.
    take: (block) => (block[0] === first ? [block[0]!, block.at(-1)!].forEach(skip) : noteVerbatim(block)),
  });
};

/** Org's and Logseq's drawers (":LOGBOOK:") and blocks ("#+begin_src"). */
export const readOrgBlocks: Reader = (lines) =>
  readBlocks(lines, {
    closerOf: ({ box, body, text }) => {
      const found = box === null && body[0] !== '>' ? ORG_BLOCK.exec(text) : null;
      return found ? (found[1] ? `#+end_${found[1].toLowerCase()}` : ':end:') : undefined;
    },
    closes: ({ body }, closer) => body.length === closer.length && body.toLowerCase() === closer,
    breaks: ({ source }) => /^\*+ /.test(source),
    take: noteVerbatim,
  });

/** HTML comments, which Markdown does not show. */
export const readComments: Reader = (lines) => {
  const opens = ({ body }: Line) => body.startsWith('<!--');
  const closes = ({ body }: Line) => body.endsWith('-->');
  const short = lines.filter(
    (line) => isTask(line) && opens(line) && line.body.indexOf('-->') === line.body.length - 3,
  );
  short.forEach(skip);
  const long = readBlocks(lines, {
    closerOf: (line) => (opens(line) && !line.body.includes('-->') ? '-->' : undefined),
    closes,
    take: (block) => block.forEach(skip),
  });
  return long || short.length > 0;
};

/** Notion's callouts. A list inside one is still tasks. */
export const readCallouts: Reader = (lines) =>
  readBlocks(lines, {
    closerOf: ({ body }) => (body === '<aside>' ? '</aside>' : undefined),
    closes: ({ body }, closer) => body === closer,
    take: (block) => {
      [block.shift()!, block.pop()!].forEach(skip);
      for (const line of block) if (isTask(line) && !isMarked(line)) makeNote(line);
    },
  });
