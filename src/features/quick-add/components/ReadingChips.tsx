import type { Day, Schedule } from '@/calendar';
import { Chip, ChipRow, ignoreSecondTap, type IconName } from '@/components';
import { BellNotice } from '@/features/reminders';
import { describeRepeat, excerpt, formatDay, formatDue, formatTime, t } from '@/i18n';
import { useToday } from '@/state';
import type { ChipKind } from '../grammar';
import type { QuickAdd } from '../useQuickAdd';

const WAITING_TEXT_LENGTH = 16;

interface Props {
  entry: QuickAdd;
  color: string;
  /** A chip was tapped, and the keyboard should stay. */
  onUsed: () => void;
}

function describeOffer({ dueDate, dueTime, repeat }: Schedule, today: Day): string {
  if (!repeat) return formatDue(dueDate ?? today, dueTime, today);
  return dueTime ? `${describeRepeat(repeat)}, ${formatTime(dueTime)}` : describeRepeat(repeat);
}

/** What was read from the text, shown before it is saved. */
export function ReadingChips({ entry, color, onUsed }: Props) {
  const { schedule, offer, waiting } = entry;
  const { dueDate, dueTime, reminderAt, repeat } = schedule;
  const today = useToday();
  if (!dueDate && !offer && waiting.length === 0) return null;

  // Each of these taps puts another chip under the finger.
  const rearranging = (action: () => void) => () => {
    ignoreSecondTap();
    action();
    onUsed();
  };

  const applied = (kind: ChipKind, icon: IconName, text: string) => (
    <Chip
      testID={`chip-${kind}`}
      removable
      // Four chips share a small phone's line only without their icons.
      icon={dueTime && repeat ? undefined : icon}
      text={text}
      label={t('quickAdd.remove', { text })}
      color={color}
      onPress={rearranging(() => entry.removeChip(kind))}
    />
  );

  return (
    <>
      <ChipRow aria-live="polite">
        {dueDate !== null &&
          applied('date', 'calendar-clear-outline', formatDay(dueDate, today, repeat ? 'short' : 'medium'))}
        {dueTime !== null && applied('time', 'time-outline', formatTime(dueTime))}
        {dueTime !== null && (
          <Chip
            testID="chip-reminder"
            role="switch"
            aria-checked={reminderAt !== null}
            icon={reminderAt ? 'notifications' : 'notifications-off-outline'}
            text=""
            label={t('quickAdd.remind')}
            color={reminderAt ? color : undefined}
            onPress={() => {
              entry.toggleReminder();
              onUsed();
            }}
          />
        )}
        {repeat && applied('repeat', 'repeat', describeRepeat(repeat))}
        {offer && (
          <Chip
            testID="chip-offer"
            offered
            icon={offer.repeat ? 'repeat' : 'calendar-clear-outline'}
            text={describeOffer(offer, today)}
            label={t('quickAdd.offer', { text: describeOffer(offer, today) })}
            color={color}
            onPress={rearranging(entry.takeOffer)}
          />
        )}
        {waiting[0] && (
          <Chip
            testID="chip-unsaved"
            icon="arrow-undo"
            text={t('quickAdd.unsaved', {
              count: waiting.length,
              more: waiting.length - 1,
              text: excerpt(waiting[0].text, WAITING_TEXT_LENGTH),
            })}
            label={t('quickAdd.takeUnsaved', { text: waiting[0].text })}
            onPress={rearranging(entry.takeWaiting)}
          />
        )}
      </ChipRow>
      <BellNotice schedule={schedule} />
    </>
  );
}
