import { Box, Button, sheet } from '@/components';
import { t } from '@/i18n';
import { space } from '@/theme';
import { StyleSheet } from 'react-native';

interface Clearing {
  label: string;
  disabled: boolean;
  onPress: () => void;
}

/** A page's footer. Done only goes back, because every choice is already saved. */
export const PageButtons = ({ color, clearings = [] }: { color: string; clearings?: Clearing[] }) => (
  <Box style={styles.row}>
    {clearings.map((clearing) => (
      <Button key={clearing.label} kind="secondary" style={styles.button} {...clearing} />
    ))}
    <Button label={t('common.done')} color={color} onPress={sheet.back} style={styles.button} />
  </Box>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
