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

// Records never change, so the entry of one cannot go stale.
const entries = new WeakMap<Task, Entry>();

function everyTask(tree: Tree): Matches {
  const open: Entry[] = [];
  const done: Entry[] = [];
  for (const list of listsInOrder(tree)) {
    walk(list.children, ({ task }) => {
      let entry = entries.get(task);
      if (!entry) {
        const text = plainText(task.notes ? `${task.title}\n${task.notes}` : task.title);
        entries.set(task, (entry = { task, text }));
      }
      (task.done ? done : open).push(entry);
    });
  }
  return { words: [], open, done };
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
