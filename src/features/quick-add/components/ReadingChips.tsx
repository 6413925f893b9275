import { Chip, ChipRow, type IconName } from '@/components';
import { describeRepeat, formatDay, formatTime, t } from '@/i18n';
import { useToday } from '@/state';
import type { Match, Reading } from '../grammar';

interface Props {
  reading: Reading;
  remind: boolean;
  color: string;
  onRemove: (kind: Match['kind']) => void;
  onToggleReminder: () => void;
}

/** What was read from the text, shown before it is saved. */
export function ReadingChips({
  reading: { dueDate, dueTime, repeat, matches },
  remind,
  color,
  onRemove,
  onToggleReminder,
}: Props) {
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
      onPress={() => onRemove(source)}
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
          onPress={onToggleReminder}
        />
      )}
      {repeat && chip('repeat', 'repeat', describeRepeat(repeat))}
    </ChipRow>
  );
}
