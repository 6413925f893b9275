import { recordsOf, type Records, type Tree } from '@/tree';
import { encodeJson, joinBytes, type Bytes } from './bytes';
import { badFieldIn, isObject, isWithin, type Unchecked } from './fields';

export const DOCUMENT_FORMAT = 'sprigline';
export const DOCUMENT_VERSION = 1;

const SECTIONS = ['lists', 'repeats', 'tasks'] as const;
const LONGEST_RUN = 128;

const COMMA = encodeJson(',');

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
  const run = { records, bytes: encodeJson(JSON.stringify(records)).subarray(1, -1) };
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
  const parts: Uint8Array[] = [encodeJson(`{"format":"${DOCUMENT_FORMAT}","version":${DOCUMENT_VERSION}`)];
  for (const kind of SECTIONS) {
    parts.push(encodeJson(`,"${kind}":[`));
    let start = 0;
    while (start < records[kind].length) {
      const run = runAt(records[kind], start);
      if (start > 0) parts.push(COMMA);
      parts.push(run.bytes);
      start += run.records.length;
    }
    parts.push(encodeJson(']'));
  }
  parts.push(encodeJson('}'));
  return joinBytes(parts);
}

/** Empty unless the text is a JSON object. */
export function parseDocument(text: string): Unchecked {
  try {
    const document: unknown = JSON.parse(text);
    return isObject(document) ? document : {};
  } catch {
    return {};
  }
}

/** Checks every field of every record, but not the links between them. */
export function decodeDocument(text: string): Records | 'damaged' | 'newer' {
  const document = parseDocument(text);
  const { format, version, lists, tasks, repeats } = document;
  if (format !== DOCUMENT_FORMAT || !isWithin(version, 1, Infinity)) return 'damaged';
  if (version > DOCUMENT_VERSION) return 'newer';
  const sound = SECTIONS.every((section) => {
    const records = document[section];
    const badField = badFieldIn[section];
    return Array.isArray(records) && records.every((record: Unchecked | null) => record && !badField(record));
  });
  return sound ? ({ lists, tasks, repeats } as Records) : 'damaged';
}
