import { makeStyles, radius, space } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import type { TouchableProps } from './buttonProps';
import { Touchable } from './Touchable';
import { useIsCramped } from './useIsCramped';

interface Props extends Pick<TouchableProps, 'onPress' | 'testID'> {
  icon: IconName;
  color: string;
  title: string;
  summary: string | null;
  warning?: string | null;
}

/** A way into a view across all lists, with its counts. It goes in a row that wraps. */
export function ShortcutCard({ icon, color, title, summary, warning = null, ...props }: Props) {
  const styles = useStyles();
  const alone = useIsCramped();
  return (
    <Touchable
      label={[title, summary, warning].filter(Boolean).join(', ')}
      style={[styles.card, alone && styles.alone]}
      {...props}
    >
      <Box style={styles.heading}>
        <Icon name={icon} color={color} />
        <Txt variant="subheading" numberOfLines={1} adjustsFontSizeToFit style={styles.title}>
          {title}
        </Txt>
      </Box>
      <Txt variant="caption" tone="inkSoft">
        {summary}
        {summary !== null && warning !== null && ' · '}
        <Txt variant="caption" tone="danger">
          {warning}
        </Txt>
      </Txt>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  alone: { flexBasis: '100%' },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6, marginRight: -10 },
  title: { flexShrink: 1 },
}));
