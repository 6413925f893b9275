import { Box, GlyphButton } from '@/components';
import { space } from '@/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

type Step = ComponentProps<typeof GlyphButton>;

interface Props {
  back: Step;
  forward: Step;
  children: ReactNode;
}

/** A picker's heading, with a step back and a step forward. */
export const PickerBar = ({ back, forward, children }: Props) => (
  <Box style={styles.bar}>
    <Box aria-live="polite" style={styles.heading}>
      {children}
    </Box>
    <GlyphButton bare {...back} />
    <GlyphButton bare {...forward} />
  </Box>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm },
  heading: { flex: 1, alignItems: 'flex-start' },
});
