import { listsInOrder, walk, type Task, type Tree } from '@/tree';
import { plainText } from '@/text';

/** A task beside the plain text of its title and notes. */
interface Entry {
  readonly task: Task;
  readonly text: string;
}

/** The tasks that have every one of the words, in the order of the lists. */
export interface Matches {
  readonly words: readonly string[];
  readonly open: readonly Entry[];
  readonly done: readonly Entry[];
}

const NO_MATCHES: Matches = { words: [], open: [], done: [] };

// By document. Entries kept weakly one by one would be scattered in memory, and slower to look through.
const lastPrepared = new WeakMap<Tree['tasks'], Matches>();

function everyTask(tree: Tree): Matches {
  // Records never change, so the entry of one cannot go stale.
  const known = new Map<Task, Entry>();
  const last = lastPrepared.get(tree.tasks);
  last?.open.concat(last.done).forEach((entry) => known.set(entry.task, entry));

  const open: Entry[] = [];
  const done: Entry[] = [];
  for (const list of listsInOrder(tree)) {
    walk(list.children, ({ task }) => {
      const { title, notes } = task;
      const entry = (last && known.get(task)) ?? {
        task,
        text: plainText(notes ? `${title}\n${notes}` : title),
      };
      (task.done ? done : open).push(entry);
    });
  }
  const all = { words: [], open, done };
  lastPrepared.set(tree.tasks, all);
  return all;
}

/** Whatever has "paint" also has "pain", so it is among the matches of "pain". */
const covers = (earlier: Matches, words: readonly string[]): boolean =>
  earlier.words.every((part) => words.some((word) => word.includes(part)));

function narrow(earlier: Matches, words: readonly string[]): Matches {
  let { open, done } = earlier;
  for (const word of words) {
    if (earlier.words.includes(word)) continue;
    const hasWord = (entry: Entry) => entry.text.includes(word);
    open = open.filter(hasWord);
    done = done.filter(hasWord);
  }
  return open === earlier.open ? earlier : { words, open, done };
}

/**
 * Finds plain words in the tree as it stands. A keystroke looks only through the matches of the one
 * before it, and a backspace returns to those.
 */
export function createSearch(tree: Tree): (words: readonly string[]) => Matches {
  const steps = [everyTask(tree)];
  return (words) => {
    if (words.length === 0) return NO_MATCHES;
    while (!covers(steps.at(-1)!, words)) steps.pop();
    const matches = narrow(steps.at(-1)!, words);
    if (matches !== steps.at(-1)) steps.push(matches);
    return matches;
  };
}
