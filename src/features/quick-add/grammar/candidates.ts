import type { Rule } from './rule';
import { CALENDAR_DATES } from './rules/calendarDates';
import { NUMERIC_DATES } from './rules/numericDates';
import { RELATIVE_DATES } from './rules/relativeDates';
import { REPEATS } from './rules/repeats';
import { TIMES } from './rules/times';
import { overlap, type Span } from './span';
import { anyOf, WORD_END, WORD_START } from './vocabulary';

/** Words in the shape of a phrase, before their neighbours are considered. */
export interface Candidate extends Span {
  /** The rules that match all of the words. "9.30" has the shape of both a date and a time. */
  fits: { rule: Rule; found: RegExpExecArray }[];
  /** The user removed its chip. */
  isKept: boolean;
}

const RULES_BY_START = new Map<string, { rule: Rule; regex: RegExp }[]>();
for (const rule of [...RELATIVE_DATES, ...CALENDAR_DATES, ...NUMERIC_DATES, ...TIMES, ...REPEATS]) {
  const regex = new RegExp(`(?:${rule.pattern.replace(/ /g, '\\s+')})${WORD_END}`, 'y');
  for (const start of rule.starts) {
    RULES_BY_START.set(start, [...(RULES_BY_START.get(start) ?? []), { rule, regex }]);
  }
}

// Most start words, "the" above all, begin no phrase, and one joint test says so sooner than each rule.
const ANY_RULE_BY_START = new Map(
  Array.from(RULES_BY_START, ([start, rules]) => [
    start,
    new RegExp(rules.map(({ regex }) => regex.source).join('|'), 'y'),
  ]),
);

// One pass finds the few places where a rule could match, so most keystrokes try none.
const START_WORDS = Array.from(RULES_BY_START.keys()).filter((start) => !start.startsWith('#'));
const FIRST_LETTERS = START_WORDS.map((word) => word[0]).join('');
const NUMBER_START = String.raw`\d+([/:-](?=\d)|\.(?=\s?\d)|)`;
const ANY_START = new RegExp(
  String.raw`\b(?=[\d${FIRST_LETTERS}])${WORD_START}(?:${NUMBER_START}|${anyOf(START_WORDS)}\b)`,
  'g',
);

function anyRuleFits(text: string, word: string, start: number): boolean {
  const regex = ANY_RULE_BY_START.get(word);
  if (!regex) return false;
  regex.lastIndex = start;
  return regex.test(text);
}

function longestAt(text: string, word: string, start: number): Candidate {
  const candidate: Candidate = { start, end: start + 1, fits: [], isKept: false };
  for (const { rule, regex } of RULES_BY_START.get(word) ?? []) {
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
  ANY_START.lastIndex = 0;
  for (let hit = ANY_START.exec(lowerText); hit; hit = ANY_START.exec(lowerText)) {
    const word = hit[1] === undefined ? hit[0] : `#${hit[1]}`;
    if (!anyRuleFits(lowerText, word, hit.index)) continue;
    let candidate = longestAt(lowerText, word, hit.index);
    const keptSpan = kept.find((span) => overlap(span, candidate));
    if (keptSpan) {
      // What is typed after kept words is read without them: "Black Friday" and then "27 Nov".
      if (keptSpan.end < candidate.end)
        candidate = longestAt(lowerText.slice(0, keptSpan.end), word, hit.index);
      candidate.isKept = true;
    }
    candidates.push(candidate);
    ANY_START.lastIndex = candidate.end;
  }
  return candidates;
}
