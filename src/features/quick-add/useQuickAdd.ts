import { NO_SCHEDULE, writeReminder } from '@/calendar';
import { deviceLocale, explain, t } from '@/i18n';
import { useDraft, useMinute, useTaskStore } from '@/state';
import { addTask, isRefusal, oneLine, titleProblem, type Slot } from '@/tree';
import { barOf, BLANK_ENTRY, EMPTY_BAR, withLost, type Entry } from './entry';
import {
  dateStyleOf,
  followEdit,
  keptWithout,
  readQuickAdd,
  type ChipKind,
  type DateStyle,
  type Reading,
} from './grammar';

const NOTHING_READ: Reading = { title: '', schedule: NO_SCHEDULE, matches: [], offer: null };

let dateStyle: DateStyle | undefined;

function optionsFor({ kept, accepted }: Entry, now: Date) {
  dateStyle ??= dateStyleOf(deviceLocale());
  return { now, dateStyle, kept, accepted };
}

function read(entry: Entry, now: Date): Reading {
  // The grammar loads at its first use, which an empty bar must not be.
  if (entry.text === '') return NOTHING_READ;
  const reading = readQuickAdd(entry.text, optionsFor(entry, now));
  const { dueDate: day, dueTime: time } = reading.schedule;
  if (!entry.remind || !day || !time) return reading;
  return { ...reading, schedule: { ...reading.schedule, reminderAt: writeReminder({ day, time }) } };
}

function retyped(entry: Entry, text: string): Entry {
  if (text === '') return BLANK_ENTRY;
  const kept = followEdit(entry.kept, entry.text, text);
  const accepted = followEdit(entry.accepted, entry.text, text);
  return { ...BLANK_ENTRY, text, kept, accepted, remind: entry.remind };
}

export type QuickAdd = ReturnType<typeof useQuickAdd>;

/** What is being typed into a list's bar, what it is read as, and how it becomes a task. */
export function useQuickAdd(slot: Slot) {
  const store = useTaskStore();
  // Submit reads by this clock too, so it saves what the chips show.
  const now = useMinute();
  const [{ entry, waiting }, setBar, barNow] = useDraft(`quick-add/${slot.listId}`, EMPTY_BAR);
  const reading = read(entry, now);
  const problem = titleProblem(oneLine(reading.title));
  const unfinished = problem?.refused === 'blankTitle';
  const shownProblem = entry.refusal ?? (entry.text === '' ? null : problem);

  function change(edit: (latest: Entry) => Partial<Entry>): void {
    const bar = barNow();
    setBar({ ...bar, entry: { ...bar.entry, ...edit(bar.entry) } });
  }

  return {
    text: entry.text,
    /** What the task would be called. */
    title: reading.title,
    schedule: reading.schedule,
    offer: reading.offer?.schedule ?? null,
    highlights: reading.matches,
    hint:
      unfinished && reading.matches.length > 0
        ? t('quickAdd.needsTitle')
        : shownProblem && explain(shownProblem),
    /** The hint is only a prompt to go on typing. */
    unfinished,
    ready: problem === null,
    waiting,

    type: (text: string) => change((latest) => retyped(latest, text)),
    removeChip: (kind: ChipKind) =>
      change((latest) => ({ kept: keptWithout(kind, latest.text, optionsFor(latest, now)) })),
    takeOffer: () => change((latest) => ({ accepted: read(latest, now).offer?.spans ?? latest.accepted })),
    toggleReminder: () => change(({ remind }) => ({ remind: !remind })),

    /** Swaps what is in the bar for the first entry that is waiting. */
    takeWaiting(): void {
      const bar = barNow();
      setBar(barOf([...bar.waiting, bar.entry]));
    },

    submit(): void {
      const bar = barNow();
      const { title, schedule } = read(bar.entry, now);
      const outcome = store.commit(addTask(slot, { title, ...schedule }), {
        onLost: () => setBar(withLost(barNow(), bar.entry)),
      });
      if (isRefusal(outcome)) change(() => ({ refusal: outcome }));
      else setBar(barOf(bar.waiting));
    },
  };
}
