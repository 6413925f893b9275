import { snapshotOf } from './invariants';
import { planOf, recordsFrom } from './plans';
import { startStore, storageWith } from './testStore';

export const WITH_UNDO = { announce: () => 'Changed' };

/** A started store with the plan in a list called Home, beside an empty one called Work. */
export const storeGiven = (plan, fields = {}) =>
  startStore(storageWith(recordsFrom({ Home: plan, Work: '' }, fields)));

export const planIn = (store, listId = 'Home') => planOf(store.getState().tree, listId).join('\n');

export const recordsIn = (store) => snapshotOf(store.getState().tree);

export const foldsIn = (store) => [...store.getState().tree.collapsed].sort();

/** Makes the files throw at that step, the next `times` that they reach it. */
export function failAt(files, failingStep, times = Infinity) {
  let left = times;
  files.onStep = async (step) => {
    if (step === failingStep && left-- > 0) throw new Error(`Failed at: ${step}`);
  };
}

/** Holds writes halfway until the returned function is called. Given an error, they then fail. */
export function holdWrites(files) {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  files.onStep = async (step) => {
    const error = step === 'half written' && (await held);
    if (error) throw error;
  };
  return release;
}
