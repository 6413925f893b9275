// Step 2: find the rows of `forms.ts` among the words, and drop those that are ordinary text.

import type { Day } from '@/calendar';
import { FORMS, type Form, type Found } from './forms';
import { LOOKALIKES, type Lookalike } from './lookalikes';
import type { Meaning } from './meaning';
import { neighboursOf, wordSet, type Stretch } from './neighbours';
import type { Facts } from './vocabulary';
import type { Word } from './words';

/** The words of one form: "next Friday", "at 3pm". */
export interface Part extends Stretch {
  meaning: Meaning;
  lookalike: Lookalike | undefined;
  /** Nothing but date words stands before it. */
  opens: boolean;
}

/** After these, a date may be some other day than the one the task is due on. */
export const DOUBTFUL_LEADS = wordSet('for before after until dated from between since');
const LEADS = wordSet('on at by due around');

const NO_FACTS: Facts = {
  n: 1,
  minute: 0,
  exact: false,
  pm: false,
  part: 'morning',
  days: [],
  month: 0,
  year: undefined,
  unit: { freq: 'daily', interval: 1 },
};

/** The forms as a tree of their words, so that the cost of a word does not grow with the table. */
interface Branch {
  next: Map<string, Branch[]>;
  form?: Form;
  order: number;
}

const ROOT: Branch = { next: new Map(), order: 0 };
FORMS.forEach((form, order) => {
  let tips = [ROOT];
  for (const step of form[0].split(' ')) {
    const branch: Branch = { next: new Map(), order };
    for (const symbol of step.replace('?', '').split('|'))
      for (const { next } of tips) next.set(symbol, [...(next.get(symbol) ?? []), branch]);
    tips = step.endsWith('?') ? [...tips, branch] : [branch];
  }
  for (const tip of tips) tip.form = form;
});

/** No part ends in the middle of "3 pm" in "call Jan 3 pm", or of "March 5" in "at 9 March 5". */
function splitsPair(words: readonly Word[], first: number, last: number): boolean {
  const kindAt = (index: number) =>
    index > first && words[index]?.afterPause ? '' : words[index]?.term.kind;
  const next = kindAt(last + 1);
  if (kindAt(last) === 'NUMBER') return next === 'HALF';
  const isDayNext =
    next === 'ORDINAL' ||
    (next === 'NUMBER' &&
      words[last + 1]!.lower.length < 3 &&
      kindAt(last + 2) !== 'HALF' &&
      words[last + 2]?.term.name !== '-');
  return isDayNext && kindAt(last) === 'MONTH' && kindAt(first) === 'NUMBER';
}

/** Every form that fits from `first` on, best first. */
function formsAt(words: readonly Word[], first: number) {
  const fits: { form: Form; order: number; end: number }[] = [];
  let branches = [ROOT];
  for (let index = first; index < words.length && branches.length > 0; index++) {
    const { term, afterPause } = words[index]!;
    if (afterPause && index > first && term.kind !== 'YEAR') break;
    const reached: Branch[] = [];
    for (const { next } of branches)
      reached.push(...(next.get(term.kind) ?? []), ...(next.get(term.name) ?? []));
    branches = reached;
    if (splitsPair(words, first, index)) continue;
    for (const { form, order } of branches) if (form) fits.push({ form, order, end: index + 1 });
  }
  return fits.sort((a, b) => b.end - a.end || a.order - b.order);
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

function partAt(
  words: readonly Word[],
  first: number,
  previous: Part | undefined,
  today: Day,
  now: Date,
): Part | null {
  for (const { form, end } of formsAt(words, first)) {
    const found: Found = { ...NO_FACTS, lastN: 0, before: words[first - 1]?.lower ?? '', today, now };
    for (let index = end - 1; index >= first; index--) {
      const { facts } = words[index]!.term;
      Object.assign(found, facts);
      found.lastN ||= facts?.n ?? 0;
    }
    const meaning = form[1](found);
    if (!meaning) continue;
    const { lead, leadStart } = leadOf(words, first, previous?.end ?? 0);
    const opens = previous
      ? previous.opens && leadStart <= previous.end + Number(words[previous.end]?.term.kind === 'SMALL')
      : leadStart === 0;
    return { lead, leadStart, first, end, meaning, lookalike: form[2], opens };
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
  return LOOKALIKES[part.lookalike](
    neighboursOf(words, part, { opens: part.opens, followsDate, precedesDate }),
  );
}

export function findParts(words: readonly Word[], today: Day, now: Date): Part[] {
  const found: Part[] = [];
  for (let index = 0; index < words.length; index++) {
    const part = words[index]!.term.kind ? partAt(words, index, found.at(-1), today, now) : null;
    if (!part) continue;
    found.push(part);
    index = part.end - 1;
  }

  // A part speaks for those beside it only if it is a date itself: "sat 3pm", but "sat 2nd row".
  // So they are sifted from the right, then from the left.
  const likely: Part[] = [];
  for (let part = found.pop(); part; part = found.pop())
    if (!isOrdinaryText(words, part, found.at(-1), likely.at(-1))) likely.push(part);
  const parts: Part[] = [];
  for (let part = likely.pop(); part; part = likely.pop())
    if (!isOrdinaryText(words, part, parts.at(-1), likely.at(-1))) parts.push(part);
  return parts;
}
