import type { Records, Tree } from '@/tree';

const FORMAT = 'sprigline';
export const DOCUMENT_VERSION = 1;

// Records never change, so the text of one cannot go stale.
const encoded = new WeakMap<object, string>();

function encodeAll<Item>(items: Map<string, Item>, recordOf: (item: Item) => object): string {
  const texts: string[] = [];
  items.forEach((item) => {
    const record = recordOf(item);
    let text = encoded.get(record);
    if (text === undefined) encoded.set(record, (text = JSON.stringify(record)));
    texts.push(text);
  });
  return texts.join(',');
}

export function encodeDocument(tree: Tree): string {
  const lists = encodeAll(tree.lists, (node) => node.list);
  const tasks = encodeAll(tree.tasks, (node) => node.task);
  const repeats = encodeAll(tree.repeats, (rule) => rule);
  return `{"format":"${FORMAT}","version":${DOCUMENT_VERSION},"lists":[${lists}],"repeats":[${repeats}],"tasks":[${tasks}]}`;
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
