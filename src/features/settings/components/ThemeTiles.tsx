import { Box, Sketch, SKETCHES, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useRecord } from '@/state';
import { HUES, makeStyles, radius, SCHEME_COLORS, space, THEME_CHOICES, type ThemeChoice } from '@/theme';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { SETTINGS } from '../settingsRecord';

/** Between teal's two shades, to show on both halves of the System tile. */
const MID_TEAL = '#17a394';

const PREVIEWS: Record<ThemeChoice, { page: string; line: string }> = {
  system: { page: SCHEME_COLORS.light.canvas, line: MID_TEAL },
  light: { page: SCHEME_COLORS.light.canvas, line: HUES.teal.light },
  dark: { page: SCHEME_COLORS.dark.canvas, line: HUES.teal.dark },
};

export function ThemeTiles() {
  const styles = useStyles();
  const [{ theme }, update] = useRecord(SETTINGS);
  return (
    <Box role="radiogroup" aria-label={t('settings.theme')} style={styles.tiles}>
      {THEME_CHOICES.map((choice) => (
        <Touchable
          key={choice}
          testID={`theme-${choice}`}
          role="radio"
          aria-checked={choice === theme}
          label={t(`settings.themes.${choice}`)}
          onPress={() => update({ theme: choice })}
          style={styles.slot}
        >
          <Box style={[styles.tile, choice === theme && styles.chosen]}>
            <Box style={[styles.preview, { backgroundColor: PREVIEWS[choice].page }]}>
              {choice === 'system' && (
                <Svg
                  width="100%"
                  height="100%"
                  viewBox="0 0 100 100"
                  preserveAspectRatio="none"
                  style={StyleSheet.absoluteFill}
                >
                  <Path d="M70 0H100V100H30z" fill={PREVIEWS.dark.page} />
                </Svg>
              )}
              <Box style={styles.sketch}>
                <Sketch rows={SKETCHES.underWay} color={PREVIEWS[choice].line} width={76} />
              </Box>
            </Box>
            <Txt
              variant="captionStrong"
              tone={choice === theme ? 'ink' : 'inkSoft'}
              maxFontSizeMultiplier={1.6}
              style={styles.name}
            >
              {t(`settings.themes.${choice}`)}
            </Txt>
          </Box>
        </Touchable>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  tiles: { flexDirection: 'row', gap: space.sm, paddingVertical: space.md },
  slot: { flex: 1 },
  tile: {
    gap: 6,
    padding: 6,
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.raised,
  },
  chosen: { borderColor: colors.actionInk },
  preview: {
    height: 80,
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.edge,
    overflow: 'hidden',
  },
  sketch: { alignItems: 'center' },
  name: { marginHorizontal: -6, textAlign: 'center' },
}));
