import { makeStyles, textStyles, useTheme, withAlpha } from '@/theme';
import { useImperativeHandle, useLayoutEffect, useRef, useState } from 'react';
import { Platform, Text, TextInput } from 'react-native';
import { Highlights } from '../Highlights';
import type { GrowingInputProps } from './growingInputProps';

/** A text field as tall as its text, parts of which can be highlighted. */
export function GrowingInput({
  ref,
  onChangeText,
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
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current!, []);

  // Emptying its children is not enough: the input would keep text that was turned down, and its height on iOS.
  const [edits, setEdits] = useState(0);
  const mustClear = highlights !== undefined && value === '';
  useLayoutEffect(() => {
    if (mustClear && edits > 0) input.current?.clear();
  }, [mustClear, edits]);

  return (
    <TextInput
      ref={input}
      onChangeText={(text) => {
        setEdits((count) => count + 1);
        onChangeText(text);
      }}
      multiline
      aria-label={label}
      // A native input takes its text either as a value or as styled children, never both.
      value={highlights ? undefined : value}
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      onSubmitEditing={onSubmit}
      scrollEnabled={maxHeight !== undefined}
      placeholderTextColor={colors.inkQuiet}
      cursorColor={color}
      selectionHandleColor={color}
      // Android paints a selection in exactly this colour; iOS thins it first.
      selectionColor={Platform.OS === 'android' ? withAlpha(color, 0.3) : color}
      style={[styles.input, { maxHeight }, style]}
      {...props}
    >
      {highlights && (
        <Text>
          <Highlights text={value} spans={highlights} color={color} />
        </Text>
      )}
    </TextInput>
  );
}

const useStyles = makeStyles((colors) => ({
  input: { ...textStyles.body, color: colors.ink, padding: 0, textAlignVertical: 'top' },
}));
