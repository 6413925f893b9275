import { Box, Icon, Touchable } from '@/components';
import { t } from '@/i18n';
import { HUES, radius, space, tintsOf, TOUCH_TARGET, useTheme, type Hue } from '@/theme';
import { StyleSheet } from 'react-native';

export function HuePicker({ color, onPick }: { color: string; onPick: (color: string) => void }) {
  const { hue, shade, scheme } = useTheme();
  return (
    <Box role="radiogroup" aria-label={t('lists.colour')} style={styles.grid}>
      {(Object.keys(HUES) as Hue[]).map((name) => {
        const chosen = hue(name) === shade(color);
        const { vivid } = tintsOf(hue(name), scheme);
        return (
          <Touchable
            key={name}
            role="radio"
            aria-checked={chosen}
            label={t(`lists.hues.${name}`)}
            onPress={() => onPick(HUES[name].dark)}
            style={[styles.ring, chosen && { borderColor: vivid }]}
          >
            <Box style={[styles.swatch, { backgroundColor: vivid }]}>
              {chosen && <Icon name="checkmark-sharp" tone="onColor" />}
            </Box>
          </Touchable>
        );
      })}
    </Box>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginHorizontal: -space.xs },
  ring: {
    flexGrow: 1,
    flexBasis: '22%',
    height: TOUCH_TARGET + 2,
    padding: 3,
    borderRadius: radius.md + 1,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
});
