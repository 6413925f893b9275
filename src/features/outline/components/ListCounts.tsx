import { Txt } from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import type { Id } from '@/tree';

export function ListCounts({ listId }: { listId: Id }) {
  const counts = useTaskState(({ tree }) => {
    const node = tree.lists.get(listId);
    return { open: node?.openCount ?? 0, done: node?.doneCount ?? 0 };
  });
  return (
    <Txt testID="list-counts" variant="label" tone="inkSoft">
      {t('outline.counts', counts)}
    </Txt>
  );
}
