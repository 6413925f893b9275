import { makeStyles, textStyles, useTheme } from '@/theme';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { StyleSheet, TextInput, type TextInputKeyPressEvent, type TextStyle } from 'react-native';
import { Highlights } from '../Highlights';
import { Box, Paragraph } from '../plain/elements';
import type { GrowingInputProps } from './growingInputProps';
import { useTextEdits } from './useTextEdits';

// Gives an empty last line its height.
const ZERO_WIDTH_SPACE = '\u200b';

/** A textarea can neither grow nor hold styles, so a copy of its text beneath it does both. */
export function GrowingInput({
  ref,
  label,
  value,
  onChangeText,
  onSubmit,
  intercept,
  onTab,
  capacity,
  color,
  highlights,
  maxHeight,
  style,
  ...props
}: GrowingInputProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const input = useRef<TextInput & HTMLTextAreaElement>(null);
  useImperativeHandle(ref, () => input.current!, []);
  const edits = useTextEdits({ value, onChangeText, onSubmit, intercept, capacity });

  const vet = useEffectEvent((event: Event, inserted: string) => {
    const area = input.current!;
    const upToCaret = area.value.slice(0, area.selectionStart) + inserted;
    const whole = upToCaret + area.value.slice(area.selectionEnd);
    if (edits.turnsDown(inserted, whole)) return event.preventDefault();
    // Chromium types a keyboard's text in line by line, laying all of it out again for each.
    if ((event as InputEvent).inputType !== 'insertText' || !inserted.includes('\n')) return;
    event.preventDefault();
    area.value = whole;
    area.setSelectionRange(upToCaret.length, upToCaret.length);
    edits.change(area.value);
  });

  useEffect(() => {
    const area = input.current!;
    const onPaste = (event: ClipboardEvent) => vet(event, event.clipboardData?.getData('text/plain') ?? '');
    const onBeforeInput = (event: InputEvent) => event.cancelable && vet(event, event.data ?? '');
    area.addEventListener('paste', onPaste);
    area.addEventListener('beforeinput', onBeforeInput);
    return () => {
      area.removeEventListener('paste', onPaste);
      area.removeEventListener('beforeinput', onBeforeInput);
    };
  }, []);

  const takeKey = (event: TextInputKeyPressEvent) => {
    const { key, shiftKey, isComposing } = event.nativeEvent as unknown as KeyboardEvent;
    if (isComposing) return;
    if (key === 'Enter' && onSubmit) {
      event.preventDefault();
      edits.submit(input.current!.value);
    } else if (key === 'Tab' && onTab) {
      event.preventDefault();
      onTab(shiftKey);
    }
  };

  return (
    <Box style={[styles.frame, { maxHeight }]}>
      <Box>
        <Paragraph aria-hidden style={[styles.text, style, !highlights && styles.unseen]}>
          <Highlights text={value + ZERO_WIDTH_SPACE} spans={highlights ?? []} color={color} />
        </Paragraph>
        <TextInput
          ref={input}
          multiline
          aria-label={label}
          value={value}
          onChangeText={edits.change}
          onKeyPress={takeKey}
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
      </Box>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flexShrink: 1, overflowX: 'hidden', overflowY: 'auto' },
  text: { ...textStyles.body, color: colors.ink },
  input: { ...StyleSheet.absoluteFill, overflow: 'hidden', outlineWidth: 0, outlineStyle: 'solid' },
  unseen: { opacity: 0 },
  clear: { color: 'transparent' },
}));
