import type { AdProvider } from '@/features/ads';

const unavailable = async () => 'unavailable' as const;

/** The app has no ad service, so every ad is skipped. */
export const noAds: AdProvider = {
  loadInterstitial: unavailable,
  showInterstitial: unavailable,
  loadRewarded: unavailable,
  showRewarded: unavailable,
};
