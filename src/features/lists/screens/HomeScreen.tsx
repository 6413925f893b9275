import { Button, EmptyState, GlyphButton, Rise, Screen, sheet, Txt } from '@/components';
import { CompletedCard } from '@/features/completed';
import { TodayCard } from '@/features/today';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { GUTTER, space, useTheme } from '@/theme';
import { listsInOrder } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListGrid } from '../components/ListGrid';
import { NewListSheet } from '../components/NewListSheet';

const startList = () => sheet.show(<NewListSheet />);

export function HomeScreen() {
  const navigation = useNavigation();
  const { hue } = useTheme();
  const ids = useTaskState(({ tree }) => listsInOrder(tree).map((node) => node.list.id));

  const shortcuts = (
    <Rise style={styles.shortcuts}>
      <TodayCard />
      <CompletedCard />
    </Rise>
  );

  return (
    <Screen
      footer={
        ids.length > 0 && (
          <Button
            testID="new-list"
            icon="add"
            label={t('lists.new')}
            onPress={startList}
            style={styles.newList}
          />
        )
      }
    >
      <View style={styles.header}>
        <Txt variant="title" role="heading" numberOfLines={1} style={styles.name}>
          {t('common.appName')}
        </Txt>
        <GlyphButton
          testID="open-search"
          icon="search-outline"
          label={t('lists.search')}
          onPress={() => navigation.navigate('Search')}
        />
        <GlyphButton
          testID="open-settings"
          icon="settings-outline"
          label={t('lists.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      {ids.length > 0 ? (
        <ListGrid ids={ids}>{shortcuts}</ListGrid>
      ) : (
        <>
          <View style={styles.gutters}>{shortcuts}</View>
          <EmptyState title={t('lists.empty.title')} message={t('lists.empty.message')} color={hue('teal')}>
            <Button testID="new-list" label={t('lists.empty.action')} onPress={startList} />
          </EmptyState>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
  },
  name: { flex: 1 },
  shortcuts: { flexDirection: 'row', gap: space.md, paddingVertical: space.xs },
  gutters: { paddingHorizontal: GUTTER },
  newList: { marginHorizontal: GUTTER, marginTop: space.sm, marginBottom: space.md },
});
