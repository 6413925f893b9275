import { sheet, toast } from '@/components';
import { explain, t } from '@/i18n';
import { useDraft, useTaskStore } from '@/state';
import { isBlank, isRefusal, type Edit, type Refusal } from '@/tree';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

const TYPING_PAUSE_MS = 600;

interface SheetText {
  /** Names the field and its record. */
  key: string;
  saved: string;
  problemOf: (text: string) => Refusal | null;
  edit: (text: string) => Edit;
}

const hintFor = (text: string, problem: Refusal): string =>
  isBlank(text) ? t('task.textKept', { reason: explain(problem) }) : explain(problem);

/**
 * Text that the sheet edits in place, and saves when typing pauses and however it is left. Emptied text
 * that is required keeps its old value; text that could not be saved waits for the field to open again.
 */
export function useSheetText({ key, saved, problemOf, edit }: SheetText) {
  const store = useTaskStore();
  const [typed, setTyped, readTyped] = useDraft<string | null>(key, null);
  const [refusal, setRefusal] = useState<Refusal | null>(null);
  const [visit] = useState({ original: saved });
  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const text = typed ?? saved;
  const problem = problemOf(text) ?? refusal;

  function save(): Refusal | null {
    clearTimeout(pause.current);
    pause.current = undefined;
    const latest = readTyped();
    if (latest === null) return null;
    const onLost = () => setTyped(readTyped() ?? latest);
    const outcome = store.commit(edit(latest), { typingIn: visit, onLost });
    const refused = isRefusal(outcome) && outcome.refused !== 'gone' ? outcome : null;
    setRefusal(refused);
    return refused;
  }

  function change(next: string): void {
    if (next === (readTyped() ?? saved)) return;
    setTyped(next);
    setRefusal(null);
    // Undo would now take back the typing, not what the snackbar names.
    store.endOffer();
    clearTimeout(pause.current);
    pause.current = setTimeout(save, TYPING_PAUSE_MS);
  }

  const leave = useEffectEvent(() => {
    const latest = readTyped();
    if (latest === null || store.getState().status !== 'ready') return;
    const refused = save();
    if (refused && !isBlank(latest)) return toast.fail(t('task.textUnsaved', { reason: explain(refused) }));
    if (refused) {
      // A pause on the way to empty may have saved a stump of it.
      store.commit(edit(visit.original), { typingIn: visit });
      toast.say(hintFor(latest, refused));
    }
    setTyped(null);
  });

  const saveToDisk = useEffectEvent(() => {
    save();
    void store.flush();
  });

  useEffect(() => {
    const stopListening = sheet.onPageChange(() => leave());
    const foreground = AppState.addEventListener('change', () => saveToDisk());
    return () => {
      stopListening();
      foreground.remove();
      // The keyboard can deliver a last correction as it closes, after the page has been left.
      if (pause.current !== undefined) leave();
    };
  }, []);

  return { text, hint: problem && hintFor(text, problem), change, save };
}
