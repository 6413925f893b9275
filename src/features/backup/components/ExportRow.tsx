import { wallClockOf } from '@/calendar';
import { ignoreSecondTap, toast } from '@/components';
import { t } from '@/i18n';
import { useTaskStore } from '@/state';
import { LIMITS, MAX_BYTES } from '@/tree';
import { writeBackup } from '../file/writeBackup';
import { useFileExchange } from '../fileExchange';
import { runJob, withProgress } from '../job';
import { explainFailure } from '../phrases';
import { JobRow } from './JobRow';

function fileNameAt(now: Date): string {
  const { day, time } = wallClockOf(now);
  return `sprigline-${day}-${time.replace(':', '')}.json`;
}

export function ExportRow() {
  const store = useTaskStore();
  const exchange = useFileExchange();

  async function exportAll() {
    const now = new Date();
    const backup = await withProgress(writeBackup(store.getState().tree, now));
    await exchange.share(fileNameAt(now), backup);
    if (backup.length > MAX_BYTES) toast.fail(t('backup.oversized', LIMITS));
  }

  return (
    <JobRow
      testID="export"
      icon="share-outline"
      title={t('backup.export')}
      caption={t('backup.exportCaption')}
      jobs={['exporting']}
      onPress={() => {
        // A small export is over before the second half of a double tap lands.
        ignoreSecondTap();
        runJob('exporting', exportAll).catch((error) =>
          toast.fail(t('backup.exportFailed', { cause: explainFailure(error) })),
        );
      }}
    />
  );
}
