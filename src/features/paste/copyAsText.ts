import { toast } from '@/components';
import { t } from '@/i18n';
import type { TaskStore } from '@/state';
import { containerAt, parentAt, type Place, type Task } from '@/tree';
import { setStringAsync } from 'expo-clipboard';
import { MAX_LINES } from './reading';
import { writeOutline } from './writeOutline';

function describeCopy(tasks: readonly Task[]): string {
  const copied = t('paste.copy.copied', { count: tasks.length });
  const repeats = tasks.some((task) => task.repeatId !== null);
  const reminders = tasks.some((task) => task.reminderAt !== null);
  if (!repeats && !reminders) return copied;
  return t(`paste.copy.without.${repeats && reminders ? 'both' : repeats ? 'repeats' : 'reminders'}`, {
    copied,
  });
}

/** Puts a whole list on the clipboard, or the place's parent with its branch, and says how that went. */
export async function copyAsText(store: TaskStore, place: Place): Promise<void> {
  const { tree } = store.getState();
  const head = parentAt(tree, place);
  const roots = head ? [head] : (containerAt(tree, place)?.children ?? []);
  if (roots.length === 0) return toast.say(t('paste.copy.empty'));
  const written = writeOutline(roots);
  if (!written) return toast.fail(t('paste.copy.tooMany', { limit: MAX_LINES }));

  const copied = await setStringAsync(written.text).catch(() => false);
  if (copied) toast.say(describeCopy(written.tasks));
  else toast.fail(t('paste.copy.failed'));
}
