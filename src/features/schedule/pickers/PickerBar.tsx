import { GlyphButton } from '@/components';
import { space } from '@/theme';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

type Step = ComponentProps<typeof GlyphButton>;

interface Props {
  back: Step;
  forward: Step;
  children: ReactNode;
}

/** A picker's heading, with a step back and a step forward. */
export const PickerBar = ({ back, forward, children }: Props) => (
  <View style={styles.bar}>
    <View aria-live="polite" style={styles.heading}>
      {children}
    </View>
    <GlyphButton bare {...back} />
    <GlyphButton bare {...forward} />
  </View>
);

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingLeft: space.sm },
  heading: { flex: 1, alignItems: 'flex-start' },
});
