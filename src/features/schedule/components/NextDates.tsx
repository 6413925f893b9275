import { weekdayOf, type Day, type Repeat } from '@/calendar';
import { Box, Txt } from '@/components';
import { formatDay, formatWeekday, t } from '@/i18n';
import { makeStyles, space } from '@/theme';
import { View } from 'react-native';
import { occurrences } from '../repeatChoices';

const SHOWN = 3;

interface Props {
  rule: Repeat;
  due: Day;
  today: Day;
  color: string;
}

/** Where a rule leads, as stops along the app's line. */
export function NextDates({ rule, due, today, color }: Props) {
  const styles = useStyles();
  return (
    <Box role="list" aria-label={t('schedule.nextDates')} style={styles.row}>
      {occurrences(rule, due, SHOWN).map((day, index) => (
        <View key={index} role="listitem" accessible style={styles.stop}>
          <Box style={styles.track}>
            <Box style={[styles.ring, index === 0 && { borderColor: color, backgroundColor: color }]} />
            <Box style={styles.line} />
          </Box>
          <Txt testID="next-date" variant="captionStrong">
            {formatDay(day, today, 'short')}
          </Txt>
          <Txt variant="caption" tone="inkSoft">
            {formatWeekday(weekdayOf(day))}
          </Txt>
        </View>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row' },
  stop: { flex: 1 },
  track: { flexDirection: 'row', alignItems: 'center', paddingBottom: space.xs },
  ring: { width: 12, height: 12, borderRadius: 6, borderWidth: 1.5, borderColor: colors.rail },
  line: { flex: 1, height: 1.5, backgroundColor: colors.line },
}));
