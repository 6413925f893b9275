import { toast } from '@/components';
import { explain, t } from '@/i18n';
import type { TaskStore } from '@/state';
import { isEmptyChange, isRefusal, type Edit } from '@/tree';
import { runJob } from './job';

/** Shows `message` with Undo only once the import is on disk. The store reports a save that fails. */
export const runImport = (store: TaskStore, edit: Edit, message: string): Promise<void> =>
  runJob('importing', async () => {
    store.holdOffer(true);
    try {
      const outcome = store.commit(edit, { announce: () => message });
      if (isRefusal(outcome)) toast.fail(explain(outcome));
      else if (isEmptyChange(outcome)) toast.say(t('backup.nothingToImport'));
      await store.flush();
    } finally {
      store.holdOffer(false);
    }
  });
