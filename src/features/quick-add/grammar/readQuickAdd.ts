import { wallClockOf } from '@/calendar';
import { fits, LIMITS } from '@/tree';
import type { DateStyle } from './dateStyle';
import { findPhrases, type Phrase } from './phrases';
import { scheduleOf, type Schedule } from './schedule';
import type { Span } from './span';
import { titleWithout } from './title';

export interface Match extends Span {
  kind: 'date' | 'time' | 'repeat';
}

export interface Reading extends Schedule {
  /** Empty when the text holds nothing but phrases. */
  title: string;
  /** In order. A date that only follows from a time or a repeat has none. */
  matches: Match[];
}

interface Options {
  now: Date;
  dateStyle: DateStyle;
  /** Words whose chip the user removed. They stay in the title. */
  kept?: readonly Span[];
}

/** No phrases are long enough to bring a longer text within a title's limit. */
const LONGEST_READ = 2 * LIMITS.title;

/**
 * The last phrase of each kind wins. Removing its chip does not promote an earlier one from the
 * middle of the title, but one typed at the very start is still read.
 */
function winners(phrases: readonly Phrase[]): Phrase[] {
  const byKind: Partial<Record<Match['kind'], Phrase>> = {};
  for (const phrase of phrases) {
    const { kind } = phrase.meaning;
    if (!phrase.isKept || !byKind[kind]?.opens) byKind[kind] = phrase;
  }
  return phrases.filter((phrase) => !phrase.isKept && byKind[phrase.meaning.kind] === phrase);
}

/** Takes a due date, a time and a repeat out of typed text. The phrases are listed in `rules/`. */
export function readQuickAdd(text: string, { now, dateStyle, kept = [] }: Options): Reading {
  const found = fits(text, LONGEST_READ) ? findPhrases(text, kept, now, dateStyle) : [];
  if (found.length === 0)
    return { title: text.trim(), dueDate: null, dueTime: null, repeat: null, matches: [] };

  const phrases = winners(found);
  const { dueDate, dueTime, repeat } = scheduleOf(phrases, wallClockOf(now));
  const matches = phrases.map(({ start, end, meaning }) => ({ kind: meaning.kind, start, end }));
  return { title: titleWithout(text, matches), dueDate, dueTime, repeat, matches };
}
