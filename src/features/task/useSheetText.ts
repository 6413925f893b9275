import { sheet, toast } from '@/components';
import { explain, t } from '@/i18n';
import { draftsOf, useTaskStore } from '@/state';
import { isBlank, type Edit, type Refusal } from '@/tree';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

interface SheetText {
  /** Names the field and its record. */
  key: string;
  saved: string;
  problemOf: (text: string) => Refusal | null;
  edit: (text: string) => Edit;
}

/**
 * Text that the sheet edits in place, and saves however it is left. Emptied text that is required
 * keeps its old value; text that is too long waits for the next time the field is opened.
 */
export function useSheetText({ key, saved, problemOf, edit }: SheetText) {
  const store = useTaskStore();
  const waiting = draftsOf<string>(store);
  const [typed, setTyped] = useState(waiting.get(key));
  const text = typed ?? saved;
  const problem = problemOf(text);
  const hint =
    problem && (isBlank(text) ? t('task.textKept', { reason: explain(problem) }) : explain(problem));

  const save = () => {
    if (typed !== undefined && !problem) store.commit(edit(typed));
  };

  const leave = useEffectEvent(() => {
    save();
    waiting.delete(key);
    if (hint === null) return;
    if (isBlank(text)) return toast.say(hint);
    waiting.set(key, text);
    toast.fail(t('task.textUnsaved', { reason: hint }));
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
    };
  }, []);

  return { text, hint, change: setTyped, save };
}
