import { findBrokenLinks, type EditContext, type Id, type ListDraft, type Records, type Task } from '@/tree';
import { mendsOf, type Mend } from './notices';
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

/** A task whose list is missing joins its parent's or, failing that, one made for all such tasks. */
function mendLists({ lists, tasks, repeats }: Records, { now, newId, substitutes }: MendContext): Mended {
  const listIds = new Set(lists.map((list) => list.id));
  const listOfTask = new Map<Id | null, Id>();
  for (const { id, listId } of tasks) if (listIds.has(listId)) listOfTask.set(id, listId);

  const refuge = { id: newId(), ...substitutes.list, position: 0, createdAt: now.toISOString() };
  const housed = tasks.map((task) =>
    listIds.has(task.listId) ? task : { ...task, listId: listOfTask.get(task.parentId) ?? refuge.id },
  );
  const inRefuge = housed.filter((task) => task.listId === refuge.id);
  return {
    records: { lists: inRefuge.length > 0 ? lists.concat(refuge) : lists, tasks: housed, repeats },
    mends: mendsOf('lostList', inRefuge),
  };
}

function mendLinks(given: Records, context: MendContext): Mended {
  const { records, mends } = mendLists({ ...given, tasks: withOwnIds(given.tasks, context.newId) }, context);
  const tasks = records.tasks.slice();
  const lostRepeat: Task[] = [];
  const lostParent: Task[] = [];
  for (const { fault, index } of findBrokenLinks(records)) {
    const task = tasks[index]!;
    tasks[index] = fault === 'missingRepeat' ? { ...task, repeatId: null } : { ...task, parentId: null };
    (fault === 'missingRepeat' ? lostRepeat : lostParent).push(task);
  }
  return {
    records: { ...records, tasks },
    mends: mends.concat(mendsOf('lostParent', lostParent), mendsOf('lostRepeat', lostRepeat)),
  };
}

/** Makes a sound tree's records out of any with sound fields, and says what that took. It drops no task. */
export function mendRecords({ lists, tasks, repeats }: Records, context: MendContext): Mended {
  const given = {
    lists: withOwnIds(lists, context.newId),
    tasks,
    repeats: withOwnIds(repeats, context.newId),
  };
  const linked: Mended =
    findBrokenLinks(given).length > 0 ? mendLinks(given, context) : { records: given, mends: [] };
  const before = linked.records.tasks;
  const records = repairRecords(linked.records, context);
  const adjusted = records.tasks.filter((task, index) => task !== before[index]);
  return { records, mends: linked.mends.concat(mendsOf('adjusted', adjusted)) };
}
