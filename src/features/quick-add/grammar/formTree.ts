// The table of forms as a tree of their words, so that the cost of a word does not grow with the table.

import { FORMS, type Form } from './forms';
import type { Term } from './vocabulary';

/** Where some words have led: the forms that they complete, and what each form in reach still asks for. */
export interface Branch {
  complete: Form[];
  unfinished: { form: Form; steps: string[] }[];
  next: Map<string, Branch>;
}

function branchOf(reached: Branch['unfinished']): Branch {
  // The loop sees what it appends, so a run of optional steps is skipped one at a time.
  for (const { form, steps } of reached)
    if (steps[0]?.endsWith('?')) reached.push({ form, steps: steps.slice(1) });
  return {
    complete: reached
      .filter(({ steps }) => !steps[0])
      .map(({ form }) => form)
      .sort((a, b) => FORMS.indexOf(a) - FORMS.indexOf(b)),
    unfinished: reached.filter(({ steps }) => steps[0]),
    next: new Map(),
  };
}

export const ROOT = branchOf(FORMS.map((form) => ({ form, steps: form[0].split(' ') })));

/** A branch grows when a word first takes it. */
export function follow({ next, unfinished }: Branch, { name, kind }: Term): Branch {
  let branch = next.get(name || kind);
  if (!branch) {
    const fitting = unfinished.filter(({ steps }) =>
      steps[0]!
        .replace('?', '')
        .split('|')
        .some((one) => one === name || one === kind),
    );
    branch = branchOf(fitting.map(({ form, steps }) => ({ form, steps: steps.slice(1) })));
    next.set(name || kind, branch);
  }
  return branch;
}
