import { Box, Group, NavBar, Screen, Txt } from '@/components';
import { t } from '@/i18n';
import { GUTTER, space } from '@/theme';
import { ScrollView, StyleSheet } from 'react-native';
import privacy from '../../../../legal/privacy.json';

export const PrivacyScreen = () => (
  <Screen>
    <NavBar title={t('settings.privacy')} />
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Txt variant="heading">{privacy.intro}</Txt>
      <Group>
        {privacy.sections.map(({ heading, body }) => (
          <Box key={heading} style={styles.section}>
            <Txt variant="subheading" role="heading" aria-level={2}>
              {heading}
            </Txt>
            <Txt tone="inkSoft">{body}</Txt>
          </Box>
        ))}
      </Group>
    </ScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: GUTTER, paddingTop: space.md },
  section: { gap: space.xs, paddingVertical: space.md },
});
