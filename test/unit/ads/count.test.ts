import { AD_STATE } from '../../../src/features/ads/adRules';
import { watchCompletions } from '../../../src/features/ads/showAds';
import { completeTask, moveTask, reopenTask, slotIn } from '../../../src/tree';
import { recordsFrom } from '../../support/plans';
import { scriptedAds } from '../../support/scriptedAds';
import { startStore, storageWith } from '../../support/testStore';

async function startCounting(topLevelCompletions) {
  const fields = { Rent: { dueDate: '2026-03-01', repeat: { freq: 'monthly' } } };
  const store = await startStore(storageWith(recordsFrom({ Home: 'A\n  B\nC\nRent' }, fields)));
  await store.openRecord(AD_STATE);
  store.record(AD_STATE).setState({ topLevelCompletions });
  const ads = scriptedAds();
  watchCompletions(store, ads);

  /** Takes each step, an edit or a way through the history, and gives the count after it. */
  async function countsAfter(...steps) {
    const counts = [];
    for (const step of steps) {
      if (typeof step === 'string') store.travel(step);
      else store.commit(step);
      await store.flush();
      counts.push(store.record(AD_STATE).getState().topLevelCompletions);
    }
    return counts;
  }
  return { store, ads, countsAfter };
}

test('a top-level task counts, a repeat too; a sub-task and a reopening do not', async () => {
  const { countsAfter } = await startCounting(0);
  const steps = [completeTask('B'), completeTask('A'), reopenTask('A'), completeTask('Rent')];
  expect(await countsAfter(...steps)).toEqual([0, 1, 1, 2]);
  expect(await countsAfter('undo', 'undo', 'undo', 'undo')).toEqual([1, 1, 0, 0]);
  expect(await countsAfter('redo', 'redo', 'redo', 'redo')).toEqual([0, 1, 1, 2]);
});

test('a completion is taken off and put back across a later move', async () => {
  const { countsAfter } = await startCounting(0);
  const nest = moveTask('C', slotIn({ listId: 'Home', parentId: 'A' }));
  expect(await countsAfter(completeTask('C'), nest, 'undo', 'undo', 'redo', 'redo')).toEqual([
    1, 1, 1, 0, 1, 1,
  ]);
});

test('one Undo of a tick and its correction takes one off', async () => {
  const { store, countsAfter } = await startCounting(1);
  await countsAfter(completeTask('A'), reopenTask('A'));
  store.travel('undo', { steps: 2 });
  expect(await countsAfter(completeTask('B'))).toEqual([1]);
});

test('Redo shows no ad, even when it brings the count to four', async () => {
  const { ads, countsAfter } = await startCounting(3);
  ads.loadInterstitial.mockResolvedValueOnce('unavailable');
  expect(await countsAfter(completeTask('C'), 'undo', 'redo')).toEqual([4, 3, 4]);
  expect(ads.loadInterstitial).toHaveBeenCalledTimes(1);
  expect(ads.showInterstitial).not.toHaveBeenCalled();
});

test('a completion that an ad has followed is neither taken below zero nor counted again', async () => {
  const { ads, countsAfter } = await startCounting(3);
  expect(await countsAfter(completeTask('C'), 'undo', 'redo')).toEqual([0, 0, 0]);
  expect(ads.showInterstitial).toHaveBeenCalledTimes(1);
});
