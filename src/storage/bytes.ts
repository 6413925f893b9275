import type * as Encoding from '@exodus/bytes/encoding-lite.js';

export type Bytes = Uint8Array<ArrayBuffer>;

/** What decoding leaves in place of bytes that are not text. */
export const LOST_CHARACTER = '\ufffd';

/** On Hermes the decoder holds about eight times what it is given, so it is given little at a time. */
const PIECE_BYTES = 65_536;

const encoder = new TextEncoder();

/** UTF-8 in which a real U+FFFD is an escape, so that it cannot be taken for a lost letter. */
export const encodeJson = (json: string): Bytes => encoder.encode(json.replaceAll(LOST_CHARACTER, '\\ufffd'));

export function joinBytes(parts: readonly Uint8Array[]): Bytes {
  const whole = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let filled = 0;
  for (const part of parts) {
    whole.set(part, filled);
    filled += part.length;
  }
  return whole;
}

/** UTF-8, unless a byte-order mark says UTF-16. With `fatal`, bytes that are not text throw. */
export function decodeText(bytes: Uint8Array, options?: { fatal: boolean }): string {
  // Loaded on first use: it probes the engine's decoders as it loads, and a launch has no need of it.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const { getBOMEncoding, TextDecoder } = require('@exodus/bytes/encoding-lite.js') as typeof Encoding;
  const decoder = new TextDecoder(getBOMEncoding(bytes) ?? undefined, options);
  let text = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    const end = start + PIECE_BYTES;
    text += decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length });
  }
  return text;
}
