import type { FileExchange } from '@/features/backup';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export const fileExchange: FileExchange = {
  async share(name, text) {
    const file = new File(Paths.cache, name);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async pick() {
    // Android does not always know a .json file for JSON, and would not offer it.
    const asset = (await getDocumentAsync({ type: '*/*' })).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },
};
