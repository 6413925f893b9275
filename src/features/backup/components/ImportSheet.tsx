import { Confirmation, Group, Icon, OptionRow, sheet, SheetPage, useSteadyWhileClosing } from '@/components';
import { t } from '@/i18n';
import { useTaskStore, useTree } from '@/state';
import { countProblem, LIMITS, type Tree } from '@/tree';
import type { Backup } from '../file/format';
import { describeSize } from '../phrases';
import { countCopies, mergeWith } from '../restore/merge';
import { replaceWith } from '../restore/replace';
import { runImport } from '../runImport';
import { BackupPreview } from './BackupPreview';

const compare = (tree: Tree, backup: Backup) => ({
  here: describeSize(tree),
  incoming: describeSize(backup.tree),
  copies: countCopies(tree, backup),
  total: tree.tasks.size + backup.tree.tasks.size,
});

/** Follows an Undo tapped above the sheet, but not the import itself, which lands as the sheet slides away. */
function useComparison(backup: Backup) {
  const tree = useTree();
  return useSteadyWhileClosing(compare(tree, backup));
}

function ReplaceConfirmation({ backup }: { backup: Backup }) {
  const store = useTaskStore();
  const { here, incoming } = useComparison(backup);
  return (
    <Confirmation
      title={t('backup.replaceTitle')}
      message={t('backup.replaceMessage', { here, incoming })}
      action={t('backup.replace')}
      onConfirm={() => runImport(store, replaceWith(backup), t('backup.replaced', { size: incoming }))}
    />
  );
}

/** Shows a backup that has passed its checks, and asks how to bring it in. */
export function ImportSheet({ backup }: { backup: Backup }) {
  const store = useTaskStore();
  const { incoming, copies, total } = useComparison(backup);
  const canMerge = !countProblem(total);

  function merge() {
    sheet.close();
    void runImport(store, mergeWith(backup), t('backup.merged', { size: incoming }));
  }

  return (
    <SheetPage title={t('backup.choose')}>
      <BackupPreview backup={backup} />
      <Group>
        <OptionRow
          testID="import-merge"
          icon="git-merge-outline"
          title={t('backup.merge')}
          caption={
            canMerge
              ? `${t('backup.mergeCaption')}\n${t('backup.copies', { count: copies })}`
              : t('backup.mergeTooMany', { total, tasks: LIMITS.tasks })
          }
          accessory={canMerge ? undefined : <Icon name="ban-outline" size={16} tone="danger" />}
          disabled={!canMerge}
          onPress={merge}
        />
        <OptionRow
          testID="import-replace"
          icon="swap-horizontal-outline"
          title={t('backup.replace')}
          caption={t('backup.replaceCaption')}
          onPress={() => sheet.show(<ReplaceConfirmation backup={backup} />)}
        />
      </Group>
    </SheetPage>
  );
}
