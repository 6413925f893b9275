import { assemble, type Outline } from './assemble';
import { CHIPS, OPML_CONVENTIONS, TEXT_CONVENTIONS, type ChipName } from './conventions';
import { dialectOf } from './dialect';
import { restoreStrayLabels } from './labels';
import type { OutlineProblem } from './line';
import { plainLines } from './markers';
import { isOpml, opmlLines } from './opml';
import { looseLists } from './readers/looseLists';

export type Reading = (Outline | OutlineProblem) & {
  /** The conventions that were read, and Nest lists where it could be. */
  found: ChipName[];
};

/** Every chip starts applied but Nest lists. A tap flips one. */
export const isApplied = (chip: ChipName, flipped: readonly ChipName[]): boolean =>
  flipped.includes(chip) === (chip === 'nest');

/** Reads a text as tasks that `addOutline` accepts, or names what stands in the way. */
export function parseOutline(text: string, flipped: readonly ChipName[] = []): Reading {
  const opml = isOpml(text);
  const lines = opml ? opmlLines(text) : plainLines(text);
  if ('problem' in lines) return { ...lines, found: [] };
  const dialect = opml ? 'opml' : dialectOf(lines, text);
  restoreStrayLabels(lines, dialect);

  const found = new Set<ChipName>();
  for (const { chip, read, only, signs } of opml ? OPML_CONVENTIONS : TEXT_CONVENTIONS) {
    if (!isApplied(chip, flipped) || only?.includes(dialect) === false) continue;
    if (signs?.some((sign) => text.includes(sign)) !== false && read(lines, dialect)) found.add(chip);
  }
  const loose = opml ? [] : looseLists(lines);
  if (loose.length > 0) found.add('nest');
  if (isApplied('nest', flipped)) for (const line of loose) line.rank++;

  const outline = assemble(lines);
  const chips = CHIPS.filter((chip) => found.has(chip));
  if (opml && 'line' in outline) return { problem: 'entryTooLong', entry: outline.line, found: chips };
  return { ...outline, found: chips };
}
