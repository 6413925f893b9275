import { dataFiles } from '../../platform/dataFiles';
import dataFolder from '../../platform/dataFolder.json';
import { encodeDocument, FILE_NAMES, openDocumentFile } from '../../src/storage';
import { buildTree } from '../../src/tree';
import { disk, File, Paths } from '../support/expoFileSystem';
import { NOW, recordsFrom } from '../support/plans';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));

beforeEach(disk.reset);

const onDisk = (name) => new File(Paths.document, dataFolder.name, name);

test('a missing file reads as null, with or without the folder', async () => {
  expect(await dataFiles.read('a')).toBeNull();
  await dataFiles.write('b', Buffer.from('text'));
  expect(await dataFiles.read('a')).toBeNull();
});

test.each(['', 'Café 買い物 مهمة 🌱'])('writing "%s" replaces the text that was there', async (text) => {
  await dataFiles.write('a', Buffer.from('a longer text than the one that follows it'));
  await dataFiles.write('a', Buffer.from(text));
  expect(await dataFiles.read('a')).toBe(text);
});

test('files go only into the folder that is excluded from backup', async () => {
  await dataFiles.write('a', Buffer.from('text'));
  expect(Paths.document.list().map(({ name }) => name)).toEqual([dataFolder.name]);
  expect(await onDisk('a').text()).toBe('text');
});

test('a file that may not be read is an error, not a missing file', async () => {
  await dataFiles.write('a', Buffer.from('text'));
  disk.refused.add(onDisk('a').uri);
  await expect(dataFiles.read('a')).rejects.toThrow('Cannot read a');
});

test('renaming replaces the destination', async () => {
  await dataFiles.write('a', Buffer.from('new'));
  await dataFiles.write('b', Buffer.from('old'));
  await dataFiles.rename('a', 'b');
  expect(await dataFiles.read('a')).toBeNull();
  expect(await dataFiles.read('b')).toBe('new');
});

test('renaming a missing file rejects and spares the destination', async () => {
  await dataFiles.write('b', Buffer.from('old'));
  await expect(dataFiles.rename('a', 'b')).rejects.toThrow('No file named a');
  expect(await dataFiles.read('b')).toBe('old');
});

describe('under the document', () => {
  const open = () => openDocumentFile(dataFiles, () => NOW);
  const documentWith = (title) => encodeDocument(buildTree(recordsFrom({ Home: title })));
  let document;

  beforeEach(async () => {
    document = open();
    await document.load();
    for (const title of ['First', 'Second', 'Third']) await document.save(documentWith(title));
  });

  test('a full disk fails the save and leaves the last one whole', async () => {
    disk.isFull = true;
    await expect(document.save(documentWith('Fourth'))).rejects.toThrow('No space');
    expect(await open().load()).toMatchObject({ fromCopy: false, records: { tasks: [{ title: 'Third' }] } });
  });

  test('a damaged file gives way to the save before it', async () => {
    onDisk(FILE_NAMES.main).write('{"cut sh');
    expect(await open().load()).toMatchObject({ fromCopy: true, records: { tasks: [{ title: 'Second' }] } });
  });
});
