import { NO_SCHEDULE, wallClockOf, type Schedule, type WallClock } from '@/calendar';
import { fits, LIMITS } from '@/tree';
import type { DateStyle } from './dateStyle';
import { decide, type Verdict } from './decide';
import { chipsFor, EVENING, MORNING, together, type ChipKind, type Meaning } from './meaning';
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
  kinds: ChipKind[];
  understood: Understood | null;
  verdict: Verdict;
  isAccepted: boolean;
  matches: Match[];
  /** The words that leave the title. */
  cut: Span[];
}

const NO_MATCHES: readonly Match[] = [];

/** No phrases are long enough to bring a longer text within a title's limit. */
const LONGEST_READ = 2 * LIMITS.title;

/** "Dinner at 7" is not in the morning, nor "breakfast at 6" in the evening. */
function withImpliedPart(meaning: Meaning, words: Word[], head: Part): Meaning {
  const { clock, part } = meaning;
  if (!clock || part || clock.exact || clock.hour < 4 || clock.hour > 9) return meaning;
  const event = `${words[0]!.lower} ${words[head.leadStart - 1]?.lower}`;
  if (/\b(?:dinner|supper|drinks|pub|party|evening|night)\b/.test(event))
    return { ...meaning, part: EVENING };
  return /\b(?:breakfast|morning|wake)\b/.test(event) ? { ...meaning, part: MORNING } : meaning;
}

const tellsDay = ({ meaning, kinds }: Phrase) =>
  meaning.unread || kinds.includes('date') || kinds.includes('repeat');
const isApplied = ({ verdict, isAccepted }: Phrase) => verdict === 'applied' || isAccepted;

const touches = (spans: readonly Span[], words: Word[], { first, end }: Part) =>
  spans.some((span) => span.start < words[end - 1]!.end && words[first]!.start < span.end);

function readPhrases(words: Word[], parts: Part[], clock: WallClock, { kept, accepted }: Options): Phrase[] {
  const phrases: Phrase[] = [];
  groupPhrases(words, parts, clock.day).forEach((group, index, groups) => {
    const live = kept?.length ? group.filter((part) => !touches(kept, words, part)) : group;
    const wasTapped = !!accepted?.length && group.some((part) => touches(accepted, words, part));
    // "For tomorrow" gives way to any other date.
    if (
      live.length === 0 ||
      (group[0]!.lead === 'for' && !wasTapped && phrases.filter(isApplied).some(tellsDay))
    )
      return;
    const meaning = withImpliedPart(together(live), words, group[0]!);
    const kinds = chipsFor(meaning);
    const understood = readSchedule(meaning, clock);
    const verdict = understood ? decide(words, groups, index, understood.doubtful) : 'left';
    const matches = live.map((part) => {
      const own = live.length > 1 ? chipsFor(part.meaning) : kinds;
      return {
        start: words[part.leadStart]!.start,
        end: words[part.end - 1]!.end,
        kinds: own[0] ? own : kinds,
      };
    });
    const isAccepted = !!understood && wasTapped;
    const cut = verdict === 'applied' || verdict === 'offered' ? matches : [];
    phrases.push({ meaning, kinds, understood, verdict, isAccepted, matches, cut });
  });
  return phrases;
}

/** The last date, the last time and the last repeat, as one phrase. Each is taken whole or not at all. */
function merge(phrases: Phrase[], clock: WallClock): Phrase | undefined {
  if (phrases.length < 2) return phrases.at(0);
  return phrases.reduceRight((later, phrase) => {
    if (phrase.kinds.some((kind) => later.kinds.includes(kind))) return later;
    const meaning = together([phrase, later]);
    return {
      meaning,
      kinds: chipsFor(meaning),
      understood: readSchedule(meaning, clock),
      verdict: later.verdict,
      isAccepted: phrase.isAccepted || later.isAccepted,
      matches: [...phrase.matches, ...later.matches],
      cut: [...phrase.cut, ...later.cut],
    };
  });
}

/** A time gets no default day while the text names a day that was not taken. */
const lacksDay = (taken: Phrase, all: Phrase[]) => !tellsDay(taken) && all.some(tellsDay);

/** Takes a due date, a time and a repeat out of typed text. The steps are in docs/quick-add.md. */
export function readQuickAdd(text: string, options: Options): Reading {
  const plain = { title: text.trim(), schedule: NO_SCHEDULE, matches: NO_MATCHES, offer: null };
  const words = fits(text, LONGEST_READ) ? classifyWords(text, options.dateStyle) : [];
  if (words.length === 0) return plain;
  const clock = wallClockOf(options.now);
  const parts = findParts(words, clock.day, options.now);
  if (parts.length === 0) return plain;
  const all = readPhrases(words, parts, clock, options);

  const applied = merge(all.filter(isApplied), clock);
  if (applied?.understood) {
    const { understood, isAccepted, matches, cut } = applied;
    if (isAccepted || !(understood.doubtful || lacksDay(applied, all)))
      return { title: titleWithout(text, cut), schedule: understood.schedule, matches, offer: null };
  }

  const offerable = all.filter((one) => one.understood && (one.verdict !== 'left' || applied?.understood));
  const offered = merge(offerable, clock);
  if (!offered?.understood || lacksDay(offered, all)) return plain;
  return { ...plain, offer: { schedule: offered.understood.schedule, spans: offered.matches } };
}

/** `kept` once a chip is removed. An earlier phrase does not step into the chip's place. */
export function keptWithout(kind: ChipKind, text: string, options: Options): Span[] {
  let { matches } = readQuickAdd(text, options);
  // A date that was never typed goes only when all the words that imply it do.
  const isImplied = !matches.some(({ kinds }) => kinds.includes(kind));
  const kept = [...(options.kept ?? [])];
  for (;;) {
    const spans = matches.filter(({ kinds }) => isImplied || kinds.includes(kind));
    if (spans.length === 0) return kept;
    for (const { start, end } of spans) kept.push({ start, end });
    ({ matches } = readQuickAdd(text, { ...options, kept }));
  }
}
