import * as v from 'valibot';
import type { KeyValueStore } from './interfaces';

/** One JSON value in the key-value store. It holds preferences and counters, never task text. */
export interface SmallRecord<T> {
  readonly key: string;
  readonly schema: v.GenericSchema<unknown, T>;
  /** Stands in for a value that is missing or makes no sense. */
  readonly initial: T;
}

const keyOf = (record: { key: string }): string => `sprigline/${record.key}`;

export async function readRecord<T>(keyValues: KeyValueStore, record: SmallRecord<T>): Promise<T> {
  const text = await keyValues.getItem(keyOf(record));
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), record.schema), text);
  return parsed.success ? parsed.output : record.initial;
}

export const writeRecord = <T>(keyValues: KeyValueStore, record: SmallRecord<T>, value: T): Promise<void> =>
  keyValues.setItem(keyOf(record), JSON.stringify(value));
