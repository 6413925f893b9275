// Step 1: split the text into words, and classify each one once.

import type { DateStyle } from './dateStyle';

import { misspeltTerm, VOCABULARY, type Term } from './vocabulary';

/** A stretch of the typed text, as `slice` takes it. */
export interface Span {
  start: number;
  end: number;
}

export interface Word extends Span {
  term: Term;
  typed: string;
  lower: string;
  /** Punctuation stands between it and the word before. */
  afterPause: boolean;
}

const PLAIN: Term = { name: '', kind: '', facts: undefined };

const QUOTATION = String.raw`(?<![^\s([])(?:["“„«][^"“”„«»]*["”“»]|['‘][^'‘’]*['’](?![a-z]))`;
const BREAKS = String.raw`\s,;()[\]!?*—…\u2600-\u27bf\ud800-\udfff\ufe0f\u200b-\u200f`;
const SPACED_NUMBER = String.raw`\d{1,4}(?:\. \d\d?\. \d+|(?:,\d{3})+\b)`;
const JOINT = String.raw`(?:\.|(?<=\d):|@(?!\d))`;
const ANY_WORD = `[^${BREAKS}.:][^${BREAKS}.:@]*(?:${JOINT}[^${BREAKS}.:@]+)*`;
const WORD = new RegExp(
  String.raw`(?! )(?:[A-Za-z]+(?= |$)|${QUOTATION}|(?:https?:|www\.)\S+|${SPACED_NUMBER}|${ANY_WORD})`,
  'g',
);
const PICKS_UNIT = new Set(['next', 'this', 'last', 'every']);
const HAS_PIECES = /[\d@~&+/–-]/;
const PAIR_STARTS = new Set(Array.from(VOCABULARY.keys(), (spelling) => spelling.split(' ').at(-2)));
const PIECE = /\d+\/\d+(?:\/\d+)?|\d+(?:st|nd|rd|th|[:.]\d\d)?|[ap]\.m|[a-z']+|./g;
const NUMBER = /^(\d{1,4})(?:(st|nd|rd|th)|(?:([:.])(\d\d))?([ap])?)$/;
const NUMERIC_DATE = /^(\d{4}|\d\d?)([/.-]) ?(\d\d?)(?:\2 ?(\d{4}|\d\d?))?$/;
const YEAR = /^(?:19|20)\d\d$/;

function numberTerm(text: string): Term | undefined {
  const [, digits, ordinal, separator, minutes = '0', half] = NUMBER.exec(text) ?? [];
  if (!digits) return undefined;
  const n = Number(digits);
  if (ordinal) return { name: '', kind: 'ORDINAL', facts: { n } };
  if (YEAR.test(text)) return { name: '', kind: 'YEAR', facts: { n, year: n } };
  if (half && n > 12) return undefined;
  const facts = {
    n: half ? (n % 12) + (half === 'p' ? 12 : 0) : n,
    ...((half || digits.startsWith('0')) && { exact: true }),
    ...(separator && { minute: Number(minutes) }),
  };
  // A FIGURE, such as "9.30" or "9a", is as likely a price or a seat as a time.
  return { name: '', kind: separator === ':' ? 'CLOCK' : separator || half ? 'FIGURE' : 'NUMBER', facts };
}

/** A DATE can be nothing else. A SHORT_DATE may be a fraction, a decimal or a version. */
function numericDateTerm(text: string, style: DateStyle, lead = ''): Term | undefined {
  const [, a, separator, b, c] = NUMERIC_DATE.exec(text) ?? [];
  if (!a) return undefined;
  const yearLeads = a.length === 4 || (style.yearFirst && c?.length === 2);
  const [year, month, date] = yearLeads ? [a, b, c] : style.dayFirst ? [c, b, a] : [c, a, b];
  if (!date || year?.length === 1) return undefined;
  const facts = {
    n: Number(date),
    month: Number(month),
    year: year ? Number(year.padStart(4, '20')) : undefined,
  };
  if (year?.length === 4) return YEAR.test(year) ? { name: '', kind: 'DATE', facts } : undefined;

  const isLed = lead === 'on' || lead === 'due';
  const isLocal = separator === style.separator && facts.month >= 1 && facts.month <= 12;
  const fits = year
    ? /^[2-4]/.test(year) && (isLocal || isLed || separator === '-')
    : isLocal && (separator === '.' ? lead !== 'at' : isLed);
  return separator === '/' || fits ? { name: '', kind: 'SHORT_DATE', facts } : undefined;
}

/** "Mon, wed and fri" becomes one LIST, "mon-fri" one RANGE, and "Mondays and Fridays" one HABIT. */
function joinWeekdays(words: Word[], word: Word): boolean {
  const joiner = /^(?:and|\/|-|to)$/.exec(words.at(-1)?.term.name ?? '')?.[0];
  const head = words.at(joiner ? -2 : -1);
  const [days, added] = [head?.term.facts?.days, word.term.facts?.days];
  if (!head || !days || !added || head.term.kind === 'SMALL' || word.term.kind === 'SMALL') return false;
  // A space alone does not join "sun" to a full name: "every Monday sun loungers".
  if (!joiner && !word.afterPause && word.lower === 'sun' && head.lower.endsWith('day')) return false;
  const isRange = joiner === '-' || joiner === 'to';
  const last = days.at(-1)!;
  const between = Array.from({ length: (added[0]! - last + 7) % 7 }, (_, step) => (last + step + 1) % 7);
  const kind = word.term.kind === 'HABIT' ? 'HABIT' : isRange ? 'RANGE' : 'LIST';
  head.term = { name: '', kind, facts: { days: [...new Set([...days, ...(isRange ? between : added)])] } };
  head.end = word.end;
  if (joiner) words.pop();
  return true;
}

function addWord(words: Word[], text: string, term: Term, start: number, typed: string, lower: string): void {
  const previous = words.length > 0 ? words[words.length - 1]! : null;
  const isNext = !previous || (start === previous.end + 1 && text[previous.end] === ' ');
  const afterPause = !isNext && text.slice(previous.end, start).trim() !== '';
  const word = { term, start, end: start + typed.length, typed, lower, afterPause };
  if (term !== PLAIN && ownsDot(word, text)) word.end++;
  const mayPair = previous && !afterPause && PAIR_STARTS.has(previous.lower);
  const pair = mayPair && VOCABULARY.get(`${previous.lower} ${lower}`);
  if (pair) Object.assign(previous, { term: pair, end: word.end });
  else if (!term.facts?.days || !joinWeekdays(words, word)) words.push(word);
}

/** "3pm", "@4/24" and "mon-fri" are several words, but "2-sided" and "7-Eleven" are one each. */
function addPieces(words: Word[], text: string, from: number, lower: string, style: DateStyle): boolean {
  const pieces = /^[/+][a-z]|-eleven/.test(lower) ? [] : (lower.match(PIECE) ?? []);
  const terms = pieces.map(
    (piece) => VOCABULARY.get(piece) ?? numberTerm(piece) ?? numericDateTerm(piece, style),
  );
  if (terms.length === 0 || terms.includes(undefined)) return false;
  let start = from;
  pieces.forEach((piece, index) => {
    addWord(words, text, terms[index]!, start, text.slice(start, start + piece.length), piece);
    start += piece.length;
  });
  return true;
}

export function classifyWords(typedText: string, style: DateStyle): Word[] {
  const text = typedText.replaceAll('’', "'");
  const words: Word[] = [];
  let end = 0;
  text.match(WORD)?.forEach((typed) => {
    const start = text.indexOf(typed, end);
    end = start + typed.length;
    const lower = typed.toLowerCase();
    const previous = words.length > 0 ? words[words.length - 1]!.term.name : '';
    const expectsUnit = previous !== '' && PICKS_UNIT.has(previous);
    let term = VOCABULARY.get(lower) ?? misspeltTerm(lower, expectsUnit);
    // "Next months rent" is a possessive.
    if (expectsUnit && term?.kind === 'UNIT' && /s'?$/.test(lower)) term = PLAIN;
    if (!term && HAS_PIECES.test(lower)) {
      term = numericDateTerm(lower, style, previous) ?? numberTerm(lower);
      if (!term && addPieces(words, text, start, lower, style)) return;
    }
    addWord(words, text, term ?? PLAIN, start, typed, lower);
  });
  return words;
}

/** The dot of "p.m.", "4.5." or "Sept. 4", as opposed to a full stop. */
function ownsDot({ term, lower, end }: Word, text: string): boolean {
  if (!text.startsWith('.', end)) return false;
  if (lower.includes('.')) return term.kind === 'HALF' || term.kind.endsWith('DATE');
  const isShortened = (term.kind === 'WEEKDAY' || term.kind === 'MONTH') && lower !== term.name;
  return isShortened && /^,? +\S/.test(text.slice(end + 1, end + 5));
}
