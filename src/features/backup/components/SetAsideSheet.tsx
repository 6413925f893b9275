import { Button, Confirmation, Group, sheet, SheetPage, Txt } from '@/components';
import { t } from '@/i18n';
import type { SetAsideFile } from '@/storage';
import { space } from '@/theme';
import { StyleSheet } from 'react-native';
import { JobRow } from './JobRow';

interface Props {
  reason: SetAsideFile['reason'];
  onImport: () => void;
  onShare: () => void;
  onDelete: () => void;
}

export function SetAsideSheet({ reason, onImport, onShare, onDelete }: Props) {
  const askToDelete = () =>
    sheet.show(
      <Confirmation
        title={t('backup.setAside.deleteTitle')}
        message={t('backup.setAside.deleteMessage')}
        action={t('backup.setAside.delete')}
        onConfirm={onDelete}
      />,
    );

  return (
    <SheetPage
      title={t(`backup.setAside.${reason}.title`)}
      footer={
        <Button
          testID="set-aside-delete"
          kind="secondary"
          icon="trash-outline"
          label={t('backup.setAside.delete')}
          onPress={askToDelete}
        />
      }
    >
      <Txt tone="inkSoft" style={styles.about}>
        {t(`backup.setAside.${reason}.about`)}
      </Txt>
      <Group>
        <JobRow
          testID="set-aside-import"
          icon="download-outline"
          title={t('backup.setAside.import')}
          caption={t('backup.setAside.importCaption')}
          jobs={['checking']}
          onPress={onImport}
        />
        <JobRow
          testID="set-aside-share"
          icon="share-outline"
          title={t('backup.setAside.share')}
          caption={t('backup.setAside.shareCaption')}
          jobs={['exporting']}
          onPress={onShare}
        />
      </Group>
    </SheetPage>
  );
}

const styles = StyleSheet.create({ about: { paddingBottom: space.md } });
