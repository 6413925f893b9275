import { excerpt, explain, t } from '@/i18n';
import { useDraft, useTaskStore } from '@/state';
import { isRefusal, LIMITS, type Slot } from '@/tree';
import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useEffectEvent, useLayoutEffect, useState } from 'react';
import { addPasted, draftKey, NO_DRAFT, retyped, type PasteDraft } from './pasteDraft';
import {
  CHIPS,
  isApplied,
  LINE_END,
  MAX_LINES,
  parseOutline,
  type ChipName,
  type OutlineProblem,
} from './reading';

/** What the box can lay out without a wait. A longer outline is held whole, and only its start is shown. */
export const BOX = { characters: 100_000, lines: 3000 };

const fitsBox = (text: string): boolean =>
  text.length <= BOX.characters && text.split(LINE_END, BOX.lines + 1).length <= BOX.lines;

const describe = (found: OutlineProblem): string =>
  t(`paste.problem.${found.problem}`, {
    ...found,
    cause: 'cause' in found ? excerpt(found.cause, 100) : '',
    limit: MAX_LINES,
    notes: LIMITS.notes,
  });

/** Why a text is not taken at all: it cannot be added, edited here or helped by removing the Notes chip. */
function refusalOf(text: string): string | null {
  if (fitsBox(text)) return null;
  const reading = parseOutline(text);
  return 'problem' in reading && !reading.found.includes('notes') ? describe(reading) : null;
}

function previewOf({ text, flipped }: PasteDraft) {
  const reading = parseOutline(text, flipped);
  // A removed chip stays on offer while it would still read something.
  const found = flipped.length === 0 ? reading.found : reading.found.concat(parseOutline(text).found);
  return {
    outline: 'problem' in reading ? null : reading,
    problem: 'problem' in reading && text !== '' ? describe(reading) : null,
    chips: CHIPS.filter((name) => found.includes(name)).map((name) => ({
      name,
      applied: isApplied(name, flipped),
    })),
  };
}

/** The text in Outline import, what it is read as, and how it becomes tasks. */
export function usePaste(slot: Slot, handed: string | undefined) {
  const store = useTaskStore();
  const [draft, setDraft, draftNow] = useDraft(draftKey(slot), NO_DRAFT);
  const [refusal, setRefusal] = useState(() => refusalOf(handed ?? ''));
  const preview = previewOf(useDeferredValue(draft));

  // What was already in the box makes way for the handed text, and comes back when the screen is left.
  const takeOver = useEffectEvent((text: string) => {
    if (refusalOf(text) !== null) return;
    const earlier = draftNow();
    setDraft({ text, flipped: [] });
    return () => {
      const left = draftNow().text;
      if (earlier.text === '' || earlier.text === text) return;
      setDraft(left === '' ? earlier : { ...earlier, text: `${earlier.text}\n${left}` });
    };
  });
  useLayoutEffect(() => (handed === undefined ? undefined : takeOver(handed)), [handed]);

  function type(text: string): void {
    const refused = refusalOf(text);
    setRefusal(refused);
    if (refused === null) setDraft(retyped(draftNow(), text));
  }

  return {
    text: draft.text,
    editable: fitsBox(draft.text),
    outline: preview.outline,
    chips: preview.chips,
    message: refusal ?? preview.problem,
    type,

    /** Takes over an edit whose result the box could not lay out. */
    takeIfLong: (_inserted: string, whole: string): boolean => {
      if (fitsBox(whole)) return false;
      type(whole);
      return true;
    },

    flip: (chip: ChipName): void => {
      const { text, flipped } = draftNow();
      setRefusal(null);
      setDraft({
        text,
        flipped: flipped.includes(chip) ? flipped.filter((name) => name !== chip) : [...flipped, chip],
      });
    },

    readClipboard: async (): Promise<void> => {
      const copied = await getStringAsync().catch(() => '');
      if (copied === '') setRefusal(t('paste.clipboardEmpty'));
      else type(copied);
    },

    /** Says whether the tasks were added. */
    add: (): boolean => {
      const { text, flipped } = draftNow();
      const reading = parseOutline(text, flipped);
      if ('problem' in reading) {
        setRefusal(refusal ?? describe(reading));
        return false;
      }
      const outcome = addPasted(store, slot, reading.lines);
      if (isRefusal(outcome)) setRefusal(explain(outcome));
      return !isRefusal(outcome);
    },
  };
}

export type Paste = ReturnType<typeof usePaste>;
