import { makeStyles, space } from '@/theme';
import { Pressable, type PressableProps } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Box } from '../plain/elements';
import { Txt, type Tinted } from '../Txt';

const SIZE = 50;
const TRAVEL = 4;

interface Props extends Pick<PressableProps, 'onPress' | 'disabled' | 'testID'>, Pick<Tinted, 'tone'> {
  icon: IconName;
  label: string;
}

/** A raised round button that sinks onto its base. Discs share a row equally. */
export function Disc({ icon, label, tone = 'ink', ...props }: Props) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={[styles.slot, props.disabled && styles.disabled]}
      {...props}
    >
      {({ pressed }) => (
        <>
          <Box style={styles.base}>
            <Box style={[styles.face, !pressed && styles.raised]}>
              <Icon name={icon} size={22} tone={tone} />
            </Box>
          </Box>
          <Txt variant="captionStrong" tone={tone} style={styles.label}>
            {label}
          </Txt>
        </>
      )}
    </Pressable>
  );
}

const circle = { width: SIZE, height: SIZE, borderRadius: SIZE / 2 };

const useStyles = makeStyles((colors) => ({
  slot: { flex: 1, alignItems: 'center', gap: space.xs, paddingTop: TRAVEL },
  disabled: { opacity: 0.4 },
  base: { ...circle, backgroundColor: colors.shadow },
  face: {
    ...circle,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  raised: { transform: [{ translateY: -TRAVEL }] },
  label: { fontSize: 12, textAlign: 'center' },
}));
