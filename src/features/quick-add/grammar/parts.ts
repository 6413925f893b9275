// Step 2: find the rows of `forms.ts` among the words, and drop those that are ordinary text.

import type { Day } from '@/calendar';
import type { Found } from './forms';
import { follow, ROOT, type Branch } from './formTree';
import { rank, type Lookalike } from './lookalikes';
import type { Meaning } from './meaning';
import { neighboursOf, NUMBERED, type Stretch } from './neighbours';
import { wordSet } from './vocabulary';
import type { Word } from './words';

/** The words of one form: "next Friday", "at 3pm". */
export interface Part extends Stretch {
  meaning: Meaning;
  lookalike?: Lookalike;
}

/** The words before `limit` belong to earlier parts. */
type Scan = { words: Word[]; limit: number; today: Day; now: Date };

/** After these, a date may be some other day than the one the task is due on. */
export const DOUBTFUL_LEADS = wordSet('for before after until dated from between since');
const LEADS = wordSet('on at by due');
const NO_DAYS: readonly number[] = [];
const JOINERS = wordSet('of to and or - /');

/** No part ends inside "3 pm" in "call Jan 3 pm", or inside "May 5" in "at 9 May 5" or "Jo's 21st May 5". */
function splitsPair(words: Word[], first: number, end: number): boolean {
  if (words[end]!.afterPause) return false;
  const { kind } = words[end - 1]!;
  if (kind !== 'MONTH') return kind === 'NUMBER' && words[end]!.kind === 'HALF';
  const before = words[first - 1]?.lower ?? '';
  const isDay = /^\d\d?(?:st|nd|rd|th)?$/.test(words[end]!.lower) && words[end + 1]?.kind !== 'HALF';
  if (words[first]!.kind === 'SMALL') return isDay && end - first === 2;
  return isDay && (NUMBERED.has(before) || /^at$|'s$/.test(before));
}

/** "Next months rent". */
const isPossessive = (words: Word[], index: number) =>
  words[index]!.kind === 'UNIT' &&
  /^(?:next|this|last|every) .*s'?$/.test(`${words[index - 1]?.name} ${words[index]!.lower}`);

/** Takes in the "due on", "by" or "starting" before `first`, but no word before `limit`. */
function leadOf(words: Word[], first: number, limit: number) {
  const name = first > limit ? words[first - 1]!.name : '';
  const outer = first - 1 > limit ? words[first - 2]!.name : '';
  // "Show Jo around tomorrow" and "term starting Monday" keep their words.
  const lead = name === 'around' && /NUMBER|CLOCK|FIGURE|TWELVE/.test(words[first]!.kind) ? 'at' : name;
  const isLead = LEADS.has(lead) || DOUBTFUL_LEADS.has(lead) || (lead === 'starting' && first - 1 === limit);
  if (!isLead || (words[first]!.afterPause && lead !== 'due')) return { lead: '', leadStart: first };
  if (outer === 'starting' && first - 2 === limit) return { lead: outer, leadStart: limit };
  return { lead, leadStart: first - (outer === 'due' ? 2 : 1) };
}

function factsOf({ words, today, now }: Scan, first: number, end: number): Found {
  const before = first > 0 ? words[first - 1]!.lower : '';
  // prettier-ignore
  const found: Found = {
    n: 1, lastN: 0, minute: 0, exact: false, pm: undefined, part: 0, days: NO_DAYS, month: 0, year: 0, ahead: 0,
    freq: 'daily', interval: 1, before, today, now,
  };
  for (let index = end - 1; index >= first; index--) {
    const { facts } = words[index]!;
    Object.assign(found, facts);
    found.lastN ||= facts?.n ?? 0;
  }
  return found;
}

/** The longest form that fits from `first` on, given that the words before `end` have led to `branch`. */
function partAt(scan: Scan, first: number, end: number, branch: Branch): Part | null {
  const { words, limit } = scan;
  const next = end < words.length && words[end]!;
  const goesOn =
    next && next.kind && branch.unfinished.length > 0 && (!next.afterPause || next.kind === 'YEAR');
  const longer = goesOn ? partAt(scan, first, end + 1, follow(branch, next)) : null;
  if (longer || branch.complete.length === 0 || (next && splitsPair(words, first, end))) return longer;
  if (isPossessive(words, end - 1)) return null;
  const found = factsOf(scan, first, end);
  for (const form of branch.complete) {
    const meaning = form[1](found);
    if (!meaning) continue;
    const { lead, leadStart } = leadOf(words, first, limit);
    return { lead, leadStart, first, end, meaning, lookalike: form[2], opens: leadStart === 0 };
  }
  return null;
}

/** The small word between two parts: empty if they touch, and null if they are further apart. */
export function joinerOf(words: Word[], left?: Stretch, right?: Stretch): string | null {
  if (!left || !right || right.leadStart > left.end + 1) return null;
  if (right.leadStart === left.end) return '';
  return JOINERS.has(words[left.end]!.name) ? words[left.end]!.name : null;
}

function isOrdinaryText(words: Word[], part: Part, previous?: Part, following?: Part): boolean {
  const joiner = joinerOf(words, previous, part);
  part.opens = previous ? previous.opens && joiner !== null : part.leadStart === 0;
  if (!part.lookalike) return false;
  // "2nd and 3rd gear" share their noun, so neither speaks for the other.
  const isPair = !!joiner && previous?.lookalike === part.lookalike;
  const followsDate = isPair || joiner === '' || joiner === '-' || joiner === 'of';
  const around = neighboursOf(words, part, followsDate, joinerOf(words, part, following) !== null);
  return (isPair && part.lookalike === rank && around.runsOn) || part.lookalike(around);
}

export function findParts(words: Word[], today: Day, now: Date): Part[] {
  const found: Part[] = [];
  const scan = { words, limit: 0, today, now };
  for (let index = 0, previous; index < words.length; index++) {
    const word = words[index]!;
    const part = word.kind && index >= scan.limit && partAt(scan, index, index + 1, follow(ROOT, word));
    if (!part) continue;
    part.opens ||= !!previous?.opens && joinerOf(words, previous, part) !== null;
    found.push((previous = part));
    scan.limit = part.end;
  }

  // A part speaks for those beside it only if it is a date itself: "sat 3pm", but "sat 2nd row".
  // So they are sifted from the right, then from the left.
  const count = found.length;
  const likely: Part[] = [];
  for (let part = found.pop(); part; part = found.pop())
    if (!isOrdinaryText(words, part, found.at(-1), likely.at(-1))) likely.push(part);
  if (likely.length === count) return likely.reverse();
  for (let part = likely.pop(); part; part = likely.pop())
    if (!isOrdinaryText(words, part, found.at(-1), likely.at(-1))) found.push(part);
  return found;
}
