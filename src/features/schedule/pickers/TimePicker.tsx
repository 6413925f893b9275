import { makeTime, twoDigits, type Time } from '@/calendar';
import { Box, Txt } from '@/components';
import { formatTime, t, uses24HourClock } from '@/i18n';
import { makeStyles, space, TOUCH_TARGET } from '@/theme';
import type { ReactNode } from 'react';
import { range } from '../days';
import { hourOf, minuteOf, nudged } from '../times';
import { Choice, ChoiceRow } from './Choice';
import { PickerBar } from './PickerBar';

const COLUMNS = 6;
const MINUTE_STEP = 5;

interface BandProps {
  title: string;
  cells: number;
  cell: (index: number) => ReactNode;
}

function Band({ title, cells, cell }: BandProps) {
  const styles = useStyles();
  return (
    <Box role="radiogroup" aria-label={title} style={styles.band}>
      <Txt aria-hidden variant="label" tone="inkQuiet" maxFontSizeMultiplier={1} style={styles.title}>
        {title}
      </Txt>
      <Box style={styles.cells}>
        {range(cells / COLUMNS).map((row) => (
          <ChoiceRow key={row}>{range(COLUMNS).map((column) => cell(row * COLUMNS + column))}</ChoiceRow>
        ))}
      </Box>
    </Box>
  );
}

interface Props {
  value: Time | null;
  color: string;
  onPick: (time: Time) => void;
}

/** One tap for the hour, and one more unless it is on the hour. The steps reach the minutes between. */
export function TimePicker({ value, color, onPick }: Props) {
  const time = value ?? '09:00';

  const hourCell = (hour: number) => (
    <Choice
      key={hour}
      testID={`hour-${hour}`}
      text={uses24HourClock() ? twoDigits(hour) : String(hour % 12 || 12)}
      label={formatTime(makeTime(hour, minuteOf(time)))}
      chosen={value !== null && hour === hourOf(value)}
      color={color}
      onPress={() => onPick(makeTime(hour, minuteOf(time)))}
    />
  );

  const minuteCell = (minute: number) => (
    <Choice
      key={minute}
      testID={`minute-${minute}`}
      text={twoDigits(minute)}
      label={t('schedule.picker.minutes', { minute: twoDigits(minute) })}
      chosen={value !== null && minute === minuteOf(value)}
      color={color}
      onPress={() => onPick(makeTime(hourOf(time), minute))}
    />
  );

  const step = (minutes: number) => ({ disabled: !value, onPress: () => onPick(nudged(time, minutes)) });

  return (
    <>
      <PickerBar
        back={{ icon: 'remove', label: t('schedule.picker.earlier'), ...step(-1) }}
        forward={{ icon: 'add', label: t('schedule.picker.later'), ...step(1) }}
      >
        <Txt variant="subheading" tone={value ? 'ink' : 'inkSoft'}>
          {value ? formatTime(value) : t('schedule.picker.anyTime')}
        </Txt>
      </PickerBar>
      {uses24HourClock() ? (
        <Band title={t('schedule.picker.hour')} cells={24} cell={hourCell} />
      ) : (
        <>
          <Band title={t('schedule.picker.am')} cells={12} cell={hourCell} />
          <Band title={t('schedule.picker.pm')} cells={12} cell={(index) => hourCell(12 + index)} />
        </>
      )}
      <Band
        title={t('schedule.picker.minute')}
        cells={60 / MINUTE_STEP}
        cell={(index) => minuteCell(index * MINUTE_STEP)}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  band: {
    flexDirection: 'row',
    paddingTop: space.xs,
    paddingBottom: 3,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
  title: { width: TOUCH_TARGET, paddingTop: space.md, paddingLeft: space.sm, letterSpacing: 1 },
  cells: { flex: 1 },
}));
