import { useTaskStore } from '@/state';
import { createContext, useEffect, type ReactNode } from 'react';
import type { AdProvider } from '../adProvider';
import { watchCompletions } from '../showAds';

export const AdProviderContext = createContext<AdProvider | null>(null);

export function AdsProvider({ provider, children }: { provider: AdProvider; children: ReactNode }) {
  const store = useTaskStore();
  useEffect(() => watchCompletions(store, provider), [store, provider]);
  return <AdProviderContext value={provider}>{children}</AdProviderContext>;
}
