import { Button, sheet } from '@/components';
import { TaskCardsScreen } from '@/features/task';
import { t } from '@/i18n';
import { useTree } from '@/state';
import { useTheme } from '@/theme';
import { ClearSheet } from '../components/ClearSheet';
import { CompletedList } from '../components/CompletedList';
import { listCompleted } from '../listCompleted';

export function CompletedScreen() {
  const { hue } = useTheme();
  const tree = useTree();
  const { total, items, comingBack } = listCompleted(tree);
  return (
    <TaskCardsScreen
      title={t('completed.title')}
      subtitle={t('completed.done', { total })}
      color={hue('green')}
      hasItems={total > 0}
      empty={{ title: t('completed.emptyTitle'), message: t('completed.emptyMessage') }}
      action={
        <Button
          testID="clear-completed"
          kind="bar"
          icon="trash-outline"
          label={t('completed.clear')}
          onPress={() => sheet.show(<ClearSheet />)}
        />
      }
    >
      {(list) => <CompletedList items={items} comingBack={comingBack} {...list} />}
    </TaskCardsScreen>
  );
}
