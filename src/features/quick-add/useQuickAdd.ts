import { writeReminder } from '@/calendar';
import { deviceLocale, explain, t } from '@/i18n';
import { useDraft, useTaskStore } from '@/state';
import { addTask, isRefusal, oneLine, titleProblem, type Id, type Refusal, type Slot } from '@/tree';
import { dateStyleOf, followEdit, readQuickAdd, type Match, type Span } from './grammar';

const dateStyle = dateStyleOf(deviceLocale);

interface Entry {
  readonly text: string;
  /** Words whose chip was removed. */
  readonly kept: readonly Span[];
  readonly remind: boolean;
  /** Why the last submit was refused. */
  readonly refusal: Refusal | null;
}

const BLANK: Entry = { text: '', kept: [], remind: false, refusal: null };

const read = ({ text, kept }: Entry) => readQuickAdd(text, { now: new Date(), dateStyle, kept });

export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** What is being typed into a list's bar, what it is read as, and how it becomes a task. */
export function useQuickAdd(slot: Slot) {
  const store = useTaskStore();
  const [entry, setEntry] = useDraft(`quick-add/${slot.listId}`, BLANK);
  const reading = read(entry);
  const problem = titleProblem(oneLine(reading.title));

  function hint(): string | null {
    if (problem?.refused === 'blankTitle' && reading.matches.length > 0) return t('quickAdd.needsTitle');
    const shown = entry.refusal ?? (entry.text === '' ? null : problem);
    return shown && explain(shown);
  }

  return {
    text: entry.text,
    remind: entry.remind,
    reading,
    /** What the task would be called. */
    title: reading.title,
    highlights: reading.matches,
    hint: hint(),
    /** The hint is only a prompt to go on typing. */
    unfinished: problem?.refused === 'blankTitle',
    ready: problem === null,

    type: (text: string) =>
      setEntry(
        text === ''
          ? BLANK
          : { ...entry, text, kept: followEdit(entry.kept, entry.text, text), refusal: null },
      ),

    removeChip: (kind: Match['kind']) =>
      setEntry({ ...entry, kept: entry.kept.concat(reading.matches.filter((match) => match.kind === kind)) }),

    toggleReminder: () => setEntry({ ...entry, remind: !entry.remind }),

    /** Returns the new task's id, if one was added. */
    submit(): Id | null {
      // Read afresh: the bar may have been waiting since yesterday.
      const { title, dueDate, dueTime, repeat } = read(entry);
      const reminderAt =
        entry.remind && dueDate && dueTime ? writeReminder({ day: dueDate, time: dueTime }) : null;
      const outcome = store.commit(addTask(slot, { title, dueDate, dueTime, repeat, reminderAt }));
      setEntry(isRefusal(outcome) ? { ...entry, refusal: outcome } : BLANK);
      return isRefusal(outcome) ? null : outcome.subjectId;
    },
  };
}
