import { createTaskStore } from '../../src/state/store';
import { FILE_NAMES, openStoredDocument } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { documentText, memoryFiles, memoryKeyValues } from './memoryStorage';
import { NOW } from './plans';

let idsIssued = 0;

/** A device's storage, empty or with these records saved. */
export const storageWith = (records = null) => ({
  files: memoryFiles(records ? { [FILE_NAMES.main]: documentText(buildTree(records)) } : {}),
  keyValues: memoryKeyValues(),
});

/** Starts the real store on that storage. `restart` saves, then starts another on the same storage. */
export async function startStore(storage, now = () => NOW) {
  const notices = [];
  const store = createTaskStore({
    document: openStoredDocument({
      files: storage.files,
      now,
      recoveredList: { name: 'Recovered', color: '#a3b1c9' },
      report: (notice) => notices.push(notice),
    }),
    keyValues: storage.keyValues,
    now,
    newId: () => `new-${++idsIssued}`,
    onSaveFailed: () => notices.push('saveFailed'),
    onSettingFailed: () => notices.push('settingFailed'),
  });
  await store.load();
  return {
    ...store,
    ...storage,
    notices,
    startAfresh: () => store.document.setAside().then(store.load),
    task: (id) => store.getState().tree.tasks.get(id)?.task,
    restart: () => store.flush().then(() => startStore(storage, now)),
  };
}
