import { addPasted, draftKey, retyped } from '@/features/paste/pasteDraft';
import { parseOutline } from '@/features/paste/reading';
import { recordsFrom } from '../../support/plans';
import { startStore, storageWith } from '../../support/testStore';

jest.mock('@/i18n', () => jest.requireActual('@/i18n/setup'));

const SLOT = { listId: 'Home', parentId: null, beforeId: null };

async function start() {
  const store = await startStore(storageWith(recordsFrom({ Home: 'A' })));
  const type = (text) => store.drafts.set(draftKey(SLOT), { text, flipped: [] });
  const paste = (text) => {
    type(text);
    addPasted(store, SLOT, parseOutline(text).lines);
  };
  return { store, type, paste, inBox: () => store.drafts.get(draftKey(SLOT)).text };
}

test('the box empties on adding, fills again on Undo, and empties on Redo', async () => {
  const { store, paste, inBox } = await start();
  paste('B\n  C');
  expect(inBox()).toBe('');
  store.travel('undo');
  expect(inBox()).toBe('B\n  C');
  store.travel('redo');
  expect(inBox()).toBe('');
});

test('Undo keeps what has been typed since', async () => {
  const { store, type, paste, inBox } = await start();
  paste('Tea');
  type('Teapot');
  store.travel('undo');
  expect(inBox()).toBe('Tea\nTeapot');
  store.travel('redo');
  expect(inBox()).toBe('Teapot');
});

test('a failed save puts back every paste that it lost, in order and once', async () => {
  const { store, paste, inBox } = await start();
  store.files.write = () => Promise.reject(new Error('The disk is full'));
  paste('B');
  paste('C');
  store.travel('undo');
  await store.flush();
  expect(store.notices).toEqual(['saveFailed']);
  expect(inBox()).toBe('B\nC');
});

test('a removed chip stays removed through an edit, but not for a new text', () => {
  const draft = { text: '# Trip\n- Pack', flipped: ['levels'] };
  expect(retyped(draft, '# Trip\n- Pack\n- Go').flipped).toEqual(['levels']);
  expect(retyped(draft, '## Trip\n- Pack').flipped).toEqual(['levels']);
  expect(retyped(draft, '# Home\n- Mop').flipped).toEqual([]);
});
