import { Box, Group, LIST_END_SPACE, NavBar, OptionRow, Screen, SectionLabel, Txt } from '@/components';
import { AdFreeRow } from '@/features/ads';
import { ExportRow, ImportRow, SetAsideFiles } from '@/features/backup';
import { NotificationRows } from '@/features/reminders';
import { t } from '@/i18n';
import { GUTTER, space } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import app from '../../../../app.json';
import { ThemeTiles } from '../components/ThemeTiles';

export function SettingsScreen() {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavBar title={t('settings.title')} />
      <ScrollView contentContainerStyle={styles.content}>
        <SectionLabel title={t('settings.theme')} style={styles.first} />
        <Group>
          <ThemeTiles />
        </Group>
        <SectionLabel title={t('settings.data')} />
        <Group>
          <ExportRow />
          <ImportRow />
          <OptionRow
            testID="open-privacy"
            icon="lock-closed-outline"
            title={t('settings.privacy')}
            caption={t('settings.privacyCaption')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Group>
        <SetAsideFiles />
        <SectionLabel title={t('settings.reminders')} />
        <NotificationRows />
        <SectionLabel title={t('settings.ads')} />
        <Group>
          <AdFreeRow />
        </Group>
        <Box style={styles.about}>
          <Txt variant="subheading" tone="inkSoft">
            {t('common.appName')}
          </Txt>
          <Txt variant="counter" tone="inkQuiet">
            {t('settings.version', { version: app.expo.version })}
          </Txt>
        </Box>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: LIST_END_SPACE },
  first: { paddingTop: space.sm },
  about: { alignItems: 'center', paddingTop: space.xl },
});
