import { toast } from '@/components';
import { AD_STATE } from '@/features/ads';
import { explainFailure } from '@/features/backup';
import { HIDE_DONE, HINTS_SHOWN } from '@/features/outline';
import { SETTINGS } from '@/features/settings';
import { t } from '@/i18n';
import { createTaskStore, type TaskStore } from '@/state';
import { openStoredDocument } from '@/storage';
import { HUES, loadFonts } from '@/theme';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { addNotices, NOTICES } from './notices';
import type { Services } from './services';

// Asked for before the rest of the app has loaded. One that fails must not keep the user from their tasks.
const fontsSettled = Promise.allSettled([loadFonts()]);

function createStoreOn({ files, keyValues }: Services): TaskStore {
  const now = () => new Date();
  const store: TaskStore = createTaskStore({
    document: openStoredDocument({
      files,
      now,
      newId: randomUUID,
      substitutes: {
        list: { name: t('startup.recoveredList'), color: HUES.slate.dark },
        title: t('startup.untitled'),
      },
      report: (notices) => addNotices(store, notices),
    }),
    keyValues,
    now,
    newId: randomUUID,
    onSaveFailed: (error) => toast.fail(t('startup.saveFailed', { cause: explainFailure(error) })),
    onSettingFailed: () => toast.fail(t('startup.settingFailed')),
  });
  return store;
}

async function start(store: TaskStore, { files }: Services, show: () => void): Promise<void> {
  const look = Promise.allSettled([
    fontsSettled,
    ...[SETTINGS, AD_STATE, HINTS_SHOWN, HIDE_DONE].map(store.openRecord),
  ]);
  await files.claim?.(() => void look.then(show));
  await Promise.all([look, store.openRecord(NOTICES).then(store.load)]);
  show();
}

/** The store, once there is something to show: it has loaded, or is waiting for another tab to close. */
export function useStartup(services: Services): TaskStore | null {
  const [showable, setShowable] = useState(false);
  const [store] = useState(() => createStoreOn(services));

  useEffect(() => {
    void start(store, services, () => setShowable(true));
    // Out of the foreground, the app can be ended without another word.
    const appState = AppState.addEventListener('change', () => void store.flush());
    return () => appState.remove();
  }, [store, services]);

  return showable ? store : null;
}
