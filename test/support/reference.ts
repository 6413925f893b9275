import { carried, daysFrom, firstFrom, nextAfter, plusDays, ruleFor } from './referenceCalendar';

const textProblem = (text, limit, field) =>
  text.trim() === '' ? `blank${field}` : [...text.trim()].length > limit ? `long${field}` : undefined;

const taskProblem = ({ title, notes = '' }) =>
  textProblem(title, 500, 'Title') ?? ([...notes].length > 5000 ? 'longNotes' : undefined);

/**
 * The product's rules in the slowest, plainest form, sharing no code with src/. Records are flat
 * arrays, siblings are in array order, and an edit returns its reason if it is refused.
 */
export class Reference {
  lists = [];
  tasks = [];
  collapsed = new Set();
  offer = null;
  today = '';
  stamp = '';

  list = (id) => this.lists.find((list) => list.id === id);
  task = (id) => this.tasks.find((task) => task.id === id);
  at = ({ listId, parentId }) =>
    this.tasks.filter((task) => task.parentId === parentId && task.listId === listId);
  children = ({ id }) => this.tasks.filter((task) => task.parentId === id);
  branch = (task) => [task, ...this.children(task).flatMap(this.branch)];
  lineage = (task) => (task ? [task, ...this.lineage(this.task(task.parentId))] : []);
  exists = ({ listId, parentId }) => (parentId === null ? this.list(listId) : this.task(parentId));
  inOrder = () =>
    this.lists.flatMap(({ id }) => this.at({ listId: id, parentId: null }).flatMap(this.branch));
  saved = () => JSON.stringify({ lists: this.lists, tasks: this.inOrder() });

  /** Runs an edit. Only one that changes something replaces or ends the offer. */
  commit(edit, offersUndo) {
    const before = this.saved();
    const wasCollapsed = [...this.collapsed];
    const refused = edit();
    if (this.saved() !== before) {
      const opened = wasCollapsed.filter((id) => !this.collapsed.has(id));
      this.offer = offersUndo ? { before, opened } : null;
    }
    return refused;
  }

  undo() {
    if (!this.offer) return;
    Object.assign(this, JSON.parse(this.offer.before));
    for (const id of this.offer.opened) this.collapsed.add(id);
    this.offer = null;
  }

  addList(id, { name, color }) {
    const problem = textProblem(name, 60, 'Name');
    if (!problem) this.lists.push({ id, name: name.trim(), color });
    return problem;
  }

  editList(id, { name, color }) {
    const problem = this.list(id) ? textProblem(name, 60, 'Name') : 'gone';
    if (!problem) Object.assign(this.list(id), { name: name.trim(), color });
    return problem;
  }

  moveList(id, index) {
    const list = this.list(id);
    if (!list) return 'gone';
    if (!this.lists[index]) return index < 0 ? 'nothingAbove' : 'nothingBelow';
    this.lists = this.lists.filter((other) => other !== list).toSpliced(index, 0, list);
  }

  deleteList(id) {
    if (!this.list(id)) return 'gone';
    this.lists = this.lists.filter((list) => list.id !== id);
    this.tasks = this.tasks.filter((task) => task.listId !== id);
  }

  addOutline(place, lines, ids) {
    const problem = this.exists(place) ? lines.map(taskProblem).find(Boolean) : 'gone';
    if (problem) return problem;
    lines.forEach((line, index) => {
      const parentIndex = lines.slice(0, index).findLastIndex(({ depth }) => depth < line.depth);
      this.tasks.push({
        id: ids[index],
        listId: place.listId,
        parentId: ids[parentIndex] ?? place.parentId,
        title: line.title.trim(),
        notes: line.notes ?? '',
        done: line.done ?? false,
        doneAt: line.done ? this.stamp : null,
        dueDate: line.dueDate ?? null,
        dueTime: (line.dueDate && line.dueTime) ?? null,
        reminder: line.reminderAt?.slice(0, 16) ?? null,
        repeat: line.dueDate && line.repeat ? ruleFor(line.repeat, line.dueDate) : null,
      });
      this.arrive(this.tasks.at(-1));
    });
  }

  arrive(task) {
    if (!task.done) this.reopen(task);
    this.collapsed.delete(task.parentId);
  }

  rewrite(task, { title = task.title, notes = task.notes }) {
    const problem = taskProblem({ title, notes });
    if (!problem) Object.assign(task, { title: title.trim(), notes });
    return problem;
  }

  schedule(task, patch) {
    const old = { ...task };
    const dueAt = ({ dueDate, dueTime }) => `${dueDate}T${dueTime ?? '09:00'}`;
    if ('dueDate' in patch) task.dueDate = patch.dueDate;
    else if (patch.repeat) task.dueDate ??= firstFrom(ruleFor(patch.repeat, this.today), this.today);
    else if (patch.dueTime) task.dueDate ??= this.today;
    if ('dueTime' in patch) task.dueTime = patch.dueTime;

    if (!task.dueDate) task.dueTime = task.repeat = null;
    else if ('repeat' in patch) task.repeat = patch.repeat && ruleFor(patch.repeat, task.dueDate);
    else if (task.repeat && task.dueDate !== old.dueDate) {
      const { freq, interval, weekdays } = task.repeat;
      if (!(weekdays?.length > 1)) task.repeat = ruleFor({ freq, interval }, task.dueDate);
    }

    if ('reminderAt' in patch) task.reminder = patch.reminderAt?.slice(0, 16) ?? null;
    else if (task.reminder && old.dueDate && task.dueDate) {
      task.reminder = carried(task.reminder, dueAt(old), dueAt(task));
    }

    if (task.repeat && !old.repeat) this.reopen(task);
    if (task.done && !task.repeat) task.doneAt ??= this.stamp;
  }

  complete(task) {
    if (task.done) return;
    const branch = this.branch(task);
    if (task.repeat) {
      const round = task.dueDate;
      this.moveOn(task, (rule, due) => (due <= round ? nextAfter(rule, due) : due));
      branch.forEach((step) => this.reopen(step));
      return;
    }
    for (const step of branch.filter(({ done }) => !done)) {
      Object.assign(step, { done: true, doneAt: step.repeat ? null : this.stamp });
    }
  }

  catchUp(task) {
    if (!task.repeat || task.dueDate >= this.today) return;
    const fromToday = (rule, due) => (due >= this.today ? due : fromToday(rule, nextAfter(rule, due)));
    this.moveOn(task, fromToday);
  }

  moveOn(task, advance, parentDays = 0) {
    const days = task.repeat ? daysFrom(task.dueDate, advance(task.repeat, task.dueDate)) : parentDays;
    task.dueDate &&= plusDays(task.dueDate, days);
    task.reminder &&= plusDays(task.reminder.slice(0, 10), days) + task.reminder.slice(10);
    for (const child of this.children(task)) this.moveOn(child, advance, days);
  }

  reopen(task) {
    for (const above of this.lineage(task)) Object.assign(above, { done: false, doneAt: null });
  }

  remove(task) {
    const branch = this.branch(task);
    this.tasks = this.tasks.filter((other) => !branch.includes(other));
  }

  clearFinished(withSteps) {
    const comesBack = (task) => this.lineage(task).some(({ repeat }) => repeat);
    const goes = (task) => task.doneAt !== null && (withSteps || !comesBack(task));
    this.tasks = this.tasks.filter((task) => !this.lineage(task).some(goes));
  }

  move(task, { listId, parentId, beforeId }) {
    const place = { listId, parentId };
    const branch = this.branch(task);
    const siblings = this.at(place);
    const next = siblings.find(({ id }) => id === beforeId);
    if (!this.exists(place)) return 'gone';
    if (branch.some(({ id }) => id === parentId)) return 'intoOwnBranch';
    if (beforeId && !next) return 'gone';
    if (next === task || (siblings.includes(task) && siblings[siblings.indexOf(task) + 1] === next)) return;

    this.tasks = this.tasks.filter((other) => other !== task);
    this.tasks.splice(next ? this.tasks.indexOf(next) : this.tasks.length, 0, task);
    task.parentId = parentId;
    for (const step of branch) step.listId = listId;
    this.arrive(task);
  }

  nudge(task, direction, focusId) {
    const beside = (one, offset) => this.at(one)[this.at(one).indexOf(one) + offset]?.id;
    if (direction === 'outdent') {
      const parent = this.task(task.parentId);
      if (!parent || parent.id === focusId) return 'alreadyTopLevel';
      return this.move(task, { ...parent, beforeId: beside(parent, 1) });
    }
    if (direction === 'down') {
      return beside(task, 1) ? this.move(task, { ...task, beforeId: beside(task, 2) }) : 'nothingBelow';
    }
    const aboveId = beside(task, -1);
    if (!aboveId) return 'nothingAbove';
    return this.move(
      task,
      direction === 'up' ? { ...task, beforeId: aboveId } : { ...task, parentId: aboveId },
    );
  }
}
