import type { TaskStore } from '@/state';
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

/** Counts top-level completions, and follows one with an ad when the rules allow. Returns how to stop. */
export function watchCompletions(store: TaskStore, provider: AdProvider): () => void {
  const ads = store.record(AD_STATE);
  return store.onChange((last) => {
    if (last?.change.kind !== 'complete' || last.change.subjectId === null) return;
    if (store.getState().tree.tasks.get(last.change.subjectId)?.parent !== null) return;
    const topLevelCompletions = Math.max(
      ads.getState().topLevelCompletions + (last.by === 'undo' ? -1 : 1),
      0,
    );
    ads.setState({ topLevelCompletions });
    if (last.by === 'commit' && mayInterrupt(ads.getState(), Date.now())) void interrupt(store, provider);
  });
}

/** Only a video watched to its end turns ads off. */
export async function watchVideo(
  store: TaskStore,
  provider: AdProvider,
): ReturnType<AdProvider['showRewarded']> {
  if ((await provider.loadRewarded().catch(unavailable)) === 'unavailable') return 'unavailable';
  const result = await provider.showRewarded().catch(unavailable);
  if (result === 'rewarded')
    store.record(AD_STATE).setState({ adFreeUntil: new Date(Date.now() + AD_FREE_MS).toISOString() });
  return result;
}
