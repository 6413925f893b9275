import { partsOf, type Day } from '@/calendar';
import { Box, Txt } from '@/components';
import { firstWeekday, formatMonth, formatDay, formatWeekday, t } from '@/i18n';
import { space, TOUCH_TARGET } from '@/theme';
import { StyleSheet } from 'react-native';
import { monthOf, weekFrom, weeksOf } from '../days';
import { Choice, ChoiceRow, LARGEST_TEXT } from './Choice';

interface Props {
  month: Day;
  value: Day | null;
  today: Day;
  color: string;
  onPick: (day: Day) => void;
}

export function DayGrid({ month, value, today, color, onPick }: Props) {
  const first = firstWeekday();
  const cell = (day: Day, place: number) => {
    const name = formatDay(day, today, 'long');
    return (
      <Choice
        key={place}
        testID={`day-${day}`}
        text={String(partsOf(day).date)}
        label={day === today ? t('schedule.picker.today', { day: name }) : name}
        chosen={day === value}
        look={day === today ? 'ringed' : monthOf(day) === month ? 'plain' : 'quiet'}
        color={color}
        onPress={() => onPick(day)}
      />
    );
  };
  return (
    <Box role="radiogroup" aria-label={formatMonth(month)}>
      <ChoiceRow aria-hidden>
        {weekFrom(first).map((weekday) => (
          <Txt
            key={weekday}
            variant="label"
            tone="inkQuiet"
            numberOfLines={1}
            maxFontSizeMultiplier={LARGEST_TEXT}
            style={styles.weekday}
          >
            {formatWeekday(weekday)}
          </Txt>
        ))}
      </ChoiceRow>
      {weeksOf(month, first).map((week, index) => (
        <ChoiceRow key={index}>{week.map(cell)}</ChoiceRow>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({
  weekday: {
    flex: 1,
    minWidth: TOUCH_TARGET,
    paddingVertical: space.xs,
    letterSpacing: 1,
    textAlign: 'center',
  },
});
