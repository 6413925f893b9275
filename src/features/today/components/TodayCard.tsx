import { ShortcutCard } from '@/components';
import { t } from '@/i18n';
import { useToday, useTree } from '@/state';
import { useTheme } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { countAgenda, type Section } from '../agenda';

function summarise({ overdue, today, week }: Record<Section, number>): string | null {
  if (today > 0) return t('today.due', { total: today });
  if (overdue > 0) return null;
  return week > 0 ? t('today.comingUp', { total: week }) : t('today.nothing');
}

export function TodayCard() {
  const navigation = useNavigation();
  const { hue } = useTheme();
  const tree = useTree();
  const today = useToday();
  const counts = countAgenda(tree, today);
  return (
    <ShortcutCard
      testID="open-today"
      icon="sunny-outline"
      color={hue('amber')}
      title={t('today.title')}
      summary={summarise(counts)}
      warning={counts.overdue > 0 ? t('today.overdue', { total: counts.overdue }) : null}
      onPress={() => navigation.navigate('Today')}
    />
  );
}
