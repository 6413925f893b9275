import { Box, GlyphButton, Icon, Touchable, Txt } from '@/components';
import { describeMend } from '@/features/backup';
import { t } from '@/i18n';
import { useRecord, useTaskState } from '@/state';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme, withAlpha } from '@/theme';
import { useNavigation } from '@react-navigation/native';
import { NOTICES } from './notices';

/** Says what became of the task file, until the user dismisses it. */
export function RecoveryNotice() {
  const styles = useStyles();
  const navigation = useNavigation();
  const warning = useTheme().hue('orange');
  const [{ unread }, setNotices] = useRecord(NOTICES);
  const mends = useTaskState(({ tree }) =>
    unread.flatMap((notice) => ('count' in notice ? describeMend(notice, tree) : [])),
  );
  if (unread.length === 0) return null;

  const [kind] = unread.flatMap((notice) => ('count' in notice ? [] : notice.kind));
  const lines = kind ? [t(`startup.notice.${kind}.message`), ...mends] : mends;
  return (
    <Box testID="recovery-notice" style={[styles.card, { borderColor: withAlpha(warning, 0.55) }]}>
      <Box style={styles.heading}>
        <Icon name="warning-outline" color={warning} />
        <Txt variant="strong" role="alert" style={styles.title}>
          {kind ? t(`startup.notice.${kind}.title`) : t('startup.notice.mended')}
        </Txt>
        <GlyphButton
          testID="recovery-dismiss"
          bare
          icon="close"
          label={t('startup.notice.dismiss')}
          onPress={() => setNotices(NOTICES.initial)}
        />
      </Box>
      <Box style={styles.lines}>
        {lines.map((line) => (
          <Txt key={line} variant="caption" tone="inkSoft">
            {line}
          </Txt>
        ))}
      </Box>
      {kind !== 'wasMissing' && (
        <Touchable
          label={t('startup.notice.seeFiles')}
          style={styles.link}
          onPress={() => navigation.navigate('Settings')}
        >
          <Txt variant="strong" tone="actionInk" style={styles.title}>
            {t('startup.notice.seeFiles')}
          </Txt>
          <Icon name="chevron-forward" size={16} />
        </Touchable>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { marginBottom: space.md, borderRadius: radius.lg, borderWidth: 1, backgroundColor: colors.panel },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingLeft: space.md },
  title: { flex: 1, paddingVertical: space.sm },
  lines: { gap: space.xs, paddingHorizontal: space.md, paddingBottom: space.md },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.md,
    borderTopWidth: 1,
    borderColor: colors.edge,
  },
}));
