import { OptionRow } from '@/components';
import { t } from '@/i18n';
import { useRecord, useTaskStore } from '@/state';
import { use, useEffect, useState } from 'react';
import { AD_STATE, adFreeMsLeft } from '../adRules';
import { watchVideo } from '../showAds';
import { AdProviderContext } from './AdsProvider';

const MINUTE_MS = 60_000;
const NOTES = { rewarded: null, shown: 'unfinished', unavailable: 'unavailable' } as const;

export function AdFreeRow() {
  const store = useTaskStore();
  const provider = use(AdProviderContext);
  const [ads] = useRecord(AD_STATE);
  const [note, setNote] = useState<'loading' | 'unfinished' | 'unavailable' | null>(null);
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS / 4);
    return () => clearInterval(timer);
  }, []);

  const watch = async () => {
    if (!provider) return;
    setNote('loading');
    setNote(NOTES[await watchVideo(store, provider)]);
    setNow(Date.now());
  };

  const minutes = Math.ceil(adFreeMsLeft(ads, now) / MINUTE_MS);
  const left = minutes > 0 && t('ads.left', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  const caption = [left, note && t(`ads.${note}`)].filter(Boolean).join(' · ') || t('ads.offer');
  return (
    <OptionRow
      testID="watch-video"
      icon="play-circle-outline"
      title={t('ads.watch')}
      caption={caption}
      disabled={note === 'loading'}
      onPress={watch}
    />
  );
}
