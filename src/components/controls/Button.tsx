import { makeStyles, radius, space, tintsOf, TOUCH_TARGET, useTheme } from '@/theme';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import type { TouchableProps } from './buttonProps';
import { Touchable } from './Touchable';

const INK = { primary: 'onAction', secondary: 'ink', danger: 'onColor', bar: 'ink' } as const;

interface Props extends TouchableProps {
  kind?: keyof typeof INK;
  icon?: IconName;
  /** Inside a list, a primary button takes that list's colour. */
  color?: string;
}

export function Button({ kind = 'primary', icon, color, style, ...props }: Props) {
  const styles = useStyles();
  const { scheme } = useTheme();
  const tinted = color !== undefined && kind === 'primary' && !props.disabled && tintsOf(color, scheme);
  const tone = props.disabled ? 'inkQuiet' : tinted ? tinted.onVivid : INK[kind];
  return (
    <Touchable
      style={[
        styles.button,
        styles[props.disabled ? 'secondary' : kind],
        tinted && { backgroundColor: tinted.vivid },
        style,
      ]}
      {...props}
    >
      {tone === 'onAction' && <Box style={styles.shade} />}
      {icon && <Icon name={icon} tone={tone} />}
      <Txt variant="strong" tone={tone} style={styles.label}>
        {props.label}
      </Txt>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  primary: { backgroundColor: colors.action },
  shade: { ...StyleSheet.absoluteFill, borderRadius: radius.md, backgroundColor: colors.actionShade },
  secondary: { backgroundColor: colors.raised, borderWidth: 1, borderColor: colors.edge },
  danger: { backgroundColor: colors.danger },
  bar: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    backgroundColor: colors.panel,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  label: { flexShrink: 1, textAlign: 'center' },
}));
