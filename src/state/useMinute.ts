import { useSubscription } from './useSubscription';

const MINUTE_MS = 60_000;
const GLANCE_MS = 1000;

const thisMinute = (): number => Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;

function watchClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, GLANCE_MS);
  return () => clearInterval(timer);
}

/** The start of the present minute. Renders again only when that changes. */
export const useMinute = (): Date => new Date(useSubscription(watchClock, thisMinute));
