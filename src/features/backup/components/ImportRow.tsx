import { toast } from '@/components';
import { t } from '@/i18n';
import { sizeProblem } from '../file/format';
import { readBackup } from '../file/readBackup';
import { useFileExchange } from '../fileExchange';
import { withProgress } from '../job';
import { JobRow } from './JobRow';
import { useImportOffer } from './useImportOffer';

export function ImportRow() {
  const exchange = useFileExchange();
  const offerImport = useImportOffer();

  async function pickAndCheck() {
    // Not part of the job, so a chooser that never answers leaves the row free.
    const file = await exchange.pick();
    if (!file) return;
    await offerImport(
      async (context) => sizeProblem(file.size) ?? withProgress(readBackup(await file.bytes(), context)),
    ).finally(() => file.discard?.());
  }

  return (
    <JobRow
      testID="import"
      icon="download-outline"
      title={t('backup.import')}
      caption={t('backup.importCaption')}
      jobs={['checking', 'importing']}
      onPress={() => pickAndCheck().catch(() => toast.fail(t('backup.readFailed')))}
    />
  );
}
