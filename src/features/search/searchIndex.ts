import { listsInOrder, walk, type Task, type TaskNode, type Tree } from '@/tree';
import { fold } from './fold';

/** Tasks in the order of the lists, each beside its folded title and notes. */
interface Shelf {
  readonly nodes: TaskNode[];
  readonly texts: string[];
}

export type SearchIndex = Record<'open' | 'done', Shelf>;

// Records never change, so the folded text of one cannot go stale.
const folded = new WeakMap<Task, string>();

export function indexForSearch(tree: Tree): SearchIndex {
  const index: SearchIndex = { open: { nodes: [], texts: [] }, done: { nodes: [], texts: [] } };
  for (const list of listsInOrder(tree)) {
    walk(list.children, (node) => {
      const { task } = node;
      let text = folded.get(task);
      if (text === undefined)
        folded.set(task, (text = fold(task.notes ? `${task.title}\n${task.notes}` : task.title)));
      const shelf = task.done ? index.done : index.open;
      shelf.nodes.push(node);
      shelf.texts.push(text);
    });
  }
  return index;
}

function scan({ nodes, texts }: Shelf, [first, ...rest]: readonly string[]): TaskNode[] {
  const found: TaskNode[] = [];
  if (first === undefined) return found;
  for (let at = 0, count = texts.length; at < count; at++) {
    const text = texts[at]!;
    if (text.includes(first) && (rest.length === 0 || hasAll(text, rest))) found.push(nodes[at]!);
  }
  return found;
}

const hasAll = (text: string, words: readonly string[]): boolean =>
  words.every((word) => text.includes(word));

/** The tasks that have every one of the folded words, in any order. */
export const findTasks = (index: SearchIndex, words: readonly string[]) => ({
  open: scan(index.open, words),
  done: scan(index.done, words),
});
