import type { Dialect, Reader } from './line';
import { readOpmlNotes, readOpmlTicks } from './opml';
import { readCallouts, readCodeBlocks, readComments, readFrontMatter, readOrgBlocks } from './readers/blocks';
import { readBodies, readOrgBodies } from './readers/bodies';
import { readDueMarks, readPlanning } from './readers/dates';
import { readDoneTags, readStrikes, readTickSigns, readTodoTxtTicks } from './readers/doneMarks';
import { readDottedNumbers } from './readers/dottedNumbers';
import {
  readExportEscapes,
  readHtml,
  readHtmlInNotes,
  readInnerHeadings,
  readLinks,
  readOrgLinks,
  readPairs,
} from './readers/formatting';
import { readBoldLines, readHashes, readProjects, readStars, readUnderlines } from './readers/headings';
import { readKeywords } from './readers/keywords';
import { readDrawnBranches, readMarkerLevels } from './readers/markerLevels';
import { readProperties, readQuotedNotes, readQuotes, readRules } from './readers/notes';
import { readFigures, readProse } from './readers/prose';
import { readTables } from './readers/tables';
import { readWraps } from './readers/wraps';

/** In the order that the preview shows them. */
export const CHIPS = ['levels', 'done', 'notes', 'formatting', 'dates', 'nest'] as const;
export type ChipName = (typeof CHIPS)[number];

interface Convention {
  chip: ChipName;
  read: Reader;
  only?: readonly Dialect[];
  /** A text with none of these is not worth going through. */
  signs?: readonly string[];
}

/** What whole lines are. Blocks come first, since nothing inside one is read. */
const OF_LINES: readonly Convention[] = [
  { chip: 'notes', read: readFrontMatter },
  { chip: 'notes', read: readOrgBlocks, only: ['org', 'logseq'] },
  { chip: 'notes', read: readCodeBlocks, signs: ['```', '~~~'] },
  { chip: 'notes', read: readComments, only: ['markdown'], signs: ['<!--'] },
  { chip: 'notes', read: readCallouts, signs: ['<aside>'] },
  { chip: 'notes', read: readQuotedNotes, signs: ['"', '“'] },
  { chip: 'notes', read: readQuotes, signs: ['>'] },
  { chip: 'levels', read: readStars, only: ['org', 'stars'] },
  { chip: 'levels', read: readHashes, only: ['plain', 'markdown', 'logseq', 'todoTxt'], signs: ['#'] },
  { chip: 'levels', read: readUnderlines, only: ['plain', 'markdown'], signs: ['===', '---'] },
  { chip: 'notes', read: readRules },
  { chip: 'notes', read: readProperties, signs: ['::', ': <', ': ['] },
  { chip: 'levels', read: readDottedNumbers, only: ['plain', 'markdown'], signs: ['.1'] },
  { chip: 'levels', read: readDrawnBranches, signs: ['├', '└'] },
  { chip: 'levels', read: readBoldLines, only: ['markdown'], signs: ['**'] },
  { chip: 'levels', read: readProjects, only: ['taskPaper'] },
  { chip: 'done', read: readTickSigns },
  { chip: 'formatting', read: readTables, only: ['markdown'], signs: ['|'] },
  { chip: 'notes', read: readFigures, only: ['markdown'], signs: ['|', '![', ']: ', '<'] },
  { chip: 'notes', read: readOrgBodies, only: ['org'] },
  { chip: 'notes', read: readWraps, only: ['markdown', 'org'] },
  { chip: 'notes', read: readBodies, only: ['org', 'logseq', 'taskPaper'] },
  { chip: 'notes', read: readProse, only: ['markdown', 'logseq'] },
  { chip: 'levels', read: readMarkerLevels, only: ['plain', 'markdown'] },
];

/** What is inside a title. */
const OF_TITLES: readonly Convention[] = [
  { chip: 'formatting', read: readInnerHeadings, signs: ['# '] },
  { chip: 'done', read: readKeywords },
  { chip: 'done', read: readTodoTxtTicks, signs: ['x '] },
  { chip: 'done', read: readDoneTags, signs: ['@done', '@cancel', '✅'] },
  { chip: 'dates', read: readPlanning, signs: ['DEADLINE:', 'SCHEDULED:'] },
  { chip: 'dates', read: readDueMarks },
  { chip: 'done', read: readStrikes, signs: ['~~'] },
  { chip: 'formatting', read: readOrgLinks, only: ['org'], signs: [']['] },
  { chip: 'formatting', read: readLinks, signs: [']('] },
  { chip: 'formatting', read: readPairs, signs: ['**', '~~'] },
  { chip: 'formatting', read: readExportEscapes, only: ['markdown'], signs: ['\\'] },
];

export const TEXT_CONVENTIONS = [...OF_LINES, ...OF_TITLES];

export const OPML_CONVENTIONS: readonly Convention[] = [
  { chip: 'notes', read: readOpmlNotes },
  { chip: 'formatting', read: readHtml, signs: ['&'] },
  { chip: 'formatting', read: readHtmlInNotes, signs: ['&'] },
  ...OF_TITLES,
  { chip: 'done', read: readOpmlTicks },
];
