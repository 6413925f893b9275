import { space } from '@/theme';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const DiscRow = ({ children }: { children: ReactNode }) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: -space.md, paddingTop: space.md, paddingBottom: 6 },
});
