import { Disc, DiscRow, sheet, SheetPage, toast } from '@/components';
import { ListSheet } from '@/features/lists';
import { copyAsText } from '@/features/paste';
import { TaskSheet } from '@/features/task';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { isEmptyChange, isRefusal, parentAt, reopenAll } from '@/tree';
import { setHideDone } from '../view/hideDone';
import type { OutlineView } from '../view/outlineView';
import { useViewState } from '../view/useOutlineView';
import { HistoryRow } from './HistoryRow';

const closingFirst = (act: () => unknown) => () => {
  sheet.close();
  act();
};

/** What can be done to a whole list or, under Focus, to the branch. */
export function ListMenu({ view }: { view: OutlineView }) {
  const store = useTaskStore();
  const { top, hidesDone, title } = useViewState(view, (state) => ({
    top: state.top,
    hidesDone: state.hidesDone,
    title: parentAt(state.tree, state.top)?.task.title ?? state.tree.lists.get(state.top.listId)?.list.name,
  }));
  if (title === undefined) return null;
  const { listId, parentId } = top;

  const untickAll = () => {
    const outcome = store.commit(reopenAll(top), {
      announce: ({ tasks }) => t('task.reopened', { count: tasks.length }),
    });
    if (!isRefusal(outcome) && isEmptyChange(outcome)) toast.say(t('outline.menu.nothingTicked'));
  };

  return (
    <SheetPage title={title}>
      <HistoryRow direction="undo" listId={listId} />
      <HistoryRow direction="redo" listId={listId} />
      <DiscRow>
        <Disc
          testID="menu-hide-done"
          icon={hidesDone ? 'eye-outline' : 'eye-off-outline'}
          label={t(hidesDone ? 'outline.menu.showDone' : 'outline.menu.hideDone')}
          onPress={closingFirst(() => setHideDone(store, view, !hidesDone))}
        />
        <Disc
          testID="menu-fold-all"
          icon="chevron-collapse-outline"
          label={t('outline.menu.foldAll')}
          onPress={closingFirst(() => view.setAllCollapsed(true))}
        />
        <Disc
          testID="menu-unfold-all"
          icon="chevron-expand-outline"
          label={t('outline.menu.unfoldAll')}
          onPress={closingFirst(() => view.setAllCollapsed(false))}
        />
      </DiscRow>
      <DiscRow>
        <Disc
          testID="menu-untick-all"
          icon="refresh-outline"
          label={t('outline.menu.untickAll')}
          onPress={closingFirst(untickAll)}
        />
        <Disc
          testID="menu-copy-text"
          icon="copy-outline"
          label={t('outline.menu.copy')}
          onPress={closingFirst(() => copyAsText(store, top))}
        />
        <Disc
          testID="menu-edit"
          icon="create-outline"
          label={t(parentId === null ? 'outline.menu.editList' : 'outline.menu.editTask')}
          onPress={() =>
            sheet.show(parentId === null ? <ListSheet id={listId} /> : <TaskSheet id={parentId} />)
          }
        />
      </DiscRow>
    </SheetPage>
  );
}
