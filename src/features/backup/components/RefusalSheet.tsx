import { Box, Button, Icon, sheet, SheetPage, Txt } from '@/components';
import { t } from '@/i18n';
import { makeStyles, radius, space } from '@/theme';
import type { Explanation } from '../phrases';

export function RefusalSheet({ title, cause }: Explanation) {
  const styles = useStyles();
  return (
    <SheetPage
      title={title}
      footer={
        <Button testID="backup-dismiss" kind="secondary" label={t('common.close')} onPress={sheet.close} />
      }
    >
      <Box role="alert" style={styles.cause}>
        <Icon name="alert-circle-outline" size={22} tone="danger" />
        <Txt testID="backup-cause" selectable style={styles.text}>
          {cause}
        </Txt>
      </Box>
      <Txt variant="caption" tone="inkSoft">
        {t('backup.unchanged')}
      </Txt>
    </SheetPage>
  );
}

const useStyles = makeStyles((colors) => ({
  cause: {
    flexDirection: 'row',
    gap: 10,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  text: { flex: 1 },
}));
