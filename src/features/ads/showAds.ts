import type { TaskStore } from '@/state';
import type { Change } from '@/tree';
import type { AdProvider } from './adProvider';
import { AD_FREE_MS, AD_STATE, mayInterrupt } from './adRules';

/** Any later, and the ad would land in the middle of whatever the user does next. */
const PATIENCE_MS = 2000;

const unavailable = () => 'unavailable' as const;

async function interrupt(store: TaskStore, provider: AdProvider): Promise<void> {
  const { last } = store.getState();
  const askedAt = Date.now();
  const loaded = await provider.loadInterstitial().catch(unavailable);
  // After any further change it would no longer follow a top-level completion.
  if (loaded === 'unavailable' || store.getState().last !== last || Date.now() - askedAt > PATIENCE_MS)
    return;

  store.holdOffer(true);
  void store.flush();
  const result = await provider.showInterstitial().catch(unavailable);
  store.holdOffer(false);
  if (result !== 'shown') return;
  store.record(AD_STATE).setState({ topLevelCompletions: 0, lastInterstitialAt: new Date().toISOString() });
}

const completesTopLevel = ({ kind, subjectId, tasks }: Change): boolean =>
  kind === 'complete' && tasks.some(({ before }) => before?.id === subjectId && before.parentId === null);

/** Counts top-level completions, and follows one with an ad when the rules allow. Returns how to stop. */
export function watchCompletions(store: TaskStore, provider: AdProvider): () => void {
  const ads = store.record(AD_STATE);
  // Redo puts back only what Undo took, which is nothing once an ad has reset the count.
  const takenOff = new WeakSet<Change>();
  return store.onChange((applied) => {
    if (!applied || !completesTopLevel(applied.change)) return;
    const { change, by } = applied;
    const count = ads.getState().topLevelCompletions;
    if (by === 'undo' && count > 0) {
      takenOff.add(change);
      ads.setState({ topLevelCompletions: count - 1 });
    } else if (by === 'commit' || (by === 'redo' && takenOff.delete(change))) {
      ads.setState({ topLevelCompletions: count + 1 });
    }
    if (by === 'commit' && mayInterrupt(ads.getState(), Date.now())) void interrupt(store, provider);
  });
}

export const loadVideo = (provider: AdProvider): ReturnType<AdProvider['loadRewarded']> =>
  provider.loadRewarded().catch(unavailable);

/** Only a video watched to its end turns ads off. */
export async function watchVideo(
  store: TaskStore,
  provider: AdProvider,
): ReturnType<AdProvider['showRewarded']> {
  if ((await loadVideo(provider)) === 'unavailable') return 'unavailable';
  const result = await provider.showRewarded().catch(unavailable);
  if (result === 'rewarded')
    store.record(AD_STATE).setState({ adFreeUntil: new Date(Date.now() + AD_FREE_MS).toISOString() });
  return result;
}
