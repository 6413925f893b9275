import { sheet } from '@/components';
import { useTaskStore } from '@/state';
import type { MendContext } from '@/storage';
import { useNavigation } from '@react-navigation/native';
import { isProblem, type Backup, type Problem } from '../file/format';
import { runJob } from '../job';
import { explainProblem } from '../phrases';
import { ImportSheet } from './ImportSheet';
import { RefusalSheet } from './RefusalSheet';

/** Reads a file as a job, then asks how to import it or says why it is refused. */
export function useImportOffer() {
  const navigation = useNavigation();
  const store = useTaskStore();
  return (read: (context: MendContext) => Promise<Backup | Problem>) =>
    runJob('checking', async () => {
      const result = await read(store.document.mendContext());
      // Leaving Settings calls the import off.
      if (!navigation.isFocused()) return;
      sheet.show(
        isProblem(result) ? <RefusalSheet {...explainProblem(result)} /> : <ImportSheet backup={result} />,
      );
    });
}
