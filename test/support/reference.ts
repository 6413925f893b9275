import {
  carried,
  daysFrom,
  firstFrom,
  fits,
  inSeriesFrom,
  monthsFrom,
  nearest,
  nextAfter,
  plusDays,
  plusMonths,
  reminderMovesFrom,
  ruleFor,
  unmoved,
} from './referenceCalendar';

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
  past = [];
  future = [];
  today = '';
  time = '';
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

  /** Runs an edit. The history is whole copies of the document, one for each edit that changed it. */
  commit(edit) {
    const before = this.saved();
    const wasCollapsed = [...this.collapsed];
    const refused = edit();
    if (this.saved() !== before)
      this.remember(
        before,
        wasCollapsed.filter((id) => !this.collapsed.has(id)),
      );
    return refused;
  }

  remember(before, opened = []) {
    this.past = [...this.past, { before, after: this.saved(), opened }].slice(-50);
    this.future = [];
  }

  travel(direction) {
    const [from, to] = direction === 'undo' ? [this.past, this.future] : [this.future, this.past];
    const step = from.pop();
    if (!step) return;
    to.push(step);
    Object.assign(this, JSON.parse(direction === 'undo' ? step.before : step.after));
    for (const id of step.opened) this.collapsed[direction === 'undo' ? 'add' : 'delete'](id);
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

  addOutline(slot, lines, ids) {
    const next = this.at(slot).find(({ id }) => id === slot.beforeId);
    const problem =
      this.exists(slot) && (next || !slot.beforeId) ? lines.map(taskProblem).find(Boolean) : 'gone';
    if (problem) return problem;
    lines.forEach((line, index) => {
      const parentIndex = lines.slice(0, index).findLastIndex(({ depth }) => depth < line.depth);
      const task = {
        id: ids[index],
        listId: slot.listId,
        parentId: ids[parentIndex] ?? slot.parentId,
        title: line.title.trim(),
        notes: line.notes ?? '',
        done: line.done ?? false,
        doneAt: line.done ? this.stamp : null,
        dueDate: null,
        dueTime: null,
        reminder: null,
        repeat: null,
        ownDay: null,
        ownDate: null,
      };
      this.tasks.splice(next ? this.tasks.indexOf(next) : this.tasks.length, 0, task);
      this.schedule(task, line);
      this.arrive(task);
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

  start(task, patch) {
    const reminderDay = task.reminder?.slice(0, 10);
    const soonest = task.dueTime && task.dueTime <= this.time ? plusDays(this.today, 1) : this.today;
    if (!patch.repeat) return void (task.dueDate = task.dueTime && soonest);
    const waits = reminderDay > this.today;
    task.repeat = ruleFor(patch.repeat, waits ? reminderDay : this.today);
    task.dueDate = firstFrom(task.repeat, waits ? reminderDay : soonest);
    if (!patch.reminderAt) task.reminder &&= task.dueDate + task.reminder.slice(10);
  }

  editRule(task, loose) {
    const [old, rule] = [task.repeat, ruleFor(loose, task.dueDate)];
    if (old && JSON.stringify(unmoved(old)) === JSON.stringify(rule)) return;
    const staysMoved = old?.movedFrom && old.freq === rule.freq && fits(rule, old.movedFrom);
    task.repeat = staysMoved ? { ...rule, movedFrom: old.movedFrom } : rule;
    if (!staysMoved) task.dueDate = nearest(rule, task.dueDate, this.today);
  }

  moveOccurrence(task, day) {
    const { repeat } = task;
    const movedFrom = repeat?.movedFrom ?? task.dueDate;
    task.dueDate = day;
    if (repeat?.weekdays || repeat?.anchorDay)
      task.repeat = movedFrom === day ? unmoved(repeat) : { ...repeat, movedFrom };
  }

  schedule(task, patch, putsOff = (task.repeat?.movedFrom ?? task.dueDate) <= this.today) {
    const old = { ...task };
    const dueAt = ({ dueDate, dueTime }) => `${dueDate}T${dueTime ?? '09:00'}`;
    if ('dueTime' in patch) task.dueTime = patch.dueTime;
    if ('reminderAt' in patch) task.reminder = patch.reminderAt?.slice(0, 16) ?? null;
    if (patch.repeat === null) task.repeat = null;

    if (patch.dueDate === null) task.dueDate = task.dueTime = task.repeat = null;
    else if (patch.dueDate && patch.repeat)
      Object.assign(task, { dueDate: patch.dueDate, repeat: ruleFor(patch.repeat, patch.dueDate) });
    else if (patch.dueDate) this.moveOccurrence(task, patch.dueDate);
    else if (!task.dueDate) this.start(task, patch);
    else if (patch.repeat) this.editRule(task, patch.repeat);

    if (!('reminderAt' in patch) && old.reminder && old.dueDate) {
      const gap = (Date.parse(`${dueAt(old)}Z`) - Date.parse(`${old.reminder}Z`)) / 60_000;
      const relative = [0, 10, 30, 60, 1440, 10_080].includes(gap);
      const to = relative && task.dueTime ? task : { ...old, dueDate: task.dueDate };
      const day = old.reminder.slice(0, 10);
      const waits = old.dueDate < this.today && day >= this.today && task.dueDate > old.dueDate;
      const from = {
        ...old,
        dueDate: waits ? [day, task.dueDate].sort()[0] : reminderMovesFrom(old, task.dueDate),
      };
      if (task.dueDate) task.reminder = carried(old.reminder, dueAt(from), dueAt(to));
      else if (relative) task.reminder = null;
    }
    if ((task.dueDate ?? task.reminder) !== (old.dueDate ?? old.reminder)) task.ownDay = task.ownDate = null;
    if (task.repeat) task.ownDate = null;
    if (old.dueDate && patch.dueDate && !('repeat' in patch)) this.keepStepsInPlace(task, old, putsOff);

    if (task.repeat && !old.repeat) this.reopen(task);
    if (task.done && !task.repeat) task.doneAt ??= this.stamp;
  }

  keepStepsInPlace(task, old, putsOff) {
    const standFor = (step, date, ownDay) =>
      Object.assign(step, { ownDay, ownDate: date === step.dueDate ? null : date });
    const ruleAbove = (step) => this.lineage(step).find(({ repeat }) => repeat);
    if (!task.repeat)
      return void (
        ruleAbove(task) &&
        (putsOff || old.ownDate) &&
        standFor(task, old.ownDate ?? old.dueDate, old.ownDay)
      );
    const { anchorDay, weekdays } = old.repeat;
    const span = [old, task].map(({ repeat, dueDate }) => repeat.movedFrom ?? dueDate);
    if (anchorDay || weekdays || span[0] === span[1]) return;
    for (const step of this.branch(task).slice(1)) {
      if (ruleAbove(step) !== task || !step.dueDate || !(putsOff || step.ownDate)) continue;
      standFor(step, plusDays(step.ownDate ?? step.dueDate, daysFrom(...span)), null);
    }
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
    this.moveOn(task, (rule, due) => (due >= this.today ? due : inSeriesFrom(rule, due, this.today)));
  }

  moveOn(task, advance, above = null) {
    const { repeat } = task;
    const from = task.dueDate ?? task.reminder?.slice(0, 10);
    let to = repeat ? advance(repeat, from) : from;
    let step = repeat ? null : above;
    const reminderFrom = reminderMovesFrom(task, to) ?? from;
    if (repeat && to !== from) {
      const measure = repeat.anchorDay ? monthsFrom : daysFrom;
      step = { inMonths: repeat.anchorDay !== null, count: measure(repeat.movedFrom ?? from, to) };
      Object.assign(task, { repeat: unmoved(repeat), ownDay: null });
    } else if (from && step?.count) {
      const own = task.ownDate ?? from;
      task.ownDate = null;
      const ownDay = task.ownDay ?? Number(own.slice(8));
      to = step.inMonths ? plusMonths(own, step.count, ownDay) : plusDays(own, step.count);
      task.ownDay = step.inMonths && Number(to.slice(8)) !== ownDay ? ownDay : null;
    }
    task.dueDate &&= to;
    task.reminder &&= carried(task.reminder, `${reminderFrom}T00:00`, `${to}T00:00`);
    for (const child of this.children(task)) this.moveOn(child, advance, step);
  }

  reopenAll(place) {
    if (!this.exists(place)) return 'gone';
    [this.task(place.parentId), ...this.at(place).flatMap(this.branch)].forEach((task) => this.reopen(task));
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

  /** Where a step leads from just before the sibling `beforeId`, or the reason why it cannot. */
  stepFrom({ listId, parentId, beforeId }, direction, focusId, isShown = (_node) => true) {
    const after = (one) => ({ ...one, beforeId: this.at(one)[this.at(one).indexOf(one) + 1]?.id });
    if (direction === 'outdent') {
      return parentId === null
        ? 'alreadyTopLevel'
        : parentId === focusId
          ? 'edgeOfFocus'
          : after(this.task(parentId));
    }
    const siblings = this.at({ listId, parentId });
    const index = beforeId ? siblings.indexOf(this.task(beforeId)) : siblings.length;
    const shown = (task) => isShown({ task });
    if (direction === 'down') {
      const below = siblings.slice(index + 1).find(shown);
      return below ? after(below) : 'nothingBelow';
    }
    const above = siblings.slice(0, index).findLast(shown);
    if (!above) return 'nothingAbove';
    return direction === 'up' ? { listId, parentId, beforeId: above.id } : { listId, parentId: above.id };
  }

  nudge(task, ...step) {
    const slot = this.stepFrom({ ...task, beforeId: task.id }, ...step);
    return typeof slot === 'string' ? slot : this.move(task, slot);
  }
}
