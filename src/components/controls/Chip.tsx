import { makeStyles, radius, TOUCH_TARGET, withAlpha } from '@/theme';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import type { TouchableProps } from './buttonProps';
import { Touchable } from './Touchable';

interface Props extends TouchableProps {
  /** What it shows, where that is shorter than its label. */
  text?: string;
  icon?: IconName;
  removable?: boolean;
  /** Dashed: a reading that is not applied until it is tapped. */
  offered?: boolean;
  /** Lights it up in a list's colour. */
  color?: string;
}

export function Chip({ text, icon, removable, offered, color, ...props }: Props) {
  const styles = useStyles();
  const lit = color && { backgroundColor: withAlpha(color, 0.08), borderColor: withAlpha(color, 0.6) };
  const shown = text ?? props.label;
  return (
    <Touchable style={styles.target} {...props}>
      <Box
        style={[
          styles.chip,
          lit || styles.plain,
          offered && [styles.offered, color !== undefined && { borderColor: color }],
        ]}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        {shown !== '' && (
          <Txt variant="captionStrong" tone="inkSoft" color={color} style={styles.text}>
            {shown}
          </Txt>
        )}
        {removable && <Icon name="close" size={15} color={color} />}
        {offered && <Icon name="add" size={15} color={color} />}
      </Box>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: 9,
    borderRadius: radius.sm,
    borderWidth: 1,
  },
  plain: { backgroundColor: colors.raised, borderColor: colors.edge },
  offered: { backgroundColor: 'transparent', borderColor: colors.rail, borderStyle: 'dashed' },
  text: { flexShrink: 1 },
}));
