import type * as Encoding from '@exodus/bytes/encoding-lite.js';

/** UTF-8, unless a byte-order mark says UTF-16. */
export function decodeText(bytes: Uint8Array): string {
  // Loaded on first use: it probes the engine's decoders as it loads, and a launch has no need of it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { legacyHookDecode } = require('@exodus/bytes/encoding-lite.js') as typeof Encoding;
  return legacyHookDecode(bytes);
}
