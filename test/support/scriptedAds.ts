/** An `AdProvider` that always has an ad. Tests script other answers on its mocks. */
export const scriptedAds = () => ({
  loadInterstitial: jest.fn(async () => 'ready'),
  showInterstitial: jest.fn(async () => 'shown'),
  loadRewarded: jest.fn(async () => 'ready'),
  showRewarded: jest.fn(async () => 'rewarded'),
});
