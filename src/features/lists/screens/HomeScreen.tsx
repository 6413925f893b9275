import { Box, Button, EmptyState, GlyphButton, Rise, Screen, sheet, Txt } from '@/components';
import { CompletedCard } from '@/features/completed';
import { TodayCard } from '@/features/today';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { GUTTER, makeStyles, space, useTheme } from '@/theme';
import { listsInOrder } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { createContext, use, useState, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { NewListSheet } from '../components/NewListSheet';
import { ListGrid } from '../grid/ListGrid';

/** Something that the user must see before their lists. */
export const HomeNotice = createContext<ReactNode>(null);

const startList = () => sheet.show(<NewListSheet />);

export function HomeScreen() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { hue } = useTheme();
  const ids = useTaskState(({ tree }) => listsInOrder(tree).map((node) => node.list.id));
  const notice = use(HomeNotice);
  const [scrolled, setScrolled] = useState(false);

  const overview = (
    <>
      {notice}
      <Rise style={styles.shortcuts}>
        <TodayCard />
        <CompletedCard />
      </Rise>
    </>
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
      <Box style={[styles.header, scrolled && ids.length > 0 && styles.ruled]}>
        <Txt variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.4} style={styles.name}>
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
      </Box>
      {ids.length > 0 ? (
        <ListGrid ids={ids} onOffset={(offset) => setScrolled(offset > space.xs)}>
          {overview}
        </ListGrid>
      ) : (
        <ScrollView contentContainerStyle={styles.firstRun}>
          <Box style={styles.gutters}>{overview}</Box>
          <EmptyState title={t('lists.empty.title')} message={t('lists.empty.message')} color={hue('teal')}>
            <Button testID="new-list" label={t('lists.empty.action')} onPress={startList} />
          </EmptyState>
        </ScrollView>
      )}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: space.md,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  ruled: { borderColor: colors.edge },
  name: { flex: 1 },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md, paddingVertical: space.xs },
  firstRun: { flexGrow: 1 },
  gutters: { paddingHorizontal: GUTTER },
  newList: { marginHorizontal: GUTTER, marginTop: space.sm, marginBottom: space.md },
}));
