import { Button, Confirmation, ignoreSecondTap, sheet, toast } from '@/components';
import { explainFailure, useFileExchange } from '@/features/backup';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import type { Bytes, Halt, WaysOut } from '@/storage';
import { useEffect, useState } from 'react';
import { Halted } from './Halted';

/** The tasks cannot be opened. Nothing is written until the user has chosen. */
export function Recovery({ reason }: { reason: Halt }) {
  const store = useTaskStore();
  const exchange = useFileExchange();
  const [ways, setWays] = useState<WaysOut | null>(null);
  const [busy, setBusy] = useState(false);
  const { rescue, rawFile, startAfresh } = ways ?? {};
  useEffect(() => void store.document.waysOut().then(setWays), [store]);

  async function loadAgain() {
    await store.load();
    if (store.getState().status === 'ready') return toast.clear();
    setWays(await store.document.waysOut());
    toast.say(t('startup.stillHalted'));
  }

  async function choose(way = () => Promise.resolve()) {
    ignoreSecondTap();
    setBusy(true);
    // Even a way that failed may have moved files, so the choices are worked out anew.
    const cause = await way().catch(explainFailure);
    await loadAgain();
    if (cause) toast.fail(t('startup.recoveryFailed', { cause }));
    setBusy(false);
  }

  function share(bytes: Bytes) {
    ignoreSecondTap();
    exchange
      .share(`sprigline-${reason}.json`, bytes)
      .catch((error) => toast.fail(t('backup.shareFailed', { cause: explainFailure(error) })));
  }

  const askBefore = (way: () => Promise<void>) =>
    sheet.show(
      <Confirmation
        title={t('startup.afreshTitle')}
        message={t('startup.afreshMessage')}
        action={t('startup.afresh')}
        onConfirm={() => choose(way)}
      />,
    );

  // Damage does not go away, so keeping what is left comes before trying again.
  const rescueLeads = reason === 'damaged' && Boolean(rescue);
  const rescueButton = rescue && (
    <Button
      testID="recovery-rescue"
      kind={rescueLeads ? 'primary' : 'secondary'}
      label={t(`startup.${rescue.kind}`, { count: rescue.tasks })}
      disabled={busy}
      onPress={() => choose(rescue.accept)}
    />
  );
  return (
    <Halted reason={reason}>
      {rescueLeads && rescueButton}
      <Button
        kind={rescueLeads ? 'secondary' : 'primary'}
        label={t('startup.retry')}
        disabled={busy}
        onPress={() => choose()}
      />
      {!rescueLeads && rescueButton}
      {rawFile && <Button kind="secondary" label={t('startup.share')} onPress={() => share(rawFile)} />}
      {startAfresh && (
        <Button
          kind="secondary"
          label={t('startup.afresh')}
          disabled={busy}
          onPress={() => askBefore(startAfresh)}
        />
      )}
    </Halted>
  );
}
