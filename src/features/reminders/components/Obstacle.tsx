import { Box, Chip, Txt } from '@/components';
import { t } from '@/i18n';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { useReminders } from './RemindersProvider';

interface Props {
  /** The system refused this reminder. */
  failed?: boolean;
  /** Leaves out the explanation. */
  brief?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Says what the system has put in a reminder's way, if anything, and offers to put that right. */
export function Obstacle({ failed, brief, style }: Props) {
  const { status, notifier, allow } = useReminders();
  const { permission, onTime } = useStore(status);
  const obstacle = permission !== 'granted' ? 'off' : failed ? 'failed' : onTime ? null : 'late';
  if (!obstacle) return null;
  const late = obstacle === 'late';
  return (
    <Box testID="reminder-notice" style={[styles.notice, style]}>
      <Box role="alert" style={styles.text}>
        <Txt variant="captionStrong" tone="danger">
          {t(`reminders.${obstacle}`)}
        </Txt>
        {!brief && (
          <Txt variant="caption" tone="inkSoft">
            {t(`reminders.${obstacle}Detail`)}
          </Txt>
        )}
      </Box>
      <Chip
        label={t(late || permission === 'undetermined' ? 'reminders.allow' : 'reminders.openSettings')}
        onPress={late ? notifier.exactAlarms?.openSettings : allow}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
