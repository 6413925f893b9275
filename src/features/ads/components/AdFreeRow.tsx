import { OptionRow } from '@/components';
import { t } from '@/i18n';
import { useMinute, useRecord, useTaskStore } from '@/state';
import { use, useEffect, useState } from 'react';
import { AD_STATE, adFreeMsLeft } from '../adRules';
import { loadVideo, watchVideo } from '../showAds';
import { AdProviderContext } from './AdsProvider';

const MINUTE_MS = 60_000;
const NOTES = { ready: null, rewarded: null, shown: 'unfinished', unavailable: 'unavailable' } as const;

export function AdFreeRow() {
  const store = useTaskStore();
  const provider = use(AdProviderContext)!;
  const [ads] = useRecord(AD_STATE);
  const minute = useMinute();
  const [note, setNote] = useState<'loading' | 'unfinished' | 'unavailable' | null>(null);

  // Asked at once, so that the row does not offer a video that is not there.
  useEffect(() => {
    void loadVideo(provider).then((answer) => setNote((newer) => newer ?? NOTES[answer]));
  }, [provider]);

  const watch = async () => {
    setNote('loading');
    setNote(NOTES[await watchVideo(store, provider)]);
  };

  const minutes = Math.floor(adFreeMsLeft(ads, minute.getTime()) / MINUTE_MS);
  const left = minutes > 0 && t('ads.left', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
  const caption = [left, note && t(`ads.${note}`)].filter(Boolean).join(' · ') || t('ads.offer');
  return (
    <OptionRow
      testID="watch-video"
      icon="play-circle-outline"
      title={t('ads.watch')}
      caption={caption}
      accessory={note === 'unavailable' ? null : undefined}
      disabled={note === 'loading'}
      onPress={watch}
    />
  );
}
