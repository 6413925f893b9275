import { sheet, toast } from '@/components';
import { explain, t } from '@/i18n';
import { draftsOf, useTaskStore } from '@/state';
import { notesProblem, oneLine, rewriteTask, titleProblem, type Task } from '@/tree';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

const PROBLEMS = { title: (text: string) => titleProblem(oneLine(text)), notes: notesProblem };

/**
 * A task's title or notes while the sheet edits them. They are saved however the sheet is left.
 * Text that is too long to save waits for the next time this task is opened.
 */
export function useTaskText(task: Task, field: 'title' | 'notes') {
  const store = useTaskStore();
  const unsaved = draftsOf<string>(store);
  const key = `${field}/${task.id}`;
  const [text, setText] = useState(unsaved.get(key) ?? task[field]);
  const problem = PROBLEMS[field](text);

  const change = (typed: string) => {
    unsaved.set(key, typed);
    setText(typed);
  };

  const save = () => {
    const typed = unsaved.get(key);
    if (typed === undefined || PROBLEMS[field](typed)) return;
    unsaved.delete(key);
    store.commit(rewriteTask(task.id, { [field]: typed }));
  };

  const leave = useEffectEvent(() => {
    save();
    if (!problem || !unsaved.has(key)) return;
    if (problem.refused !== 'blankTitle')
      return toast.fail(t('task.textUnsaved', { reason: explain(problem) }));
    unsaved.delete(key);
    toast.say(t('task.titleKept'));
  });

  const saveToDisk = useEffectEvent(() => {
    save();
    void store.flush();
  });

  useEffect(() => {
    const stopListening = sheet.onLeavePage(() => leave());
    const foreground = AppState.addEventListener('change', () => saveToDisk());
    return () => {
      stopListening();
      foreground.remove();
    };
  }, []);

  const hint = problem && (problem.refused === 'blankTitle' ? t('task.titleKept') : explain(problem));
  return { text, hint, change, save };
}
