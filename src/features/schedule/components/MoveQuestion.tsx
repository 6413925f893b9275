import { asksAboutMove, editSchedule, nextOccurrence, wallClockOf } from '@/calendar';
import { Box, ignoreSecondTap, Touchable, Txt, useAnnouncement } from '@/components';
import { describeRepeat, formatDay, t } from '@/i18n';
import { makeStyles, radius, space, TOUCH_TARGET } from '@/theme';
import { useEffect } from 'react';
import type { ScheduleEditor } from '../useSchedule';

function Question({ schedule, visit, color, now, today, change }: ScheduleEditor) {
  const styles = useStyles();
  const question = t('schedule.move.question');
  useAnnouncement(question);
  // The sheet grows to make room, which can put an answer under the finger.
  useEffect(() => ignoreSecondTap(), []);
  const day = formatDay(nextOccurrence(schedule.repeat!, schedule.dueDate!), today);
  const rule = describeRepeat(editSchedule(schedule, { fromNowOn: true }, wallClockOf(now), visit).repeat!);

  const answer = (testID: string, fromNowOn: boolean, title: string, outcome: string) => (
    <Touchable
      testID={testID}
      label={`${title}, ${outcome}`}
      style={styles.answer}
      onPress={() => {
        ignoreSecondTap();
        change({ fromNowOn }, { announce: () => (fromNowOn ? t('schedule.move.changed', { rule }) : null) });
      }}
    >
      <Txt variant="strong" color={color}>
        {title}
      </Txt>
      <Txt variant="caption" tone="inkSoft">
        {outcome}
      </Txt>
    </Touchable>
  );

  return (
    <Box role="group" aria-label={question} style={styles.question}>
      <Txt role="alert" variant="captionStrong">
        {question}
      </Txt>
      <Box style={styles.answers}>
        {answer('repeat-this-time', false, t('schedule.move.thisTime'), t('schedule.move.then', { day }))}
        {answer('repeat-from-now', true, t('schedule.move.fromNowOn'), rule)}
      </Box>
    </Box>
  );
}

/** Shows once a picked date does not fit the rule. It blocks nothing: left alone, the move is just this time. */
export const MoveQuestion = (editor: ScheduleEditor) =>
  asksAboutMove(editor.schedule, editor.visit) && <Question {...editor} />;

const useStyles = makeStyles((colors) => ({
  question: { gap: space.sm, paddingBottom: space.md },
  answers: { flexDirection: 'row', gap: space.sm },
  answer: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.raised,
  },
}));
