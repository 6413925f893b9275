import { space } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Box } from '../plain/elements';

export const DiscRow = ({ children }: { children: ReactNode }) => <Box style={styles.row}>{children}</Box>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.md, paddingTop: space.md, paddingBottom: 6 },
});
