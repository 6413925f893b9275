import { NO_SCHEDULE, wallClockOf, type Schedule, type WallClock } from '@/calendar';
import { fits, LIMITS } from '@/tree';
import type { DateStyle } from './dateStyle';
import { decide, markClauses, type Verdict } from './decide';
import { chipsFor, together, type ChipKind, type Meaning } from './meaning';
import { findParts, type Part } from './parts';
import { groupPhrases } from './phrases';
import { readSchedule, type Understood } from './schedule';

import { titleWithout } from './title';
import { classifyWords, type Span, type Word } from './words';

/** Words that chips stand for. */
export interface Match extends Span {
  kinds: readonly ChipKind[];
}

export interface Reading {
  /** Empty when the text holds nothing but phrases. */
  title: string;
  schedule: Schedule;
  /** In order. A date that only follows from a time or a repeat has none. */
  matches: readonly Match[];
  /** What the schedule would be with these spans `accepted`. Only when nothing is applied. */
  offer: { schedule: Schedule; spans: readonly Span[] } | null;
}

export interface Options {
  now: Date;
  dateStyle: DateStyle;
  /** Words whose chip the user removed. They stay in the title. */
  kept?: readonly Span[];
  /** Words whose offer the user took. */
  accepted?: readonly Span[];
}

interface Phrase {
  meaning: Meaning;
  kinds: readonly ChipKind[];
  understood: Understood | null;
  verdict: Verdict;
  isAccepted: boolean;
  /** "For tomorrow" gives way to any other date. */
  yields: boolean;
  matches: Match[];
}

/** No phrases are long enough to bring a longer text within a title's limit. */
const LONGEST_READ = 2 * LIMITS.title;

/** "Dinner at 7" is not in the morning, nor "breakfast at 6" in the evening. */
function withImpliedPart(meaning: Meaning, words: readonly Word[], head: Part): Meaning {
  const { clock, part } = meaning;
  if (!clock || part || clock.exact || clock.hour < 4 || clock.hour > 9) return meaning;
  const event = `${words[0]!.lower} ${words[head.leadStart - 1]?.lower}`;
  if (/\b(?:dinner|supper|drinks|pub|party|evening|night)\b/.test(event))
    return { ...meaning, part: 'evening' };
  return /\b(?:breakfast|morning|wake)\b/.test(event) ? { ...meaning, part: 'morning' } : meaning;
}

function readPhrases(
  words: readonly Word[],
  parts: readonly Part[],
  clock: WallClock,
  { kept = [], accepted = [] }: Options,
): Phrase[] {
  const inClause = markClauses(words);
  const isIn = (spans: readonly Span[], { first, end }: Part) =>
    spans.some((span) => span.start < words[end - 1]!.end && words[first]!.start < span.end);

  const phrases: Phrase[] = [];
  groupPhrases(words, parts, clock.day).forEach((group, index, groups) => {
    const live = kept.length > 0 ? group.filter((part) => !isIn(kept, part)) : group;
    const head = group[0]!;
    if (live.length === 0) return;
    const meaning = withImpliedPart(together(live), words, head);
    const kinds = chipsFor(meaning);
    const understood = readSchedule(meaning, clock);
    phrases.push({
      meaning,
      kinds,
      understood,
      verdict: understood
        ? decide(words, group, groups[index + 1]?.[0], understood, inClause[head.leadStart]!)
        : 'left',
      isAccepted: understood !== null && accepted.length > 0 && group.some((part) => isIn(accepted, part)),
      yields: head.lead === 'for',
      matches: live.map((part) => {
        const own = chipsFor(part.meaning);
        return {
          start: words[part.leadStart]!.start,
          end: words[part.end - 1]!.end,
          kinds: own[0] ? own : kinds,
        };
      }),
    });
  });
  return phrases;
}

/** The last date, the last time and the last repeat, in order. A phrase is taken whole or not at all. */
function lastOfEachKind(phrases: readonly Phrase[]): Phrase[] {
  if (phrases.length < 2) return [...phrases];
  const taken = new Map<ChipKind, Phrase>();
  for (const phrase of [...phrases].reverse().sort((a, b) => Number(a.yields) - Number(b.yields))) {
    const { kinds } = phrase;
    if (!kinds.some((kind) => taken.has(kind))) for (const kind of kinds) taken.set(kind, phrase);
  }
  const winners = [...taken.values()];
  return phrases.filter((phrase) => winners.includes(phrase));
}

const readTogether = (phrases: readonly Phrase[], clock: WallClock): Understood | null =>
  phrases.length > 1 ? readSchedule(together(phrases), clock) : (phrases[0]?.understood ?? null);

const matchesOf = (phrases: readonly Phrase[]): Match[] =>
  phrases.length === 1 ? phrases[0]!.matches : phrases.flatMap(({ matches }) => matches);

const tellsDay = ({ meaning, kinds }: Phrase): boolean =>
  meaning.unread || kinds.some((kind) => kind !== 'time');

/** Takes a due date, a time and a repeat out of typed text. The steps are in docs/quick-add.md. */
export function readQuickAdd(text: string, options: Options): Reading {
  const plain = { title: text.trim(), schedule: NO_SCHEDULE, matches: [], offer: null };
  const words = fits(text, LONGEST_READ) ? classifyWords(text, options.dateStyle) : [];
  const parts = findParts(words, options.now);
  if (parts.length === 0) return plain;
  const clock = wallClockOf(options.now);
  const phrases = readPhrases(words, parts, clock, options);

  const applied = lastOfEachKind(
    phrases.filter(({ verdict, isAccepted }) => verdict === 'applied' || isAccepted),
  );
  const understood = readTogether(applied, clock);
  // A time gets no default day while the text names a day that was not applied.
  const isSure = !understood?.doubtful && (applied.some(tellsDay) || !phrases.some(tellsDay));
  if (understood && (isSure || applied.some(({ isAccepted }) => isAccepted))) {
    const cut = applied.filter(({ verdict }) => verdict === 'applied' || verdict === 'offered');
    return {
      title: titleWithout(text, matchesOf(cut)),
      schedule: understood.schedule,
      matches: matchesOf(applied),
      offer: null,
    };
  }

  const offered = lastOfEachKind(
    phrases.filter((one) => one.understood && (one.verdict !== 'left' || understood)),
  );
  const schedule =
    (offered.some(tellsDay) || !phrases.some(tellsDay)) && readTogether(offered, clock)?.schedule;
  return schedule ? { ...plain, offer: { schedule, spans: matchesOf(offered) } } : plain;
}

/** `kept` once a chip is removed. An earlier phrase does not step into the chip's place. */
export function keptWithout(kind: ChipKind, text: string, options: Options): Span[] {
  let { matches } = readQuickAdd(text, options);
  // A date that was never typed goes when the words that imply it do.
  const source = ([kind, 'repeat', 'time'] as const).find((one) =>
    matches.some(({ kinds }) => kinds.includes(one)),
  );
  const kept = [...(options.kept ?? [])];
  for (;;) {
    const spans = matches.filter(({ kinds }) => source && kinds.includes(source));
    if (spans.length === 0) return kept;
    for (const { start, end } of spans) kept.push({ start, end });
    ({ matches } = readQuickAdd(text, { ...options, kept }));
  }
}
