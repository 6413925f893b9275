import { createTaskStore } from '../../src/state/store';
import { FILE_NAMES, openStoredDocument } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { documentText, memoryFiles, memoryKeyValues } from './memoryStorage';
import { NOW } from './plans';

let idsIssued = 0;
const newId = () => `new-${++idsIssued}`;

export const SUBSTITUTES = { list: { name: 'Recovered', color: '#a3b1c9' }, title: 'Untitled task' };

/** A device's storage, empty or with these records saved. */
export const storageWith = (records = null) => ({
  files: memoryFiles(records ? { [FILE_NAMES.main]: documentText(buildTree(records)) } : {}),
  keyValues: memoryKeyValues(),
});

/** Starts the real store on that storage. `restart` saves, then starts another on the same storage. */
export async function startStore(storage, now = () => NOW) {
  const notices = [];
  const saveErrors = [];
  const store = createTaskStore({
    document: openStoredDocument({
      files: storage.files,
      now,
      newId,
      substitutes: SUBSTITUTES,
      report: (reported) => notices.push(...reported.map(({ kind }) => kind)),
    }),
    keyValues: storage.keyValues,
    now,
    newId,
    onSaveFailed(error) {
      notices.push('saveFailed');
      saveErrors.push(error);
    },
    onSettingFailed: () => notices.push('settingFailed'),
  });
  await store.load();
  return {
    ...store,
    ...storage,
    notices,
    saveErrors,
    task: (id) => store.getState().tree.tasks.get(id)?.task,
    restart: () => store.flush().then(() => startStore(storage, now)),
  };
}
