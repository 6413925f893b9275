// The forms as a tree of their words, so that the cost of a word does not grow with the table.

import { FORMS, type Form } from './forms';
import type { Term } from './vocabulary';

/** A form, and the words that it still asks for. */
type Progress = { form: Form; steps: string[] };

export interface Branch {
  complete: Form[];
  unfinished: Progress[];
  next: Map<string, Branch>;
}

const withSkips = ({ form, steps }: Progress): Progress[] => [
  { form, steps },
  ...(steps[0]?.endsWith('?') ? withSkips({ form, steps: steps.slice(1) }) : []),
];

function branchOf(progress: Progress[]): Branch {
  const reached = progress.flatMap(withSkips);
  const complete = reached.filter(({ steps }) => !steps[0]).map(({ form }) => form);
  return { complete, unfinished: reached.filter(({ steps }) => steps[0]), next: new Map() };
}

export const ROOT = branchOf(FORMS.map((form) => ({ form, steps: form[0].split(' ') })));

function grow({ next, unfinished }: Branch, { name, kind }: Term): Branch {
  const fits = (step: string) => step.split(/[|?]/).some((one) => one === kind || (name && one === name));
  const fitting = unfinished.filter(({ steps }) => fits(steps[0]!));
  const branch = branchOf(fitting.map(({ form, steps }) => ({ form, steps: steps.slice(1) })));
  next.set(name || kind, branch);
  return branch;
}

/** A branch grows when a word first takes it. */
export const follow = (branch: Branch, term: Term) =>
  branch.next.get(term.name || term.kind) ?? grow(branch, term);
