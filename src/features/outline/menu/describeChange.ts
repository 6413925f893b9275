import { excerpt, t } from '@/i18n';
import { recordIn, type Change, type Id, type Tree } from '@/tree';

function describeAction({ kind, subjectId, lists, tasks }: Change): string {
  const list = lists.map(recordIn).find(({ id }) => id === subjectId);
  const subject =
    subjectId === null ? undefined : tasks.find((revision) => recordIn(revision).id === subjectId);
  const count = kind === 'add' ? tasks.filter(({ before }) => !before).length : subject ? 1 : tasks.length;
  const what = list
    ? t('outline.history.list', { name: excerpt(list.name) })
    : subject && count === 1
      ? excerpt(recordIn(subject).title)
      : t('common.tasks', { count });
  return t(`outline.history.${kind}`, { what });
}

/** The one other list that all of a change's tasks are in, if there is one. */
function otherListOf({ lists, tasks }: Change, tree: Tree, hereId: Id): string | undefined {
  const listId = tasks[0] && recordIn(tasks[0]).listId;
  if (listId === undefined || listId === hereId || lists.length > 0) return undefined;
  const allThere = tasks.every(
    (revision) => recordIn(revision).listId === listId && revision.before?.listId !== hereId,
  );
  return allThere ? tree.lists.get(listId)?.list.name : undefined;
}

/** "completed Pack", or "completed Pack, in Trip" when seen from another list. */
export function describeChange(change: Change, tree: Tree, hereId: Id): string {
  const action = describeAction(change);
  const name = otherListOf(change, tree, hereId);
  return name === undefined ? action : t('outline.history.elsewhere', { action, name: excerpt(name) });
}
