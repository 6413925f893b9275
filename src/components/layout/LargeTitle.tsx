import { GUTTER, space } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';

/** Heads a scrolling screen, with one line of its own beneath. */
export const LargeTitle = ({ title, children }: { title: string; children?: ReactNode }) => (
  <Box style={styles.block}>
    <Txt variant="title" role="heading" numberOfLines={3} style={styles.title}>
      {title}
    </Txt>
    {children}
  </Box>
);

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingHorizontal: GUTTER, paddingTop: 6, paddingBottom: 10 },
  title: { textAlign: 'left' },
});
