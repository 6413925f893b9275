import { makeStyles, textStyles, useTheme } from '@/theme';
import {
  ScrollView,
  StyleSheet,
  Text,
  TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { Highlights } from '../Highlights';
import type { GrowingInputProps } from './growingInputProps';

// Gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200b';

/** A textarea can neither grow nor hold styles, so a copy of its text beneath it does both. */
export function GrowingInput({
  label,
  value,
  onSubmit,
  color,
  highlights,
  maxHeight,
  style,
  ...props
}: GrowingInputProps) {
  const { colors } = useTheme();
  const styles = useStyles();

  const submitOnEnter = (event: TextInputKeyPressEvent) => {
    const { key, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (key !== 'Enter' || isComposing || !onSubmit) return;
    event.preventDefault();
    onSubmit();
  };

  return (
    <ScrollView style={[styles.frame, { maxHeight }]} keyboardShouldPersistTaps="always">
      <Text aria-hidden style={[styles.text, style, !highlights && styles.unseen]}>
        <Highlights text={value + ZERO_WIDTH_SPACE} spans={highlights ?? []} color={color} />
      </Text>
      <TextInput
        multiline
        aria-label={label}
        value={value}
        onKeyPress={submitOnEnter}
        placeholderTextColor={colors.inkQuiet}
        style={[
          styles.text,
          style,
          styles.input,
          highlights && styles.clear,
          { caretColor: color } as TextStyle,
        ]}
        {...props}
      />
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexGrow: 0 },
  text: { ...textStyles.body, color: colors.ink },
  input: { ...StyleSheet.absoluteFill, overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid' },
  unseen: { opacity: 0 },
  clear: { color: 'transparent' },
}));
