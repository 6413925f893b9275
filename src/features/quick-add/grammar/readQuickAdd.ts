import { NO_SCHEDULE, wallClockOf, type Schedule, type WallClock } from '@/calendar';
import { fits, LIMITS } from '@/tree';
import type { DateStyle } from './dateStyle';
import { decide, markClauses, type Verdict } from './decide';
import { chipsFor, together, type ChipKind, type Meaning } from './meaning';
import { findParts, type Part } from './parts';
import { groupPhrases } from './phrases';
import { readSchedule, type Understood } from './schedule';
import { overlap, type Span } from './span';
import { titleWithout } from './title';
import { classifyWords, type Word } from './words';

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
  understood: Understood | null;
  verdict: Verdict;
  isAccepted: boolean;
  /** "For tomorrow" gives way to any other date. */
  yields: boolean;
  matches: Match[];
}

/** No phrases are long enough to bring a longer text within a title's limit. */
const LONGEST_READ = 2 * LIMITS.title;
const EVENING_EVENT = /^(?:dinner|supper|drinks|pub|party|evening|night)$/;

/** Nobody has "dinner at 7" in the morning. */
function withEvening(meaning: Meaning, words: readonly Word[], head: Part): Meaning {
  const { clock, part } = meaning;
  if (!clock || part || clock.exact || clock.hour < 7 || clock.hour > 9) return meaning;
  const isEvening = [words[0], words[head.leadStart - 1]].some((word) =>
    EVENING_EVENT.test(word?.lower ?? ''),
  );
  return isEvening ? { ...meaning, part: 'evening' } : meaning;
}

function readPhrases(
  text: string,
  clock: WallClock,
  { now, dateStyle, kept = [], accepted = [] }: Options,
): Phrase[] {
  const words = classifyWords(text, dateStyle);
  const parts = findParts(words, clock.day, now);
  if (parts.length === 0) return [];
  const inClause = markClauses(words);
  const spanOf = ({ leadStart, end }: Part) => ({ start: words[leadStart]!.start, end: words[end - 1]!.end });
  const isIn = (spans: readonly Span[], part: Part) =>
    spans.some((span) => overlap(span, spanOf({ ...part, leadStart: part.first })));

  return groupPhrases(words, parts, clock.day).flatMap((phrase, index, phrases) => {
    const live = phrase.filter((part) => !isIn(kept, part));
    const head = phrase[0]!;
    if (live.length === 0) return [];
    const meaning = withEvening(together(live), words, head);
    const understood = readSchedule(meaning, clock);
    const doubts = { doubtful: understood?.doubtful ?? false, inClause: inClause[head.leadStart]! };
    return {
      meaning,
      understood,
      verdict: understood ? decide(words, phrase, phrases[index + 1]?.[0], doubts) : 'left',
      isAccepted: understood !== null && phrase.some((part) => isIn(accepted, part)),
      yields: head.lead === 'for',
      matches: live.map((part) => ({
        ...spanOf(part),
        kinds: chipsFor(chipsFor(part.meaning).length > 0 ? part.meaning : meaning),
      })),
    };
  });
}

/** The last date, the last time and the last repeat, in order. A phrase is taken whole or not at all. */
function lastOfEachKind(phrases: readonly Phrase[]): Phrase[] {
  if (phrases.length < 2) return [...phrases];
  const taken = new Map<ChipKind, Phrase>();
  for (const phrase of [...phrases].reverse().sort((a, b) => Number(a.yields) - Number(b.yields))) {
    const kinds = chipsFor(phrase.meaning);
    if (!kinds.some((kind) => taken.has(kind))) for (const kind of kinds) taken.set(kind, phrase);
  }
  const winners = [...taken.values()];
  return phrases.filter((phrase) => winners.includes(phrase));
}

const readTogether = (phrases: readonly Phrase[], clock: WallClock): Understood | null =>
  phrases.length > 1 ? readSchedule(together(phrases), clock) : (phrases[0]?.understood ?? null);

const tellsDay = ({ meaning }: Phrase): boolean =>
  meaning.unread || chipsFor(meaning).some((kind) => kind !== 'time');

/** Takes a due date, a time and a repeat out of typed text. The steps are in docs/quick-add.md. */
export function readQuickAdd(text: string, options: Options): Reading {
  const plain = { title: text.trim(), schedule: NO_SCHEDULE, matches: [], offer: null };
  const clock = wallClockOf(options.now);
  const phrases = fits(text, LONGEST_READ) ? readPhrases(text, clock, options) : [];
  if (phrases.length === 0) return plain;

  const applied = lastOfEachKind(
    phrases.filter(({ verdict, isAccepted }) => verdict === 'applied' || isAccepted),
  );
  const understood = readTogether(applied, clock);
  // A time gets no default day while the text names a day that was not applied.
  const isSure = !understood?.doubtful && (applied.some(tellsDay) || !phrases.some(tellsDay));
  if (understood && (isSure || applied.some(({ isAccepted }) => isAccepted))) {
    const cut = applied.filter(({ verdict }) => verdict === 'applied' || verdict === 'offered');
    return {
      title: titleWithout(
        text,
        cut.flatMap(({ matches }) => matches),
      ),
      schedule: understood.schedule,
      matches: applied.flatMap(({ matches }) => matches),
      offer: null,
    };
  }

  const offered = lastOfEachKind(
    phrases.filter((one) => one.understood && (one.verdict !== 'left' || understood)),
  );
  const schedule =
    (offered.some(tellsDay) || !phrases.some(tellsDay)) && readTogether(offered, clock)?.schedule;
  return schedule
    ? { ...plain, offer: { schedule, spans: offered.flatMap(({ matches }) => matches) } }
    : plain;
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
