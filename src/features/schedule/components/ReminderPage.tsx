import { addMinutes, dueClock, hasPassed, REMINDER_OFFSETS, type SchedulePatch } from '@/calendar';
import { Box, sheet, SheetPage, Txt } from '@/components';
import { formatDue, formatTime, t } from '@/i18n';
import type { Id } from '@/tree';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { chosenOffset, suitsOffsets } from '../reminderChoices';
import { describeOffset, describeReminder } from '../reminderPhrases';
import { useSchedule } from '../useSchedule';
import { RadioRow } from './RadioRow';
import { ReminderTimePage } from './ReminderTimePage';

/** Offsets from the due date. Where none could ring, it goes straight to picking a time. */
export function ReminderPage({ id }: { id: Id }) {
  const editor = useSchedule(id);
  const [pickingTime, setPickingTime] = useState(false);
  if (!editor) return null;
  const { task, visit, color, now, today, change } = editor;
  if (pickingTime || !task.dueDate || !suitsOffsets(task, now)) return <ReminderTimePage {...editor} />;

  const due = dueClock(task.dueDate, task.dueTime);
  const current = chosenOffset(task, visit);
  const atOtherTime = task.reminderAt !== null && current === null;

  const choose = (patch: SchedulePatch) => {
    change(patch);
    sheet.back();
  };

  const offsetRow = (offset: number) => {
    const clock = addMinutes(due, -offset);
    return (
      <RadioRow
        key={offset}
        title={describeOffset(offset, task.dueTime)}
        detail={
          hasPassed(clock, now)
            ? t(task.repeatId ? 'schedule.fromNextTime' : 'schedule.passed')
            : formatDue(clock.day, clock.time, today)
        }
        chosen={offset === current}
        color={color}
        onPress={() => choose({ remindBefore: offset })}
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
      <Box role="radiogroup" aria-label={t('schedule.reminder')}>
        <RadioRow
          title={t('schedule.none')}
          chosen={!task.reminderAt}
          color={color}
          onPress={() => choose({ reminderAt: null })}
        />
        {REMINDER_OFFSETS.map(offsetRow)}
        <RadioRow
          title={t('schedule.otherTime')}
          detail={atOtherTime ? describeReminder(editor) : undefined}
          chosen={atOtherTime}
          color={color}
          trailing="chevron-forward"
          onPress={() => setPickingTime(true)}
        />
      </Box>
    </SheetPage>
  );
}

const styles = StyleSheet.create({ note: { paddingBottom: 12 } });
