import type { Day, Time } from '@/calendar';
import { Box, Icon, Touchable, Txt, type IconName } from '@/components';
import { formatDue, formatTime, t } from '@/i18n';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { useState } from 'react';
import { DatePicker } from './DatePicker';
import { TimePicker } from './TimePicker';

type Part = 'date' | 'time';

interface Props {
  day: Day | null;
  time: Time | null;
  today: Day;
  color: string;
  /** Picking a day leads on to the time. */
  needsTime?: boolean;
  onPickDay: (day: Day) => void;
  onPickTime: (time: Time) => void;
}

/** Two tabs that show what is picked, over the picker for one of them. */
export function DateTimePicker({ day, time, today, color, needsTime, onPickDay, onPickTime }: Props) {
  const styles = useStyles();
  const [showing, setShowing] = useState<Part>('date');

  const tab = (part: Part, icon: IconName, value: string | null, prompt: string) => (
    <Touchable
      testID={`picker-${part}`}
      role="tab"
      aria-selected={part === showing}
      label={`${t(`schedule.picker.${part}`)}, ${value ?? prompt}`}
      onPress={() => setShowing(part)}
      style={[styles.tab, part === showing && [styles.selected, { borderColor: color }]]}
    >
      <Icon name={icon} size={16} color={part === showing ? color : undefined} />
      <Txt variant="strong" tone={value ? 'ink' : 'inkSoft'} style={styles.value}>
        {value ?? prompt}
      </Txt>
    </Touchable>
  );

  const pickDay = (picked: Day) => {
    onPickDay(picked);
    if (needsTime) setShowing('time');
  };

  return (
    <>
      <Box role="tablist" style={styles.tabs}>
        {tab(
          'date',
          'calendar-clear-outline',
          day && formatDue(day, null, today),
          t('schedule.picker.noDate'),
        )}
        {tab('time', 'time-outline', time && formatTime(time), t('schedule.picker.noTime'))}
      </Box>
      <Box style={styles.picker}>
        {showing === 'date' ? (
          <DatePicker value={day} today={today} color={color} onPick={pickDay} />
        ) : (
          <TimePicker value={time} color={color} onPick={onPickTime} />
        )}
      </Box>
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  tabs: {
    flexDirection: 'row',
    marginBottom: space.sm,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  tab: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.panel },
  value: { flexShrink: 1 },
  // As tall as a month, so that the sheet keeps its height whichever picker shows.
  picker: { minHeight: 7 * TOUCH_TARGET + 24 },
}));
