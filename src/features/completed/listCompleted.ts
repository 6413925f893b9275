import { dayOf, type Day } from '@/calendar';
import {
  listsInOrder,
  visibleRows,
  walk,
  type Container,
  type Row,
  type TaskList,
  type TaskNode,
  type Tree,
} from '@/tree';
import { finishedBranches, isFinished } from './finished';

interface ListHeading {
  readonly list: TaskList;
  readonly count: number;
}

/** Heads the branches that were finished on one day under one parent, from `first` on. */
interface Caption {
  readonly day: Day;
  readonly first: TaskNode;
}

export type CompletedItem = ListHeading | Caption | Row;

export interface Completed {
  /** From top to bottom. */
  readonly items: readonly CompletedItem[];
  readonly total: number;
  /** The ticked steps of repeating tasks. */
  readonly comingBack: ReadonlySet<TaskNode>;
}

const wentWithParent = ({ task, parent }: TaskNode): boolean => parent?.task.doneAt === task.doneAt;
const childrenOf = ({ children }: Container) =>
  children.length > 0 ? children.filter(wentWithParent) : children;

/** The top of what each tick finished, newest first. Those of one moment keep their order in the list. */
function tickedWithin(branches: readonly TaskNode[]): TaskNode[] {
  const byMoment = new Map<string, TaskNode[]>();
  walk(branches, (node) => {
    if (!isFinished(node) || wentWithParent(node)) return;
    const nodes = byMoment.get(node.task.doneAt!);
    if (nodes) nodes.push(node);
    else byMoment.set(node.task.doneAt!, [node]);
  });
  const moments = Array.from(byMoment.keys()).sort().reverse();
  return moments.flatMap((moment) => byMoment.get(moment)!);
}

export function listCompleted(tree: Tree): Completed {
  const items: CompletedItem[] = [];
  const comingBack = new Set<TaskNode>();
  let total = 0;
  for (const list of listsInOrder(tree)) {
    const { oneOff, steps } = finishedBranches(list);
    walk(steps, (node) => void comingBack.add(node));
    const rows = visibleRows(tickedWithin(oneOff.concat(steps)), undefined, { childrenOf });
    total += rows.length;
    if (rows.length > 0) items.push({ list: list.list, count: rows.length });

    let caption: Caption | undefined;
    for (const row of rows) {
      const first = row.node;
      const day = row.depth === 0 && dayOf(new Date(first.task.doneAt!));
      if (day && (caption?.day !== day || caption.first.parent !== first.parent))
        items.push((caption = { day, first }));
      items.push(row);
    }
  }
  return { items, total, comingBack };
}
