import { Box } from '@/components';
import { dayInMonth, type Day } from '@/calendar';
import { StyleSheet } from 'react-native';
import { monthOf, range } from '../days';
import { formatMonth } from '@/i18n';
import { Choice, ChoiceRow } from './Choice';

interface Props {
  year: number;
  value: Day | null;
  today: Day;
  color: string;
  onPick: (month: Day) => void;
}

export function MonthGrid({ year, value, today, color, onPick }: Props) {
  const cell = (month: Day) => (
    <Choice
      key={month}
      text={formatMonth(month, 'short')}
      label={formatMonth(month)}
      chosen={value !== null && month === monthOf(value)}
      look={month === monthOf(today) ? 'ringed' : 'plain'}
      color={color}
      onPress={() => onPick(month)}
    />
  );
  return (
    <Box role="radiogroup" aria-label={String(year)} style={styles.grow}>
      {range(4).map((quarter) => (
        <ChoiceRow key={quarter} style={styles.grow}>
          {range(3).map((place) => cell(dayInMonth(year, 3 * quarter + place + 1, 1)))}
        </ChoiceRow>
      ))}
    </Box>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 } });
