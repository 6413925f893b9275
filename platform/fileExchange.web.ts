import type { FileExchange } from '@/features/backup';
import { getDocumentAsync } from 'expo-document-picker';

export const fileExchange: FileExchange = {
  async share(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },

  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },
};
