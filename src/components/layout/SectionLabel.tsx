import { space } from '@/theme';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Box } from '../plain/elements';
import { Txt, type Tinted } from '../Txt';

interface Props extends Tinted {
  title: string;
  /** A count or summary at the far end. */
  note?: string;
  style?: StyleProp<ViewStyle>;
}

export const SectionLabel = ({ title, note, tone = 'inkQuiet', color, style }: Props) => (
  <Box style={[styles.row, style]}>
    <Txt
      variant="label"
      role="heading"
      aria-level={2}
      tone={tone}
      color={color}
      numberOfLines={1}
      style={styles.title}
    >
      {title}
    </Txt>
    {note !== undefined && (
      <Txt variant="label" tone={tone} color={color}>
        {note}
      </Txt>
    )}
  </Box>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.md,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  title: { flexShrink: 1 },
});
