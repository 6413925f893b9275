// Finds records in text that is no longer JSON. A tolerant parser would read everything after one lost
// quote inside out. No JSON string can hold a bare `"key":`, so this finds its feet again at every key.
import { LOST_CHARACTER } from './bytes';
import type { Section, Unchecked } from './fields';

const KEY = /((?:\[|\}\s*,)\s*\{\s*)?"([a-z]+)":\s*/gi;
const START_OF_TEXT = /^"(?:[^"\\]+|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*/;
const OTHER_VALUE = /^(?:\[[^\]]*\]|[^,}\]]*)/;
const CONTROL_CHARACTERS = /[^ -\uffff]/g;

const SECTIONS = ['tasks', 'lists', 'repeats'] as const;
const TELLING_KEYS = { tasks: ['title', 'notes'], lists: ['name', 'color'], repeats: ['freq'] };

/** The value that `text` starts with. Of a string that breaks off, the part before the break. */
function readValue(text: string): unknown {
  const string = START_OF_TEXT.exec(text)?.[0].replace(CONTROL_CHARACTERS, LOST_CHARACTER);
  try {
    if (string === undefined) return JSON.parse(OTHER_VALUE.exec(text)![0]);
    return JSON.parse(
      /^"\s*(?:[,}]|$)/.test(text.slice(string.length)) ? `${string}"` : `${string}${LOST_CHARACTER}"`,
    );
  } catch {
    return undefined;
  }
}

export function scanRecords(text: string): Record<Section, Unchecked[]> {
  const objects: Unchecked[] = [{}];
  const keys = new RegExp(KEY);
  for (let match = keys.exec(text); match;) {
    const [, opensRecord, key = ''] = match;
    const start = keys.lastIndex;
    match = keys.exec(text);
    if (opensRecord || Object.hasOwn(objects.at(-1)!, key) || key in TELLING_KEYS) objects.push({});
    objects.at(-1)![key] = readValue(text.slice(start, match?.index));
  }

  const found: Record<Section, Unchecked[]> = { lists: [], tasks: [], repeats: [] };
  for (const object of objects) {
    const section = SECTIONS.find((name) => TELLING_KEYS[name].some((key) => key in object));
    if (section) found[section].push(object);
  }
  return found;
}
