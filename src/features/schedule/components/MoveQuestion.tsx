import { asksAboutMove, editSchedule, nextOccurrence, wallClockOf } from '@/calendar';
import { ignoreSecondTap, Touchable, Txt, type TouchableProps } from '@/components';
import { useAnnouncement } from '@/components/messages/useAnnouncement';
import { describeRepeat, formatDay, t } from '@/i18n';
import { radius, space, TOUCH_TARGET, withAlpha } from '@/theme';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ScheduleEditor } from '../useSchedule';

interface AnswerProps extends Pick<TouchableProps, 'testID' | 'onPress'> {
  title: string;
  outcome: string;
  color: string;
}

const Answer = ({ title, outcome, color, ...props }: AnswerProps) => (
  <Touchable
    label={`${title}, ${outcome}`}
    style={[styles.answer, { backgroundColor: withAlpha(color, 0.08), borderColor: withAlpha(color, 0.6) }]}
    {...props}
  >
    <Txt variant="strong" color={color}>
      {title}
    </Txt>
    <Txt variant="caption" tone="inkSoft">
      {outcome}
    </Txt>
  </Touchable>
);

function Question({ schedule, visit, color, now, today, change }: ScheduleEditor) {
  const question = t('schedule.move.question');
  useAnnouncement(question);
  // The sheet grows to make room, which can put an answer under the finger.
  useEffect(() => ignoreSecondTap(), []);
  const next = nextOccurrence(schedule.repeat!, schedule.dueDate!);
  const rule = describeRepeat(editSchedule(schedule, { fromNowOn: true }, wallClockOf(now), visit).repeat!);
  return (
    <View role="group" aria-label={question} style={styles.question}>
      <Txt role="alert" variant="caption" tone="inkSoft">
        {question}
      </Txt>
      <View style={styles.answers}>
        <Answer
          testID="repeat-this-time"
          title={t('schedule.move.thisTime')}
          outcome={t('schedule.move.then', { day: formatDay(next, today) })}
          color={color}
          onPress={() => {
            ignoreSecondTap();
            change({ fromNowOn: false });
          }}
        />
        <Answer
          testID="repeat-from-now"
          title={t('schedule.move.fromNowOn')}
          outcome={rule}
          color={color}
          onPress={() => {
            ignoreSecondTap();
            change({ fromNowOn: true }, { announce: () => t('schedule.move.changed', { rule }) });
          }}
        />
      </View>
    </View>
  );
}

/** Shows once a picked date does not fit the rule. It blocks nothing: left alone, the move is just this time. */
export const MoveQuestion = (editor: ScheduleEditor) =>
  asksAboutMove(editor.schedule, editor.visit) && <Question {...editor} />;

const styles = StyleSheet.create({
  question: { gap: space.sm, paddingBottom: space.md },
  answers: { flexDirection: 'row', gap: space.sm },
  answer: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 10,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
});
