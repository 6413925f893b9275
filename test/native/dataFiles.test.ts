import { Platform } from 'react-native';
import { dataFiles } from '../../platform/dataFiles';
import dataFolder from '../../platform/dataFolder.json';
import { OutOfSpace } from '../../src/storage';
import { disk, File, Paths } from '../support/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));

beforeEach(() => {
  disk.reset();
  disk.system = Platform.OS;
});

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

test.each([0, 1, 3])('a write of 4 bytes with room for %i is out of space', async (capacity) => {
  disk.capacity = capacity;
  await expect(dataFiles.write('a', Buffer.from('text'))).rejects.toThrow(OutOfSpace);
});

test('a write that fails with room to spare keeps the system’s reason', async () => {
  disk.onCall = () => {
    throw new Error('Read-only file system');
  };
  await expect(dataFiles.write('a', Buffer.from('text'))).rejects.toThrow('Read-only');
});

test('files are listed with their size, read as bytes and removed', async () => {
  expect(await dataFiles.list()).toEqual([]);
  await dataFiles.write('a', Uint8Array.of(0xff, 0));
  expect(await dataFiles.list()).toEqual([{ name: 'a', size: 2 }]);
  expect(await dataFiles.readBytes('a')).toEqual(Uint8Array.of(0xff, 0));
  await dataFiles.remove('a');
  expect(await dataFiles.list()).toEqual([]);
});
