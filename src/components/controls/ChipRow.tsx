import { StyleSheet } from 'react-native';
import { Box } from '../plain/elements';
import type { BoxProps } from '../plain/props';

export const ChipRow = ({ style, ...props }: BoxProps) => <Box style={[styles.row, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
