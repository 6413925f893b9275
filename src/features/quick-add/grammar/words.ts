// Step 1: split the text into words, and classify each one once.

import type { DateStyle } from './dateStyle';
import { lookUp, PLAIN, VOCABULARY, wordSet, type Term } from './vocabulary';

/** A stretch of the typed text, as `slice` takes it. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span, Term {
  typed: string;
  lower: string;
  /** Punctuation stands between it and the word before. */
  afterPause: boolean;
}

const unnamed = (kind: string, facts?: Term['facts']): Term => ({ name: '', kind, facts });
const isYear = (n: number) => n >= 1900 && n < 2100;

const QUOTATION = String.raw`(?<![^\s([])(?:["“„«][^"“”„«»]*["”“»]|['‘][^'‘]*'(?![a-z]))`;
const BREAKS = String.raw`\s,;()[\]!?*—…\u2600-\u27bf\ud800-\udfff\ufe0f\u200b-\u200f.:`;
const JOINT = String.raw`\.|(?<=\d)(?::|,(?=\d{3}\b))|@(?!\d)`;
const ANY_WORD = `[^${BREAKS}][^${BREAKS}@]*(?:(?:${JOINT})[^${BREAKS}@]+)*`;
const WORD = new RegExp(
  String.raw`(?! )(?:\w+(?= |$)|${QUOTATION}|(?:https?:|www\.)\S+|\d{1,4}\. \d\d?\. \d+|${ANY_WORD})`,
  'g',
);
const PAIR_OPENERS = new Set(Array.from(VOCABULARY.keys(), (spelling) => spelling.split(' ').at(-2)));
const MIXED = /[\d@&+/–-]/;
const PIECE = /^[/+][a-z]+|-eleven|\d+\/\d+(?:\/\d+)?|\d+(?:st|nd|rd|th|[:.]\d\d)?|[ap]\.m|[a-z']+|./g;

/** These say nothing without a known word before them. */
const NEEDS_COMPANY = wordSet('NUMBER YEAR MONTH UNIT DURATION PART PARTS HALF EDGE HOLIDAY ZONE PAIRED');

/** A FIGURE, such as "9.30", "0930" or "9a", is as likely a price, a code or a seat as a time. */
function numberTerm(text: string): Term | undefined {
  const match = /^(\d{1,4})(?:(st|nd|rd|th)|(?:([:.])(\d\d))?([ap])?)$/.exec(text);
  if (!match) return undefined;
  const n = Number(match[1]);
  const exact = text[0] === '0';
  if (match[2]) return unnamed('ORDINAL', { n });
  if (!match[3] && !match[5] && !(exact && n > 99))
    return isYear(n) ? unnamed('YEAR', { n, year: n }) : unnamed('NUMBER', { n, exact });
  const facts = { n, exact, minute: Number(match[4] ?? 0), ...(match[5] && { pm: match[5] === 'p' }) };
  return unnamed(match[3] === ':' ? 'CLOCK' : 'FIGURE', facts);
}

/** A DATE can be nothing else. A SHORT_DATE may be a fraction, a decimal or a version. */
function numericDateTerm(text: string, style: DateStyle, lead?: string): Term | undefined {
  const match = /^(\d{4}|\d\d?)([/.-]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d?))?$/.exec(text);
  if (!match) return undefined;
  const [, a, separator, b, c] = match;
  const yearLeads = a!.length === 4 || (style.yearFirst && c?.length === 2);
  const [year = '', month, date] = yearLeads ? [a, b, c] : style.dayFirst ? [c, b, a] : [c, a, b];
  if (!date || year.length === 1) return undefined;
  const facts = { n: Number(date), month: Number(month), year: Number(year && year.padStart(4, '20')) };
  if (year.length === 4) return isYear(facts.year) ? unnamed('DATE', facts) : undefined;

  const isLed = lead === 'on' || lead === 'due';
  const isLocal = separator === style.separator && facts.month >= 1 && facts.month <= 12;
  const fits = year
    ? /^[2-4]/.test(year) && (isLocal || isLed || separator === '-')
    : isLocal && (separator === '.' ? lead !== 'at' : isLed);
  return separator === '/' || fits ? unnamed('SHORT_DATE', facts) : undefined;
}

/** "Mon, wed and fri" becomes one LIST, "mon-fri" one RANGE, and "Mondays and Fridays" one HABIT. */
function joinWeekdays(words: Word[], word: Word, added: readonly number[]): boolean {
  const between = words.at(-1)?.name;
  const isRange = between === '-' || between === 'to';
  const joiner = isRange || between === 'and' || between === '/';
  const head = words.at(joiner ? -2 : -1);
  if (!head?.facts?.days || head.kind === 'OTHER' || word.kind === 'OTHER') return false;
  // "Every Monday sun loungers" names one day.
  if (!joiner && !word.afterPause && word.lower === 'sun' && head.lower.endsWith('day')) return false;
  const days = new Set([...head.facts.days, ...added]);
  if (isRange) for (let day = head.facts.days.at(-1)!; day !== added[0]; day = (day + 1) % 7) days.add(day);
  const kind = word.kind === 'HABIT' ? 'HABIT' : isRange ? 'RANGE' : 'LIST';
  Object.assign(head, { name: '', kind, facts: { days: [...days] }, end: word.end });
  if (joiner) words.pop();
  return true;
}

/** The dot of "p.m.", "4.5." or "Sept. 4", as opposed to a full stop. */
function ownsDot({ name, kind, lower, end }: Word, text: string): boolean {
  if (lower.includes('.')) return kind === 'HALF' || kind.endsWith('DATE');
  return (kind === 'WEEKDAY' || kind === 'MONTH') && lower !== name && /^\.,? +\S/.test(text.slice(end));
}

/** Finds each word's place in the text, and joins those that count as one. */
function locate(text: string, lowerText: string, spellings: string[], terms: Term[]): Word[] {
  const words: Word[] = [];
  for (let index = 0, end = 0, opener = ''; index < terms.length; index++) {
    const { name, kind, facts } = terms[index]!;
    const lower = spellings[index]!;
    const start = lowerText.indexOf(lower, end);
    const isNext = index === 0 || (start === end + 1 && text[end] === ' ');
    const afterPause = !isNext && text.slice(end, start).trim() !== '';
    end = start + lower.length;
    const word = { name, kind, facts, start, end, typed: text.slice(start, end), lower, afterPause };
    if (kind && end < text.length && text[end] === '.' && ownsDot(word, text)) word.end = ++end;
    const pair = opener && !afterPause && VOCABULARY.get(`${opener} ${lower}`);
    if (pair) Object.assign(words.at(-1)!, pair, { end });
    else if (!facts?.days || !joinWeekdays(words, word, facts.days)) words.push(word);
    opener = kind && PAIR_OPENERS.has(lower) ? lower : '';
  }
  return words;
}

/** Reads numbers, in place. "3pm", "@4/24" and "mon-fri" become several words, but not "2-sided". */
function readNumbers(spellings: string[], terms: Term[], style: DateStyle): void {
  for (let index = terms.length - 1; index >= 0; index--) {
    const lower = spellings[index]!;
    if (terms[index] !== PLAIN || !MIXED.test(lower)) continue;
    terms[index] = numericDateTerm(lower, style, terms[index - 1]?.name) ?? numberTerm(lower) ?? PLAIN;
    if (terms[index] !== PLAIN) continue;
    const pieces = lower.match(PIECE)!;
    const known = pieces.map(
      (one) => VOCABULARY.get(one) ?? numberTerm(one) ?? numericDateTerm(one, style) ?? lookUp(one),
    );
    if (known.includes(PLAIN)) continue;
    spellings.splice(index, 1, ...pieces);
    terms.splice(index, 1, ...known);
  }
}

function mayBeDate({ kind }: Term, index: number, terms: Term[]): boolean {
  if (!kind || kind === 'SMALL') return false;
  return !NEEDS_COMPANY.has(kind) || (index > 0 && terms[index - 1] !== PLAIN);
}

/** Empty if no phrase can be made of them, which is where most keystrokes end. */
export function classifyWords(text: string, style: DateStyle): Word[] {
  const isSimple = /^[\w ]*$/.test(text) && !text.includes('  ');
  // In lower case, a dotted I would be two characters long.
  const lowerText = (isSimple ? text : text.replaceAll('’', "'").replaceAll('İ', 'I')).toLowerCase();
  const spellings = isSimple ? lowerText.trim().split(' ') : (lowerText.match(WORD) ?? []);
  const terms = spellings.map(lookUp);
  if (MIXED.test(text)) readNumbers(spellings, terms, style);
  return terms.some(mayBeDate) ? locate(text, lowerText, spellings, terms) : [];
}
