import { dueClock, writeReminder, type WallClock } from '@/calendar';
import { sheet, SheetPage, Txt } from '@/components';
import { formatDue, formatTime, t } from '@/i18n';
import type { Id } from '@/tree';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockBefore, hasPassed, offsetOf, OFFSETS, suitsOffsets, type Offset } from '../reminderChoices';
import { describeOffset, describeReminder } from '../reminderPhrases';
import { useSchedule } from '../useSchedule';
import { RadioRow } from './RadioRow';
import { ReminderTimePage } from './ReminderTimePage';

/** Offsets from the due date. Where none could ring, it goes straight to picking a time. */
export function ReminderPage({ id }: { id: Id }) {
  const schedule = useSchedule(id);
  const [pickingTime, setPickingTime] = useState(false);
  if (!schedule) return null;
  const { task, color, now, today, change } = schedule;
  if (pickingTime || !task.dueDate || !suitsOffsets(task, now)) return <ReminderTimePage {...schedule} />;

  const due = dueClock(task.dueDate, task.dueTime);
  const current = offsetOf(task);
  const atOtherTime = task.reminderAt !== null && !current;

  const choose = (clock: WallClock | null) => {
    change({ reminderAt: clock && writeReminder(clock) });
    sheet.back();
  };

  const offsetRow = (offset: Offset) => {
    const clock = clockBefore(due, offset);
    return (
      <RadioRow
        key={offset.minutes}
        title={describeOffset(offset, task.dueTime)}
        detail={hasPassed(clock, now) ? t('schedule.passed') : formatDue(clock.day, clock.time, today)}
        chosen={offset === current}
        color={color}
        onPress={() => choose(clock)}
      />
    );
  };

  return (
    <SheetPage title={t('schedule.reminder')}>
      {!task.dueTime && (
        <Txt variant="caption" tone="inkSoft" style={styles.note}>
          {t('schedule.countsFrom', { time: formatTime(due.time) })}
        </Txt>
      )}
      <View role="radiogroup" aria-label={t('schedule.reminder')}>
        <RadioRow
          title={t('schedule.none')}
          chosen={!task.reminderAt}
          color={color}
          onPress={() => choose(null)}
        />
        {OFFSETS.map(offsetRow)}
        <RadioRow
          title={t('schedule.otherTime')}
          detail={atOtherTime ? describeReminder(task, today) : undefined}
          chosen={atOtherTime}
          color={color}
          trailing="chevron-forward"
          onPress={() => setPickingTime(true)}
        />
      </View>
    </SheetPage>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: 12 } });
