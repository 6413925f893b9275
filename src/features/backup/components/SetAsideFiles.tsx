import { wallClockOf } from '@/calendar';
import { Group, OptionRow, SectionLabel, sheet, toast } from '@/components';
import { formatDay, formatTime, t } from '@/i18n';
import { useTaskStore, useToday } from '@/state';
import { decodeText, type SetAsideFile } from '@/storage';
import { useEffect, useState } from 'react';
import { readDataFile } from '../file/readDataFile';
import { useFileExchange } from '../fileExchange';
import { runJob } from '../job';
import { explainFailure } from '../phrases';
import { SetAsideSheet } from './SetAsideSheet';
import { useImportOffer } from './useImportOffer';

const KILOBYTE = 1000;

const failWith =
  (message: 'shareFailed' | `setAside.${'list' | 'read' | 'delete'}Failed`) => (error: unknown) =>
    toast.fail(t(`backup.${message}`, { cause: explainFailure(error) }));

function SetAsideRow({
  file: { name, reason, at, size },
  onGone,
}: {
  file: SetAsideFile;
  onGone: () => void;
}) {
  const { setAside } = useTaskStore().document;
  const exchange = useFileExchange();
  const offerImport = useImportOffer();
  const today = useToday();
  const { day, time } = wallClockOf(at);

  const importFile = () =>
    offerImport(async (context) => readDataFile(decodeText(await setAside.read(name)), context)).catch(
      failWith('setAside.readFailed'),
    );
  const share = () =>
    runJob('exporting', async () =>
      exchange.share(`sprigline-${reason}-${day}.json`, await setAside.read(name)),
    ).catch(failWith('shareFailed'));
  const remove = () => setAside.remove(name).then(onGone, failWith('setAside.deleteFailed'));

  return (
    <OptionRow
      testID="set-aside-file"
      icon="document-outline"
      title={t(`backup.setAside.${reason}.title`)}
      caption={t('backup.setAside.caption', {
        day: formatDay(day, today),
        time: formatTime(time),
        size: Math.ceil(size / KILOBYTE),
      })}
      onPress={() =>
        sheet.show(<SetAsideSheet reason={reason} onImport={importFile} onShare={share} onDelete={remove} />)
      }
    />
  );
}

/** A section of Settings, there only while recovery has left files behind. */
export function SetAsideFiles() {
  const { setAside } = useTaskStore().document;
  const [files, setFiles] = useState<readonly SetAsideFile[]>([]);
  useEffect(() => {
    setAside.list().then(setFiles, failWith('setAside.listFailed'));
  }, [setAside]);

  if (files.length === 0) return null;
  return (
    <>
      <SectionLabel title={t('backup.setAside.title')} />
      <Group>
        {files.map((file) => (
          <SetAsideRow
            key={file.name}
            file={file}
            onGone={() => setFiles((all) => all.filter((other) => other !== file))}
          />
        ))}
      </Group>
    </>
  );
}
