import type { LooseRepeat } from '@/calendar';
import { Box, Icon, SheetPage, Txt } from '@/components';
import { describeRepeat, t } from '@/i18n';
import { makeStyles, radius, space } from '@/theme';
import type { Id } from '@/tree';
import { Choice, ChoiceRow } from '../pickers/Choice';
import { rhythmOf, RHYTHMS, withInterval, withRhythm, type Rhythm } from '../repeatChoices';
import { useSchedule } from '../useSchedule';
import { IntervalStepper } from './IntervalStepper';
import { NextDates } from './NextDates';
import { PageButtons } from './PageButtons';
import { MonthDays, Weekdays } from './RepeatDays';

export function RepeatPage({ id }: { id: Id }) {
  const styles = useStyles();
  const editor = useSchedule(id);
  if (!editor) return null;
  const { schedule, visit, color, today, change } = editor;
  const { repeat: rule, dueDate } = schedule;
  const outset = visit.beforeRuleEdits ?? schedule;
  const ruleDay = outset.repeat?.movedFrom ?? outset.dueDate;
  const choose = (repeat: LooseRepeat | null) => change({ repeat });

  const rhythmCell = (rhythm: Rhythm) => (
    <Choice
      key={rhythm}
      look="plate"
      label={t(`schedule.rhythm.${rhythm}`)}
      chosen={rhythm === rhythmOf(rule)}
      color={color}
      onPress={() => choose(withRhythm(rhythm === rhythmOf(rule) ? rule : outset.repeat, rhythm))}
    />
  );

  return (
    <SheetPage title={t('schedule.repeat')} footer={<PageButtons color={color} />}>
      <Box role="radiogroup" aria-label={t('schedule.repeat')}>
        <ChoiceRow>{RHYTHMS.slice(0, 3).map(rhythmCell)}</ChoiceRow>
        <ChoiceRow>{RHYTHMS.slice(3).map(rhythmCell)}</ChoiceRow>
      </Box>
      {rule && dueDate ? (
        <Box style={styles.details}>
          <IntervalStepper
            rule={rule}
            color={color}
            onChange={(interval) => choose(withInterval(rule, interval))}
          />
          <Box style={styles.days}>
            {rule.freq === 'weekly' && <Weekdays rule={rule} color={color} onChange={choose} />}
            {rule.freq === 'monthly' && (
              <MonthDays rule={rule} day={ruleDay ?? dueDate} color={color} onChange={choose} />
            )}
          </Box>
          <Box style={styles.outcome}>
            <Txt testID="repeat-name" aria-live="polite" variant="subheading">
              {describeRepeat(rule)}
            </Txt>
            <NextDates rule={rule} due={dueDate} today={today} color={color} />
          </Box>
        </Box>
      ) : (
        <Box style={[styles.details, styles.empty]}>
          <Icon name="repeat" size={26} color={color} />
          <Txt variant="caption" tone="inkSoft" style={styles.explanation}>
            {t('schedule.noNextDates')}
          </Txt>
        </Box>
      )}
    </SheetPage>
  );
}

const useStyles = makeStyles((colors) => ({
  // One height for every rhythm, so that the choices above stay under the thumb.
  details: {
    minHeight: 246,
    marginTop: space.md,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
  days: { paddingVertical: space.sm },
  outcome: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 12,
    padding: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  empty: { alignItems: 'center', justifyContent: 'center', gap: space.xs },
  explanation: { maxWidth: 260, textAlign: 'center' },
}));
