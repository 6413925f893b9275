import { sheet, toast } from '@/components';
import { t } from '@/i18n';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { isProblem, sizeProblem } from '../file/format';
import { readBackup } from '../file/readBackup';
import { useFileExchange, type PickedFile } from '../fileExchange';
import { runJob, withProgress } from '../job';
import { explainProblem } from '../phrases';
import { ImportSheet } from './ImportSheet';
import { JobRow } from './JobRow';
import { RefusalSheet } from './RefusalSheet';

export function ImportRow() {
  const navigation = useNavigation();
  const exchange = useFileExchange();

  async function check(file: PickedFile) {
    const context = { now: new Date(), newId: randomUUID };
    const result = sizeProblem(file.size) ?? (await withProgress(readBackup(await file.bytes(), context)));
    // Leaving Settings calls the import off.
    if (!navigation.isFocused()) return;
    sheet.show(
      isProblem(result) ? <RefusalSheet {...explainProblem(result)} /> : <ImportSheet backup={result} />,
    );
  }

  async function pickAndCheck() {
    // Not part of the job, so a chooser that never answers leaves the row free.
    const file = await exchange.pick();
    if (file) await runJob('checking', () => check(file)).finally(() => file.discard?.());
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
