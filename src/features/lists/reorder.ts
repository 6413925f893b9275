import { t } from '@/i18n';
import type { TaskStore } from '@/state';
import { moveList, type Id } from '@/tree';

export function reorderList(store: TaskStore, id: Id, index: number): void {
  store.commit(moveList(id, index), {
    announce: ({ lists }) => t('lists.moved', { name: lists[0]?.after?.name }),
  });
}
