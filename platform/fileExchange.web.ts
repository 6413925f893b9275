import type { FileExchange } from '@/features/backup';
import { getDocumentAsync } from 'expo-document-picker';

/** A browser may ask before it downloads, and only then follow the link. */
const LINK_LIFE_MS = 60_000;

export const fileExchange: FileExchange = {
  async share(name, bytes) {
    const href = URL.createObjectURL(new Blob([bytes], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), LINK_LIFE_MS);
  },

  async pick() {
    const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
    const file = asset?.file;
    if (!file) return null;
    return {
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
      discard: () => URL.revokeObjectURL(asset.uri),
    };
  },
};
