import { recordsOf, type Records, type Tree } from '@/tree';
import type { Bytes } from './interfaces';

const FORMAT = 'sprigline';
export const DOCUMENT_VERSION = 1;

const LONGEST_RUN = 128;

const encoder = new TextEncoder();
const COMMA = encoder.encode(',');

/** Neighbouring records, and their JSON. */
interface Run {
  readonly records: readonly object[];
  readonly bytes: Uint8Array;
}

// Filed under their first record. Records never change, so a run cannot go stale.
const runs = new WeakMap<object, Run>();

function isAt({ records }: Run, all: readonly object[], start: number): boolean {
  let offset = records.length - 1;
  while (offset >= 0 && records[offset] === all[start + offset]) offset--;
  return offset < 0;
}

/** The run that begins at `start`, encoded again only if its records are no longer the ones there. */
function runAt(all: readonly object[], start: number): Run {
  const known = runs.get(all[start]!);
  if (known && isAt(known, all, start)) return known;

  // Ending where another run begins keeps that one usable after a delete.
  const limit = Math.min(all.length, start + LONGEST_RUN);
  let end = start + 1;
  while (end < limit && !runs.has(all[end]!)) end++;
  const records = all.slice(start, end);
  const run = { records, bytes: encoder.encode(JSON.stringify(records)).subarray(1, -1) };
  runs.set(all[start]!, run);
  return run;
}

/** Encodes a loaded tree a little at a time, so that the first save costs no more than the rest. */
export function encodeAhead(tree: Tree): void {
  const { tasks } = recordsOf(tree);
  const encodeFrom = (start: number) => {
    if (start < tasks.length) setTimeout(() => encodeFrom(start + runAt(tasks, start).records.length));
  };
  encodeFrom(0);
}

/** The document as UTF-8. Only the neighbourhood of a changed record is encoded; the rest is copied. */
export function encodeDocument(tree: Tree): Bytes {
  const records = recordsOf(tree);
  const parts: Uint8Array[] = [encoder.encode(`{"format":"${FORMAT}","version":${DOCUMENT_VERSION}`)];
  for (const kind of ['lists', 'repeats', 'tasks'] as const) {
    parts.push(encoder.encode(`,"${kind}":[`));
    let start = 0;
    while (start < records[kind].length) {
      const run = runAt(records[kind], start);
      if (start > 0) parts.push(COMMA);
      parts.push(run.bytes);
      start += run.records.length;
    }
    parts.push(encoder.encode(']'));
  }
  parts.push(encoder.encode('}'));

  const document = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let filled = 0;
  for (const part of parts) {
    document.set(part, filled);
    filled += part.length;
  }
  return document;
}

type Unchecked = Partial<Record<string, unknown>> | null;

const holdsRecords = (value: unknown, textField: string): boolean =>
  Array.isArray(value) &&
  value.every((record: Unchecked) => typeof record?.id === 'string' && typeof record[textField] === 'string');

/** Checks the envelope only: the app wrote the fields itself. */
export function decodeDocument(text: string): Records | 'damaged' | 'newer' {
  let document: Unchecked;
  try {
    document = JSON.parse(text) as Unchecked;
  } catch {
    return 'damaged';
  }
  if (document?.format !== FORMAT || typeof document.version !== 'number') return 'damaged';
  if (document.version > DOCUMENT_VERSION) return 'newer';
  const { lists, tasks, repeats } = document;
  const whole = holdsRecords(lists, 'name') && holdsRecords(tasks, 'title') && holdsRecords(repeats, 'freq');
  return whole ? ({ lists, tasks, repeats } as Records) : 'damaged';
}
