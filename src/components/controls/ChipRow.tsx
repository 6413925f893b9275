import { StyleSheet, View, type ViewProps } from 'react-native';

export const ChipRow = ({ style, ...props }: ViewProps) => <View style={[styles.row, style]} {...props} />;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
});
