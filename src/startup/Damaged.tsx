import { Button, Confirmation, sheet, toast } from '@/components';
import { useFileExchange } from '@/features/backup';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { Halted } from './Halted';

/** No copy of the tasks can be read. Nothing is written until the user has chosen. */
export function Damaged() {
  const store = useTaskStore();
  const exchange = useFileExchange();

  const share = () =>
    store.document
      .readRemains()
      .then((text) => exchange.share('sprigline-damaged.json', text))
      .catch(() => toast.fail(t('startup.shareFailed')));

  const askToStartAfresh = () =>
    sheet.show(
      <Confirmation
        title={t('startup.afreshTitle')}
        message={t('startup.afreshMessage')}
        action={t('startup.afresh')}
        onConfirm={() => store.document.setAside().then(store.load)}
      />,
    );

  return (
    <Halted reason="damaged">
      <Button label={t('startup.retry')} onPress={store.load} />
      <Button kind="secondary" label={t('startup.share')} onPress={share} />
      <Button kind="secondary" label={t('startup.afresh')} onPress={askToStartAfresh} />
    </Halted>
  );
}
