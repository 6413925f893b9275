import { Chip, ChipRow, type IconName } from '@/components';
import { describeRepeat, formatDay, formatTime, t } from '@/i18n';
import { useToday } from '@/state';
import type { Match } from '../grammar';
import type { QuickAdd } from '../useQuickAdd';

interface Props {
  entry: QuickAdd;
  color: string;
  /** A chip was tapped, and the keyboard should stay. */
  onUsed: () => void;
}

/** What was read from the text, shown before it is saved. */
export function ReadingChips({ entry, color, onUsed }: Props) {
  const {
    reading: { dueDate, dueTime, repeat, matches },
    remind,
  } = entry;
  const today = useToday();
  if (!dueDate) return null;

  const chip = (kind: Match['kind'], icon: IconName, text: string, source = kind) => (
    <Chip
      testID={`chip-${kind}`}
      removable
      icon={icon}
      text={text}
      label={t('quickAdd.remove', { text })}
      color={color}
      onPress={() => {
        entry.removeChip(source);
        onUsed();
      }}
    />
  );
  // A date that was never typed goes when the phrase that implies it does.
  const dateSource = matches.some((match) => match.kind === 'date') ? 'date' : repeat ? 'repeat' : 'time';

  return (
    <ChipRow aria-live="polite">
      {chip(
        'date',
        'calendar-clear-outline',
        formatDay(dueDate, today, repeat ? 'short' : 'medium'),
        dateSource,
      )}
      {dueTime !== null && chip('time', 'time-outline', formatTime(dueTime))}
      {dueTime !== null && (
        <Chip
          testID="chip-reminder"
          role="switch"
          aria-checked={remind}
          icon={remind ? 'notifications' : 'notifications-off-outline'}
          text=""
          label={t('quickAdd.remind')}
          color={remind ? color : undefined}
          onPress={entry.toggleReminder}
        />
      )}
      {repeat && chip('repeat', 'repeat', describeRepeat(repeat))}
    </ChipRow>
  );
}
