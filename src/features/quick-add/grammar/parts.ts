// Step 2: find the rows of `forms.ts` among the words, and drop those that are ordinary text.

import { dayOf } from '@/calendar';
import type { Found } from './forms';
import { follow, ROOT } from './formTree';
import { LOOKALIKES, type Lookalike } from './lookalikes';
import type { Meaning, Unit } from './meaning';
import { neighboursOf, NUMBERED, wordSet, type Stretch } from './neighbours';

import type { Word } from './words';

/** The words of one form: "next Friday", "at 3pm". */
export interface Part extends Stretch {
  meaning: Meaning;
  lookalike: Lookalike | undefined;
}

/** After these, a date may be some other day than the one the task is due on. */
export const DOUBTFUL_LEADS = wordSet('for before after until dated from between since');
const LEADS = wordSet('on at by due around');

const ONE_DAY: Unit = { freq: 'daily', interval: 1 };

/** No part ends in the middle of "3 pm" in "call Jan 3 pm", or of "May 5" in "at 9 May 5" or "Jo's 21st May 5". */
function splitsPair(words: readonly Word[], first: number, end: number): boolean {
  const next = words[end];
  if (!next || next.afterPause) return false;
  const { kind } = words[end - 1]!.term;
  if (kind !== 'MONTH') return kind === 'NUMBER' && next.term.kind === 'HALF';
  const isHour = /^(?:am|pm|-|o'clock)$/.test(words[end + 1]?.term.name ?? '');
  const before = words[first - 1]?.lower ?? '';
  const isLoose =
    words[first]!.term.kind === 'SMALL' ? end - first === 2 : NUMBERED.has(before) || /^at$|'s$/.test(before);
  return isLoose && !isHour && /^\d\d?(?:st|nd|rd|th)?$/.test(next.lower);
}

/** Takes in the "due on", "by" or "starting" before `first`, but no word before `limit`. */
function leadOf(words: readonly Word[], first: number, limit: number): Pick<Stretch, 'lead' | 'leadStart'> {
  const nameAt = (index: number) => {
    const name = index >= limit ? words[index]!.term.name : '';
    return words[index + 1]?.afterPause && name !== 'due' ? '' : name;
  };
  let leadStart = first;
  let lead = nameAt(first - 1);
  if (LEADS.has(lead) || DOUBTFUL_LEADS.has(lead)) leadStart--;
  else lead = '';
  const outer = nameAt(leadStart - 1);
  if (outer === 'starting' && leadStart - 1 === limit) return { lead: outer, leadStart: limit };
  if (outer === 'due' || (outer === 'at' && lead === 'around')) leadStart--;
  return { lead: lead === 'around' ? 'at' : lead, leadStart };
}

function factsOf(words: readonly Word[], first: number, end: number, now: Date): Found {
  const before = first > 0 ? words[first - 1]!.lower : '';
  // prettier-ignore
  const found: Found = {
    n: 1, lastN: 0, minute: 0, exact: false, pm: false, part: 'morning', days: [], month: 0, year: undefined,
    unit: ONE_DAY, before, today: dayOf(now), now,
  };
  for (let index = end - 1; index >= first; index--) {
    const { facts } = words[index]!.term;
    Object.assign(found, facts);
    found.lastN ||= facts?.n ?? 0;
  }
  return found;
}

/** The longest form that fits from `first` on. */
function partAt(words: readonly Word[], first: number, previous: Part | undefined, now: Date) {
  const path = [follow(ROOT, words[first]!.term)];
  for (let index = first + 1; index < words.length && path[index - first - 1]!.unfinished[0]; index++) {
    const { term, afterPause } = words[index]!;
    if (afterPause && term.kind !== 'YEAR') break;
    path.push(follow(path[index - first - 1]!, term));
  }
  for (let end = first + path.length; end > first; end--) {
    const { complete } = path[end - first - 1]!;
    if (!complete[0] || splitsPair(words, first, end)) continue;
    for (const form of complete) {
      const meaning = form[1](factsOf(words, first, end, now));
      if (!meaning) continue;
      const { lead, leadStart } = leadOf(words, first, previous?.end ?? 0);
      const part: Part = { lead, leadStart, first, end, meaning, lookalike: form[2], opens: leadStart === 0 };
      part.opens ||= previous?.opens === true && joinerOf(words, previous, part) !== null;
      return part;
    }
  }
  return null;
}

/** The small word between two parts: empty if they touch, and null if they are further apart. */
export function joinerOf(words: readonly Word[], left?: Stretch, right?: Stretch): string | null {
  if (!left || !right || right.leadStart > left.end + 1) return null;
  if (right.leadStart === left.end) return '';
  return /^(?:of|to|and|or|-|\/)$/.exec(words[left.end]!.term.name)?.[0] ?? null;
}

function isOrdinaryText(words: readonly Word[], part: Part, previous?: Part, following?: Part): boolean {
  const joiner = joinerOf(words, previous, part);
  part.opens = previous ? previous.opens && joiner !== null : part.leadStart === 0;
  if (!part.lookalike) return false;
  const followsDate =
    joiner !== null && (/^(?:|-|of)$/.test(joiner) || previous?.lookalike === part.lookalike);
  const precedesDate = joinerOf(words, part, following) !== null;
  const around = neighboursOf(words, part, part.end, followsDate, precedesDate);
  // "2nd and 3rd gear" share their noun, so neither speaks for the other.
  if (around.runsOn && part.lookalike === 'rank' && previous?.lookalike === 'rank' && joiner) return true;
  return LOOKALIKES[part.lookalike](around);
}

export function findParts(words: readonly Word[], now: Date): Part[] {
  const found: Part[] = [];
  for (let index = 0; index < words.length; index++) {
    const part = words[index]!.term.kind ? partAt(words, index, found.at(-1), now) : null;
    if (!part) continue;
    found.push(part);
    index = part.end - 1;
  }

  if (found.length === 0) return found;

  // A part speaks for those beside it only if it is a date itself: "sat 3pm", but "sat 2nd row".
  // So they are sifted from the right, then from the left.
  const count = found.length;
  const likely: Part[] = [];
  for (let part = found.pop(); part; part = found.pop())
    if (!isOrdinaryText(words, part, found.at(-1), likely.at(-1))) likely.push(part);
  if (likely.length === count) return likely.reverse();
  const parts: Part[] = [];
  for (let part = likely.pop(); part; part = likely.pop())
    if (!isOrdinaryText(words, part, parts.at(-1), likely.at(-1))) parts.push(part);
  return parts;
}
