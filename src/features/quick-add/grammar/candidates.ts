import type { Rule } from './rule';
import { CALENDAR_DATES } from './rules/calendarDates';
import { RELATIVE_DATES } from './rules/relativeDates';
import { REPEATS } from './rules/repeats';
import { TIMES } from './rules/times';
import { overlap, type Span } from './span';
import { WORD_END } from './vocabulary';

/** Words in the shape of a phrase, before their neighbours are considered. */
export interface Candidate extends Span {
  /** The rules that match all of the words. "9.30" has the shape of both a date and a time. */
  fits: { rule: Rule; found: RegExpExecArray }[];
  /** The user removed its chip. */
  isKept: boolean;
}

const compile = (pattern: string, flags: string): RegExp => new RegExp(pattern.replace(/ /g, '\\s+'), flags);

const RULES = [...RELATIVE_DATES, ...CALENDAR_DATES, ...TIMES, ...REPEATS].map((rule) => ({
  rule,
  regex: compile(`(?:${rule.pattern})${WORD_END}`, 'y'),
}));

const WORD_START = String.raw`\b(?<=^|[\s(\[—]|[a-z][,;]|(?:^|\s)@)`;

// One pass finds the few places where trying each rule is worthwhile.
const ANY_RULE = compile(
  `${WORD_START}(?:${RULES.map(({ rule }) => rule.pattern).join('|')})${WORD_END}`,
  'g',
);

function longestAt(text: string, start: number): Candidate {
  const candidate: Candidate = { start, end: start + 1, fits: [], isKept: false };
  for (const { rule, regex } of RULES) {
    regex.lastIndex = start;
    const found = regex.exec(text);
    if (!found || regex.lastIndex < candidate.end) continue;
    if (regex.lastIndex > candidate.end) candidate.fits = [];
    candidate.end = regex.lastIndex;
    candidate.fits.push({ rule, found });
  }
  return candidate;
}

/** In order and never overlapping, so that no part of "April 31st" is read on its own. */
export function findCandidates(lowerText: string, kept: readonly Span[]): Candidate[] {
  const candidates: Candidate[] = [];
  ANY_RULE.lastIndex = 0;
  for (let hit = ANY_RULE.exec(lowerText); hit; hit = ANY_RULE.exec(lowerText)) {
    let candidate = longestAt(lowerText, hit.index);
    const keptSpan = kept.find((span) => overlap(span, candidate));
    if (keptSpan) {
      // What is typed after kept words is read without them: "Black Friday" and then "27 Nov".
      if (keptSpan.end < candidate.end) candidate = longestAt(lowerText.slice(0, keptSpan.end), hit.index);
      candidate.isKept = true;
    }
    candidates.push(candidate);
    ANY_RULE.lastIndex = candidate.end;
  }
  return candidates;
}
