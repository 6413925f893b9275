import { dayOf } from '@/calendar';
import { findCandidates, type Candidate } from './candidates';
import { isAfterthought, matchAt, NOTHING_BEFORE, wordsAfter, wordsBefore } from './clause';
import type { DateStyle } from './dateStyle';
import { isLinked, type Surroundings } from './guards';
import { OTHER_TIME } from './neighbours';
import type { Meaning, Setting } from './rule';
import { REPEATS } from './rules/repeats';
import { overlap, type Span } from './span';

/** Words that say when, with their lead. */
export interface Phrase extends Span {
  words: string;
  meaning: Meaning;
  isKept: boolean;
  /** Nothing but other phrases stands before it. */
  opens: boolean;
}

// A sticky lookbehind reads leftwards from a phrase, so it costs the same however long the text is.
// What is "for tomorrow" is due by then, but a table "for Saturday" is booked before it.
const LEAD =
  /(?<=(?:^|[\s([,;—])((?:(?:due|starting|beginning)\s+)?(on|at|by|from|for(?=\s+t(?:o[dmn]|mr)))\s+|(due|starting|beginning):?\s+|@\s*(?=\d)))/y;
const QUOTATION = /["“„«](?<![^\s([].)[^"“”„«»]*["”“»]|['‘](?<![^\s([].)[^'‘’]*['’](?![a-z])/g;
const ONLY_PUNCTUATION = /^[\s,;:([—–-]*$/;
const RANGE_WORD = /^\s+(?:to|or|and|&|until|till|through)\s+$/;
const RANGE_DASH = /^\s+[-–]\s+$/;

/** Keeps every offset. The Turkish İ is the one letter whose lower case is longer. */
function lowerCased(text: string): string {
  const lowerText = text.toLowerCase();
  return lowerText.length === text.length ? lowerText : text.replace(/İ/g, 'I').toLowerCase();
}

function outsideQuotations(lowerText: string, candidates: Candidate[]): Candidate[] {
  let outside = candidates;
  for (let found = matchAt(QUOTATION, lowerText, 0); found; found = QUOTATION.exec(lowerText)) {
    const quoted = { start: found.index, end: QUOTATION.lastIndex };
    outside = outside.filter((candidate) => !overlap(quoted, candidate));
  }
  return outside;
}

/** A candidate with its lead, and where it stands among the others. */
interface Placed extends Span {
  candidate: Candidate;
  lead: string;
  /** Between the previous candidate, or the start of the text, and this one's lead. */
  gap: string;
  adjoins: boolean;
  opens: boolean;
}

function place(lowerText: string, candidates: readonly Candidate[]): Placed[] {
  let previousEnd = 0;
  let opens = true;
  let followsRepeat = false;
  return candidates.map((candidate) => {
    const found = matchAt(LEAD, lowerText, candidate.start);
    let lead = found ? (found[2] ?? found[3] ?? 'at') : '';
    // "Every week from Friday" starts then, but "photos from Friday" are not due then.
    if (lead === 'from' && !followsRepeat) lead = '';
    const start = Math.max(previousEnd, candidate.start - (lead ? (found?.[1]?.length ?? 0) : 0));
    const gap = lowerText.slice(previousEnd, start);
    const adjoins = ONLY_PUNCTUATION.test(gap);
    opens &&= adjoins;
    previousEnd = candidate.end;
    followsRepeat = candidate.fits.some(({ rule }) => REPEATS.includes(rule));
    return { start, end: candidate.end, candidate, lead, gap, adjoins, opens };
  });
}

function meaningOf({ fits }: Candidate, around: Surroundings, setting: Setting): Meaning | null {
  const fit = fits.find(({ rule }) => rule.when(around));
  return fit ? fit.rule.read(fit.found.slice(1), setting) : null;
}

/** "Monday or Tuesday" and "3pm - 5pm" name no single moment. */
function isRange(first: Placed | undefined, second: Placed, aroundSecond: Surroundings): boolean {
  if (!first) return false;
  const areAlike = first.candidate.fits[0]?.rule === second.candidate.fits[0]?.rule;
  return RANGE_WORD.test(second.gap)
    ? areAlike || isLinked(aroundSecond)
    : areAlike && RANGE_DASH.test(second.gap);
}

function surroundingsOf(
  text: string,
  placed: Placed,
  isPhraseNext: boolean,
  { dateStyle }: Setting,
): Surroundings {
  const { candidate, start, end, lead, adjoins, opens } = placed;
  const { before, earlier } = adjoins ? NOTHING_BEFORE : wordsBefore(text, start);
  const after = isPhraseNext ? [] : wordsAfter(text, end);
  const phrase = text.slice(candidate.start, end);
  const lowerAfter = after.map((word) => word.toLowerCase());
  const following = !opens && isAfterthought(lowerAfter, phrase) ? [] : lowerAfter;
  return {
    lead,
    before: before.toLowerCase(),
    earlier: earlier.toLowerCase(),
    next: following[0] ?? '',
    following,
    opens,
    typed: { before, phrase, next: after[0] ?? '', text },
    dateStyle,
  };
}

/** Every phrase of the text, in order. */
export function findPhrases(text: string, kept: readonly Span[], now: Date, dateStyle: DateStyle): Phrase[] {
  const lowerText = lowerCased(text);
  const candidates = findCandidates(lowerText, kept);
  if (candidates.length === 0) return [];

  const setting = { today: dayOf(now), dateStyle };
  const placed = place(lowerText, outsideQuotations(lowerText, candidates));
  const phrases: Phrase[] = [];

  // From the right, because a phrase speaks for the one before it: "sat 3pm", but "sat 2nd row".
  let isPhraseNext = false;
  let isRangeEndNext = false;
  for (let current = placed.pop(); current; current = placed.pop()) {
    const { candidate, start, end, adjoins, opens } = current;
    const around = surroundingsOf(text, current, isPhraseNext, setting);
    const endsRange = isRange(placed.at(-1), current, around);
    const meaning = endsRange || isRangeEndNext ? null : meaningOf(candidate, around, setting);
    if (meaning)
      phrases.push({ start, end, words: around.typed.phrase, meaning, isKept: candidate.isKept, opens });
    // In "move it to Friday at 3" the time is Friday's, so it stays with it.
    else if (isPhraseNext && OTHER_TIME.has(around.before) && phrases.at(-1)?.meaning.kind === 'time')
      phrases.pop();
    isPhraseNext = meaning !== null && adjoins;
    isRangeEndNext = endsRange;
  }
  return phrases.reverse();
}
