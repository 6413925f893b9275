import { Box, Field, Hint, Txt } from '@/components';
import { t } from '@/i18n';
import { GUTTER, makeStyles, radius, space, typeface } from '@/theme';
import { useWindowDimensions } from 'react-native';
import { BOX, type Paste } from '../usePaste';

const EXCERPT_LENGTH = 400;
const FOUR_LINES = 112;

export function PasteBox({ paste, color }: { paste: Paste; color: string }) {
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height / 4;
  return (
    <Box style={styles.box}>
      {paste.editable ? (
        <Field
          testID="paste-input"
          label={t('paste.input')}
          placeholder={t('paste.placeholder')}
          value={paste.text}
          onChangeText={paste.type}
          intercept={paste.takeIfLong}
          capacity={BOX.characters}
          invalid={paste.message !== null}
          color={color}
          maxHeight={maxHeight}
          style={[styles.text, { minHeight: Math.min(FOUR_LINES, maxHeight) }]}
        />
      ) : (
        <>
          <Box style={[styles.excerpt, { maxHeight }]}>
            <Txt tone="inkSoft" numberOfLines={3} style={styles.text}>
              {paste.text.slice(0, EXCERPT_LENGTH)}
            </Txt>
          </Box>
          <Hint quiet>{t('paste.tooLongToEdit')}</Hint>
        </>
      )}
      {paste.message !== null && <Hint>{paste.message}</Hint>}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  box: { paddingHorizontal: GUTTER, paddingTop: space.sm },
  // The typeface would join "---" and "**" into other shapes.
  text: { fontFamily: typeface.mono, fontSize: 13, fontVariant: ['no-contextual'] },
  excerpt: { padding: space.md, borderRadius: radius.md, backgroundColor: colors.raised, overflow: 'hidden' },
}));
