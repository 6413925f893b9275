import { comparePositions, recordsOf } from '../../src/tree';

const sortedById = (records) => [...records].sort((a, b) => (a.id < b.id ? -1 : 1));

/** Every record in a fixed order, so that equal documents compare equal. */
export function snapshotOf(tree) {
  const { lists, tasks, repeats } = recordsOf(tree);
  return { lists: sortedById(lists), tasks: sortedById(tasks), repeats: sortedById(repeats) };
}

const TASK_RULES = Object.entries({
  'is indexed by its id': (node, tree) => tree.tasks.get(node.task.id) === node,
  'names its parent': ({ task, parent }) => task.parentId === (parent?.task.id ?? null),
  'has a finite position': ({ task }) => task.position > -Infinity && task.position < Infinity,
  'is done if its parent is': ({ task, parent }) => task.done || !parent?.task.done,
  'has doneAt only when done and plain': ({ task }) =>
    (task.doneAt !== null) === (task.done && task.repeatId === null),
  'has a date if it has a time': ({ task }) => task.dueTime === null || task.dueDate !== null,
  'has a date and a rule if it repeats': ({ task }, tree) =>
    task.repeatId === null || (task.dueDate !== null && tree.repeats.has(task.repeatId)),
  'is scheduled only when open and dated': (node, tree) =>
    tree.scheduled.has(node) === (!node.task.done && (node.task.dueDate ?? node.task.reminderAt) !== null),
});

/** Whatever should hold after every change and does not, in the records or in their index. */
export function brokenInvariants(tree) {
  const broken = [];
  const check = (holds, subject, rule) => holds || broken.push(`${subject}: ${rule}`);
  const reached = [];

  for (const [listId, list] of tree.lists) {
    const containers = [list];
    let doneCount = 0;
    for (const container of containers) {
      const name = container.task?.id ?? listId;
      const doneChildren = container.children.filter(({ task }) => task.done).length;
      check(container.doneChildren === doneChildren, name, 'counts its done children');
      doneCount += doneChildren;
      container.children.forEach((node, index, siblings) => {
        const { task } = node;
        check((node.parent ?? list) === container, task.id, 'is among its parent’s children');
        check(task.listId === listId, task.id, 'is in its parent’s list');
        check(index === 0 || comparePositions(siblings[index - 1].task, task) < 0, task.id, 'is in order');
        for (const rule of TASK_RULES) check(rule[1](node, tree), task.id, rule[0]);
        reached.push(node);
        if (reached.length <= tree.tasks.size) containers.push(node);
      });
    }
    check(list.doneCount === doneCount, listId, 'counts its done tasks');
    check(list.openCount === containers.length - 1 - doneCount, listId, 'counts its open tasks');
  }

  const ruleIds = reached.map(({ task }) => task.repeatId).filter((id) => id !== null);
  const scheduled = reached.filter((node) => tree.scheduled.has(node));
  check(reached.length === tree.tasks.size, 'the tree', 'has no cycle and no orphan');
  check(new Set(ruleIds).size === ruleIds.length, 'the tree', 'shares no rule');
  check(ruleIds.length === tree.repeats.size, 'the tree', 'keeps no unused rule');
  check(scheduled.length === tree.scheduled.size, 'the tree', 'schedules no deleted task');
  return broken;
}
