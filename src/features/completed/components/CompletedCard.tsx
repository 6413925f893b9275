import { ShortcutCard } from '@/components';
import { t } from '@/i18n';
import { useTree } from '@/state';
import { useTheme } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { totalFinished } from '../finished';

export function CompletedCard() {
  const navigation = useNavigation();
  const { hue } = useTheme();
  const tree = useTree();
  const total = totalFinished(tree);
  return (
    <ShortcutCard
      testID="open-completed"
      icon="checkmark-done"
      color={hue('green')}
      title={t('completed.title')}
      summary={total > 0 ? t('completed.done', { total }) : t('completed.nothing')}
      onPress={() => navigation.navigate('Completed')}
    />
  );
}
