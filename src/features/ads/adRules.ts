import type { SmallRecord } from '@/storage';
import * as v from 'valibot';

const COMPLETIONS_BETWEEN_ADS = 4;
const MS_BETWEEN_ADS = 10 * 60_000;
export const AD_FREE_MS = 24 * 60 * 60_000;

const instant = v.nullable(v.pipe(v.string(), v.isoTimestamp()));
const schema = v.object({
  adFreeUntil: instant,
  topLevelCompletions: v.number(),
  lastInterstitialAt: instant,
});

export type AdState = v.InferOutput<typeof schema>;

export const AD_STATE: SmallRecord<AdState> = {
  key: 'ads',
  schema,
  initial: { adFreeUntil: null, topLevelCompletions: 0, lastInterstitialAt: null },
};

export const adFreeMsLeft = ({ adFreeUntil }: AdState, now: number): number =>
  adFreeUntil === null ? 0 : Math.max(Date.parse(adFreeUntil) - now, 0);

export const mayInterrupt = (state: AdState, now: number): boolean =>
  state.topLevelCompletions >= COMPLETIONS_BETWEEN_ADS &&
  (state.lastInterstitialAt === null || now - Date.parse(state.lastInterstitialAt) >= MS_BETWEEN_ADS) &&
  adFreeMsLeft(state, now) === 0;
