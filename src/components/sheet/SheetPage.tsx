import { t } from '@/i18n';
import { GUTTER, space } from '@/theme';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { GlyphButton } from '../controls/GlyphButton';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import { useReportDrawn } from './CloseWhenEmpty';
import { sheet, useSheet } from './sheet';

interface Props {
  title: string;
  /** The page draws its own heading, and the title is only spoken. */
  headless?: boolean;
  /** The content is a list that scrolls itself, and gets all the height there is. */
  tall?: boolean;
  /** Stays in view while the content scrolls. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPage({ title, headless, tall, footer, children }: Props) {
  const nested = useSheet(({ pages }) => pages.length > 1);
  const { height } = useWindowDimensions();
  useReportDrawn();

  return (
    <Box role="dialog" aria-label={title} style={[styles.page, tall && { height }]}>
      {!headless && (
        <Box style={styles.header}>
          {nested && (
            <GlyphButton
              testID="sheet-back"
              icon="chevron-back"
              label={t('common.back')}
              onPress={sheet.back}
            />
          )}
          <Txt variant="heading" role="heading" style={styles.title}>
            {title}
          </Txt>
        </Box>
      )}
      {tall ? (
        children
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.body}
        >
          {children}
        </ScrollView>
      )}
      {footer !== undefined && <Box style={styles.footer}>{footer}</Box>}
    </Box>
  );
}

const styles = StyleSheet.create({
  page: { flexShrink: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: GUTTER,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  title: { flex: 1, textAlign: 'left' },
  body: { paddingHorizontal: GUTTER, paddingBottom: space.md },
  footer: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: space.lg },
});
