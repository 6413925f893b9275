import { Box, OptionRow, Txt, type IconName } from '@/components';
import { t } from '@/i18n';
import { space, useTheme } from '@/theme';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useJob, type Job } from '../job';

interface Props {
  testID: string;
  icon: IconName;
  title: string;
  caption: string;
  /** The jobs whose progress it shows. */
  jobs: readonly Job[];
  onPress: () => void;
}

function Meter() {
  const { colors } = useTheme();
  const progress = useJob((state) => state.progress);
  return (
    <Box testID="backup-progress" style={styles.meter}>
      {progress !== null && (
        <Txt variant="counter" tone="inkSoft">
          {t('backup.percent', { percent: Math.floor(progress * 100) })}
        </Txt>
      )}
      <ActivityIndicator aria-hidden color={colors.actionInk} />
    </Box>
  );
}

/** A Settings row that starts long work, shows how it goes, and takes no tap meanwhile. */
export function JobRow({ jobs, caption, ...row }: Props) {
  const job = useJob((state) => state.job);
  const working = job !== null && jobs.includes(job);
  return (
    <OptionRow
      {...row}
      caption={working ? t(`backup.working.${job}`) : caption}
      accessory={working ? <Meter /> : undefined}
      disabled={job !== null}
    />
  );
}

const styles = StyleSheet.create({ meter: { flexDirection: 'row', alignItems: 'center', gap: space.sm } });
