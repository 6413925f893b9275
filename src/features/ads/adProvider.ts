/** Supplies full-screen ads. It is never given task content. A call that rejects counts as `unavailable`. */
export interface AdProvider {
  loadInterstitial(): Promise<'ready' | 'unavailable'>;
  /** Resolves when the ad has closed. */
  showInterstitial(): Promise<'shown' | 'unavailable'>;
  loadRewarded(): Promise<'ready' | 'unavailable'>;
  /** `shown` is a video that was closed before its end. */
  showRewarded(): Promise<'rewarded' | 'shown' | 'unavailable'>;
}
