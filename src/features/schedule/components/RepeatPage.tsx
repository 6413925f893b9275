import type { LooseRepeat } from '@/calendar';
import { Icon, SectionLabel, SheetPage, Txt } from '@/components';
import { firstWeekday, formatWeekday, t } from '@/i18n';
import { makeStyles, space } from '@/theme';
import type { Id } from '@/tree';
import { View } from 'react-native';
import { weekFrom } from '../days';
import { Choice, ChoiceRow } from '../pickers/Choice';
import {
  rhythmOf,
  RHYTHMS,
  startingFrom,
  withInterval,
  withRhythm,
  withWeekdayToggled,
  type Rhythm,
} from '../repeatChoices';
import { useSchedule } from '../useSchedule';
import { IntervalStepper } from './IntervalStepper';
import { NextDates } from './NextDates';
import { PageButtons } from './PageButtons';

export function RepeatPage({ id }: { id: Id }) {
  const styles = useStyles();
  const schedule = useSchedule(id);
  if (!schedule) return null;
  const { task, rule, cameUndated, color, today, change } = schedule;

  const choose = (repeat: LooseRepeat | null) =>
    change(cameUndated ? startingFrom(today, repeat) : { repeat });

  const rhythmCell = (rhythm: Rhythm) => (
    <Choice
      key={rhythm}
      look="plate"
      label={t(`schedule.rhythm.${rhythm}`)}
      chosen={rhythm === rhythmOf(rule)}
      color={color}
      onPress={() => choose(withRhythm(rule, rhythm))}
    />
  );

  const weekdayCell = (weekday: number) => (
    <Choice
      key={weekday}
      role="checkbox"
      look="plate"
      text={formatWeekday(weekday, 'narrow')}
      label={formatWeekday(weekday, 'long')}
      chosen={rule?.weekdays?.includes(weekday) ?? false}
      color={color}
      onPress={() => choose(withWeekdayToggled(rule, weekday))}
    />
  );

  return (
    <SheetPage title={t('schedule.repeat')} footer={<PageButtons />}>
      <View role="radiogroup" aria-label={t('schedule.repeat')}>
        <ChoiceRow>{RHYTHMS.slice(0, 3).map(rhythmCell)}</ChoiceRow>
        <ChoiceRow>{RHYTHMS.slice(3).map(rhythmCell)}</ChoiceRow>
      </View>
      <SectionLabel title={t('schedule.weekdays')} />
      <ChoiceRow role="group" aria-label={t('schedule.weekdays')}>
        {weekFrom(firstWeekday()).map(weekdayCell)}
      </ChoiceRow>
      {rule && task.dueDate ? (
        <View style={styles.details}>
          <IntervalStepper
            rule={rule}
            color={color}
            onChange={(interval) => choose(withInterval(rule, interval))}
          />
          <SectionLabel title={t('schedule.nextDates')} style={styles.nextDates} />
          <NextDates rule={rule} due={task.dueDate} today={today} color={color} />
        </View>
      ) : (
        <View style={[styles.details, styles.empty]}>
          <Icon name="repeat" size={26} color={color} />
          <Txt variant="caption" tone="inkSoft" style={styles.explanation}>
            {t('schedule.noNextDates')}
          </Txt>
        </View>
      )}
    </SheetPage>
  );
}

const useStyles = makeStyles((colors) => ({
  // One height with or without a rule, so that the choices above stay under the thumb.
  details: {
    minHeight: 150,
    marginTop: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
  nextDates: { paddingTop: space.md },
  empty: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  explanation: { maxWidth: 260, textAlign: 'center' },
}));
