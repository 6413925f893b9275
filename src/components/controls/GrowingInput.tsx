import { makeStyles, textStyles, useTheme, withAlpha } from '@/theme';
import { useEffect, useRef, useState } from 'react';
import { Platform, Text, TextInput } from 'react-native';
import { Highlights } from '../Highlights';
import type { GrowingInputProps } from './growingInputProps';
import { FIELD_CAPACITY, useTextEdits, type Selection } from './useTextEdits';

/** A text field as tall as its text, parts of which can be highlighted. */
export function GrowingInput({
  onChangeText,
  label,
  value,
  onSubmit,
  intercept,
  onTab,
  capacity = FIELD_CAPACITY,
  color,
  highlights,
  maxHeight,
  style,
  ...props
}: GrowingInputProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const selection = useRef<Selection | null>(null);
  const edits = useTextEdits({
    value,
    onChangeText,
    onSubmit,
    capacity,
    intercept: (inserted, whole) => {
      if (inserted !== '\t' || !onTab) return intercept?.(inserted, whole) ?? false;
      onTab(false);
      return true;
    },
  });

  // A native input takes a value or styled children, never both, and only a value overrules what was typed.
  const [puttingBack, setPuttingBack] = useState(false);
  const spans = puttingBack || value === '' ? undefined : highlights;
  useEffect(() => {
    if (!puttingBack) return;
    const frame = requestAnimationFrame(() => setPuttingBack(false));
    return () => cancelAnimationFrame(frame);
  }, [puttingBack]);

  return (
    <TextInput
      onChangeText={(text) => {
        if (!edits.change(text, selection.current)) setPuttingBack(true);
        selection.current = null;
      }}
      onSelectionChange={({ nativeEvent: { selection: next } }) => {
        // Android collapses a selection to its end just before it pastes over it.
        const collapsed = next.start === next.end && next.end === selection.current?.end;
        if (!collapsed) selection.current = next;
      }}
      // The only check that runs before layout. It cuts text short, and `intercept` must see all of it.
      maxLength={intercept ? undefined : 2 * capacity}
      multiline
      aria-label={label}
      value={spans ? undefined : value}
      submitBehavior={onSubmit ? 'submit' : 'newline'}
      onSubmitEditing={({ nativeEvent }) => edits.submit(nativeEvent.text)}
      scrollEnabled={maxHeight !== undefined}
      placeholderTextColor={colors.inkQuiet}
      cursorColor={color}
      selectionHandleColor={color}
      // Android paints a selection in exactly this colour; iOS thins it first.
      selectionColor={Platform.OS === 'android' ? withAlpha(color, 0.3) : color}
      style={[styles.input, { maxHeight }, style]}
      {...props}
    >
      {spans && (
        <Text>
          <Highlights text={value} spans={spans} color={color} />
        </Text>
      )}
    </TextInput>
  );
}

const useStyles = makeStyles((colors) => ({
  input: { ...textStyles.body, color: colors.ink, padding: 0, textAlignVertical: 'top' },
}));
