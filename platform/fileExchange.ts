import type { FileExchange } from '@/features/backup';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { writeWhole } from './writeWhole';

const SHARED_FOLDER = 'Shared';
/** Where expo-document-picker puts its copies, on both systems. */
const PICKED_FOLDER = 'DocumentPicker';

function removeCached(locate: () => File | Directory): void {
  try {
    const entry = locate();
    if (entry.exists) entry.delete();
  } catch {
    // No reason to fail an import or a launch. The next launch tries again.
  }
}

// A shared file stays until the next launch: the app that takes it may read it after the sheet closes.
for (const name of [SHARED_FOLDER, PICKED_FOLDER]) removeCached(() => new Directory(Paths.cache, name));

let picking = false;

export const fileExchange: FileExchange = {
  async share(name, bytes) {
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    try {
      await writeWhole(file, bytes);
      await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
    } catch (error) {
      // On a full disk, half a file would take the room that the next save needs.
      removeCached(() => file);
      throw error;
    }
  },

  async pick() {
    // The picker throws at the second half of a double tap.
    if (picking) return null;
    picking = true;
    try {
      // Android does not always know a .json file for JSON, and would not offer it.
      const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
      if (!asset) return null;
      const copy = new File(asset.uri);
      // The copy's size, because a provider on Android need not report one.
      return { size: copy.size, bytes: () => copy.bytes(), discard: () => removeCached(() => copy) };
    } finally {
      picking = false;
    }
  },
};
