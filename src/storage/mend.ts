import { findBrokenLinks, type EditContext, type Id, type ListDraft, type Records, type Task } from '@/tree';
import { MENDS, mendsOf, type Mend } from './notices';
import { repairRecords } from './repair';

/** What stands in for a list or a title that a file has lost. */
export interface Substitutes {
  readonly list: ListDraft;
  readonly title: string;
}

export interface MendContext extends EditContext {
  readonly substitutes: Substitutes;
}

export interface Mended {
  readonly records: Records;
  readonly mends: readonly Mend[];
}

/** Of records that share an id, the first keeps it. */
function withOwnIds<T extends { readonly id: Id }>(records: readonly T[], newId: () => Id): T[] {
  const ids = new Set<Id>();
  return records.map((record) => {
    const taken = ids.has(record.id);
    ids.add(record.id);
    return taken ? { ...record, id: newId() } : record;
  });
}

/** A task whose list is missing joins its parent's or, failing that, the refuge. */
function withListsFound({ lists, tasks }: Records, refuge: Id): Task[] {
  const listIds = new Set(lists.map((list) => list.id));
  const listOfTask = new Map<Id | null, Id>();
  for (const { id, listId } of tasks) if (listIds.has(listId)) listOfTask.set(id, listId);
  return tasks.map((task) =>
    listIds.has(task.listId) ? task : { ...task, listId: listOfTask.get(task.parentId) ?? refuge },
  );
}

/** Keeps the tasks in their order, and tells `onLoss` of each that is the worse for it. */
function mendLinks(
  given: Records,
  { now, newId, substitutes }: MendContext,
  onLoss: (kind: Mend['kind'], index: number) => void,
): Records {
  const refuge = { id: newId(), ...substitutes.list, position: 0, createdAt: now.toISOString() };
  const tasks = withOwnIds(withListsFound(given, refuge.id), newId);
  let { lists } = given;
  for (const { fault, index } of findBrokenLinks({ ...given, tasks })) {
    if (fault === 'missingList') {
      if (lists === given.lists) lists = lists.concat(refuge);
      onLoss('lostList', index);
    } else if (fault === 'missingRepeat') {
      tasks[index] = { ...tasks[index]!, repeatId: null };
      onLoss('lostRepeat', index);
    } else {
      tasks[index] = { ...tasks[index]!, parentId: null };
      onLoss('lostParent', index);
    }
  }
  return { ...given, lists, tasks };
}

/** Makes a sound tree's records out of any with sound fields, and says what that took. It drops no task. */
export function mendRecords({ lists, tasks, repeats }: Records, context: MendContext): Mended {
  const given = {
    lists: withOwnIds(lists, context.newId),
    tasks,
    repeats: withOwnIds(repeats, context.newId),
  };
  const losses: { kind: Mend['kind']; index: number }[] = [];
  const sound = findBrokenLinks(given).length === 0;
  const linked = sound ? given : mendLinks(given, context, (kind, index) => losses.push({ kind, index }));
  const records = repairRecords(linked, context);

  const explained = new Set(losses.map(({ index }) => index));
  records.tasks.forEach((task, index) => {
    if (task !== tasks[index] && !explained.has(index)) losses.push({ kind: 'adjusted', index });
  });
  const tasksWith = (kind: Mend['kind']) =>
    losses.filter((loss) => loss.kind === kind).map(({ index }) => records.tasks[index]!);
  return { records, mends: MENDS.flatMap((kind) => mendsOf(kind, tasksWith(kind))) };
}
