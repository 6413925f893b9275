import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  children: string;
  /** Information, not a problem. */
  quiet?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A line beside a field that says what is wrong with it. */
export function Hint({ children, quiet, style }: Props) {
  useAnnouncement(children);
  const tone = quiet ? 'inkSoft' : 'danger';
  return (
    <Box role="alert" style={[styles.row, style]}>
      <Icon name={quiet ? 'information-circle-outline' : 'alert-circle-outline'} size={16} tone={tone} />
      <Txt variant="caption" tone={tone} style={styles.text}>
        {children}
      </Txt>
    </Box>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingVertical: 6 },
  text: { flex: 1 },
});
