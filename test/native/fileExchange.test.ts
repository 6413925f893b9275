import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { fileExchange } from '../../platform/fileExchange';
import { readBackup } from '../../src/features/backup/file/readBackup';
import { OutOfSpace } from '../../src/storage';
import { runAtOnce } from '../support/backups';
import frozen from '../cases/backup-v1.json';
import { Directory, disk, File, Paths } from '../support/expoFileSystem';
import { NOW } from '../support/plans';
import './hermesDecoder';

jest.mock('expo-file-system', () => jest.requireActual('../support/expoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => {
  disk.reset();
  getDocumentAsync.mockReset();
  shareAsync.mockReset();
});

const cachedNames = (folder = Paths.cache) =>
  folder.list().flatMap((entry) => (entry instanceof Directory ? cachedNames(entry) : entry.name));

/** The picker copies the file into the cache. Android may leave out its size. */
function userPicks(content) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  copy.create({ intermediates: true });
  copy.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: copy.uri, name: 'backup.json' }] });
  return copy;
}

test('the share sheet gets a whole JSON file, which outlives the sheet', async () => {
  await fileExchange.share('backup.json', Buffer.from('"Café 🌱"'));
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:\/\/.*\/backup\.json$/);
  expect(options).toEqual({ mimeType: 'application/json', UTI: 'public.json' });
  expect(await new File(uri).text()).toBe('"Café 🌱"');
});

test.each(['android', 'ios'])(
  'on a full %s disk nothing is shared, and half a file is not left behind',
  async (system) => {
    Object.assign(disk, { system, capacity: 2 });
    await expect(fileExchange.share('backup.json', Buffer.from('text'))).rejects.toThrow(OutOfSpace);
    expect(shareAsync).not.toHaveBeenCalled();
    expect(cachedNames()).toEqual([]);
  },
);

test('a share sheet that fails to open rejects', async () => {
  shareAsync.mockRejectedValue(new Error('No activity'));
  await expect(fileExchange.share('backup.json', Buffer.from('text'))).rejects.toThrow('No activity');
  expect(cachedNames()).toEqual([]);
});

test('the next launch removes shared and picked copies, and nothing else', async () => {
  await fileExchange.share('backup.json', Buffer.from('text'));
  userPicks('text');
  new File(Paths.cache, 'font.ttf').write('font');
  jest.isolateModules(() => jest.requireActual('../../platform/fileExchange'));
  expect(cachedNames()).toEqual(['font.ttf']);
});

test.each(['utf8', 'utf16le'])(
  'a picked %s backup of any type is sized, read and discarded',
  async (encoding) => {
    const content = Buffer.from(`\ufeff${JSON.stringify(frozen)}`, encoding);
    userPicks(content);
    const file = await fileExchange.pick();
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
    expect(file.size).toBe(content.length);
    const { tree } = runAtOnce(readBackup(await file.bytes(), { now: NOW }));
    expect(tree.tasks.get('__proto__').task.title).toBe('Café 買い物 🌱');
    file.discard();
    expect(cachedNames()).toEqual([]);
  },
);

test('a copy that cannot be read rejects, and does not pass for an empty file', async () => {
  disk.refused.add(userPicks('text').uri);
  await expect((await fileExchange.pick()).bytes()).rejects.toThrow('Cannot open');
});

test('cancelling gives null', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileExchange.pick()).toBeNull();
});

test('a double tap opens one picker', async () => {
  userPicks('text');
  expect(await Promise.all([fileExchange.pick(), fileExchange.pick()])).toMatchObject([{ size: 4 }, null]);
  expect(getDocumentAsync).toHaveBeenCalledTimes(1);
});

test('a picker that failed can be opened again', async () => {
  userPicks('text');
  getDocumentAsync.mockRejectedValueOnce(new Error('Provider is offline'));
  await expect(fileExchange.pick()).rejects.toThrow('offline');
  expect(await fileExchange.pick()).toMatchObject({ size: 4 });
});
