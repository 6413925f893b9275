import { Box, haptics, Touchable, Txt, type TouchableProps } from '@/components';
import { makeStyles, radius, TOUCH_TARGET, tintsOf, useTheme } from '@/theme';
import { View, type ViewProps } from 'react-native';

/** Seven to a row leaves room for no larger text. */
export const LARGEST_TEXT = 1.4;

const INSET = 2;

interface Props extends Omit<TouchableProps, 'onPress' | 'style'> {
  /** What it shows, where that is shorter than its label. */
  text?: string;
  chosen: boolean;
  color: string;
  /** How it looks while it is not chosen. */
  look?: 'plain' | 'quiet' | 'plate' | 'ringed';
  onPress: () => void;
}

/** One cell of a picker's grid, filled with the list's colour once chosen. */
export function Choice({ text, chosen, color, look = 'plain', onPress, ...props }: Props) {
  const { vivid, onVivid } = tintsOf(color, useTheme().scheme);
  const styles = useStyles();
  const lit = chosen || look === 'ringed';
  const shown = text ?? props.label;
  // At large text sizes a word shrinks to fit its plate, and does not break.
  const fitting = look === 'plate' && {
    adjustsFontSizeToFit: true,
    numberOfLines: shown.includes(' ') ? 2 : 1,
  };
  const choose = () => {
    haptics.notch();
    onPress();
  };
  return (
    <Touchable role="radio" aria-checked={chosen} onPress={choose} style={styles.target} {...props}>
      <Box
        style={[
          styles.face,
          look === 'plate' && styles.plate,
          lit && { borderColor: vivid },
          chosen && { backgroundColor: vivid },
        ]}
      >
        <Txt
          variant={look === 'plate' ? 'captionStrong' : lit ? 'strong' : 'body'}
          tone={chosen ? onVivid : look === 'quiet' ? 'inkQuiet' : 'ink'}
          color={lit && !chosen ? color : undefined}
          maxFontSizeMultiplier={LARGEST_TEXT}
          style={styles.text}
          {...fitting}
        >
          {shown}
        </Txt>
      </Box>
    </Touchable>
  );
}

export function ChoiceRow({ style, ...props }: ViewProps) {
  return <View style={[useStyles().row, style]} {...props} />;
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: -INSET },
  target: { flex: 1, minWidth: TOUCH_TARGET, padding: INSET },
  face: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET - 2 * INSET,
    justifyContent: 'center',
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  plate: { backgroundColor: colors.raised, borderColor: colors.edge },
  text: { textAlign: 'center' },
}));
