import { makeStyles, radius, TOUCH_TARGET } from '@/theme';
import { Icon, type IconName } from '../Icon';
import type { Tinted } from '../Txt';
import type { TouchableProps } from './buttonProps';
import { Touchable } from './Touchable';

interface Props extends TouchableProps, Pick<Tinted, 'tone'> {
  icon: IconName;
  /** Without its rounded plate. */
  bare?: boolean;
}

export function GlyphButton({ icon, bare = false, tone = bare ? 'inkSoft' : 'ink', style, ...props }: Props) {
  const styles = useStyles();
  return (
    <Touchable style={[styles.button, !bare && styles.plate, style]} {...props}>
      <Icon name={icon} tone={props.disabled ? 'rail' : tone} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
  plate: { backgroundColor: colors.panel, borderWidth: 1, borderColor: colors.edge },
}));
