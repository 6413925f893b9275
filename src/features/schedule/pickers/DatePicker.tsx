import { partsOf, type Day } from '@/calendar';
import { Icon, Touchable, Txt } from '@/components';
import { formatMonth, t } from '@/i18n';
import { TOUCH_TARGET } from '@/theme';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { monthOf } from '../days';
import { DayGrid } from './DayGrid';
import { MonthGrid } from './MonthGrid';
import { PickerBar } from './PickerBar';

interface Props {
  value: Day | null;
  today: Day;
  color: string;
  onPick: (day: Day) => void;
}

/** A month of days. Its heading zooms out to the year, for dates that are far off. */
export function DatePicker({ onPick, ...shown }: Props) {
  const [month, setMonth] = useState(() => monthOf(shown.value ?? shown.today));
  const [zoomedOut, setZoomedOut] = useState(false);
  const { year } = partsOf(month);
  const title = zoomedOut ? String(year) : formatMonth(month);
  const step = zoomedOut ? 12 : 1;

  const zoomIn = (picked: Day) => {
    setMonth(picked);
    setZoomedOut(false);
  };

  return (
    <>
      <PickerBar
        back={{
          icon: 'chevron-back',
          label: t(zoomedOut ? 'schedule.picker.previousYear' : 'schedule.picker.previousMonth'),
          onPress: () => setMonth(monthOf(month, -step)),
        }}
        forward={{
          icon: 'chevron-forward',
          label: t(zoomedOut ? 'schedule.picker.nextYear' : 'schedule.picker.nextMonth'),
          onPress: () => setMonth(monthOf(month, step)),
        }}
      >
        <Touchable
          label={t(zoomedOut ? 'schedule.picker.showDays' : 'schedule.picker.showMonths', { title })}
          onPress={() => setZoomedOut(!zoomedOut)}
          style={styles.title}
        >
          <Txt variant="subheading">{title}</Txt>
          <Icon name={zoomedOut ? 'chevron-up' : 'chevron-down'} size={14} />
        </Touchable>
      </PickerBar>
      {zoomedOut ? (
        <MonthGrid year={year} onPick={zoomIn} {...shown} />
      ) : (
        <DayGrid month={month} onPick={onPick} {...shown} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
