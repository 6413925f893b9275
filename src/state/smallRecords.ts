import { readRecord, writeRecord, type KeyValueStore, type SmallRecord } from '@/storage';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Preferences and counters. A failure is reported, and the app goes on without them. */
export function openSmallRecords(keyValues: KeyValueStore, onFailure: () => void) {
  const opened = new Map<object, unknown>();

  const read = <T>(record: SmallRecord<T>): Promise<T> =>
    readRecord(keyValues, record).catch(() => {
      onFailure();
      return record.initial;
    });

  const write = <T>(record: SmallRecord<T>, value: T): Promise<void> =>
    writeRecord(keyValues, record, value).catch(() => onFailure());

  return {
    read,
    write,

    /** Reads a record into a small store of its own, which then saves each change. */
    async open(record: SmallRecord<object>): Promise<void> {
      const saved = await read(record);
      const store = createStore(() => saved);
      store.subscribe((value) => void write(record, value));
      opened.set(record, store);
    },

    get<T extends object>(record: SmallRecord<T>): StoreApi<T> {
      const store = opened.get(record);
      if (!store) throw new Error(`The "${record.key}" record was not opened at start.`);
      return store as StoreApi<T>;
    },
  };
}
