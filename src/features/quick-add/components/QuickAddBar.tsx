import { Box, Field, GlyphButton, Hint } from '@/components';
import { t } from '@/i18n';
import { makeStyles, space, tintsOf, useTheme } from '@/theme';
import type { Slot } from '@/tree';
import { useDeferredValue, useEffect, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Keyboard, Platform, View, type TextInput } from 'react-native';
import { useQuickAdd } from '../useQuickAdd';
import { ReadingChips } from './ReadingChips';

const LINE_BREAKS = /[\n\r\u2028\u2029]+/g;
/** The sheet's keyboard can still be reporting its end after the bar has asked for one. */
const HANDOVER_MS = 500;

interface Props {
  slot: Slot;
  color: string;
  placeholder: string;
  /** Each new object brings up the keyboard. */
  summons?: object;
  onTyping: (hasKeyboard: boolean) => void;
  onTitle: (title: string) => void;
  onTab: (backwards: boolean) => void;
  /** Takes over pasted text of several lines. */
  onOutline: (text: string) => void;
  /** Shown above the chips. */
  children: ReactNode;
}

export function QuickAddBar({
  slot,
  color,
  placeholder,
  summons,
  onTyping,
  onTitle,
  onTab,
  onOutline,
  children,
}: Props) {
  const styles = useStyles();
  const { vivid, onVivid } = tintsOf(color, useTheme().scheme);
  const input = useRef<TextInput>(null);
  const entry = useQuickAdd(slot);
  // Its copy in the tree can wait until the keystroke itself has been painted.
  const title = useDeferredValue(entry.title);
  const shown = entry.text === '' ? '' : title;
  useLayoutEffect(() => onTitle(shown), [onTitle, shown]);

  const summonedAt = useRef(0);
  useEffect(() => {
    if (!summons) return;
    summonedAt.current = Date.now();
    input.current?.focus();
  }, [summons]);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    // The back button puts the keyboard away, but leaves the field focused.
    const hiding = Keyboard.addListener('keyboardDidHide', () => {
      if (Date.now() - summonedAt.current > HANDOVER_MS) input.current?.blur();
    });
    return () => hiding.remove();
  }, []);

  const typeOn = () => input.current?.focus();

  const takeOutline = (inserted: string) => {
    if (inserted.trim().search(LINE_BREAKS) < 0) return false;
    onOutline(inserted);
    return true;
  };

  return (
    // The tab index makes a near miss count as a control, which leaves the keyboard up.
    <View tabIndex={-1} style={styles.bar}>
      {children}
      <ReadingChips entry={entry} color={color} onUsed={typeOn} />
      {entry.hint !== null && <Hint quiet={entry.unfinished}>{entry.hint}</Hint>}
      <Box style={styles.entry}>
        <Field
          ref={input}
          testID="quick-add-input"
          label={placeholder}
          placeholder={placeholder}
          value={entry.text}
          highlights={entry.highlights}
          onChangeText={(text) => entry.type(text.replace(LINE_BREAKS, ' '))}
          intercept={takeOutline}
          onFocus={() => onTyping(true)}
          onBlur={() => onTyping(false)}
          // With nothing to place, Tab must still lead out of the field.
          onTab={entry.text === '' ? undefined : onTab}
          onSubmit={entry.submit}
          enterKeyHint="send"
          color={color}
          maxHeight={90}
          frameStyle={styles.fill}
        />
        <GlyphButton
          testID="quick-add-submit"
          icon="arrow-up"
          tone={onVivid}
          label={t('quickAdd.submit')}
          disabled={!entry.ready}
          onPress={() => {
            entry.submit();
            typeOn();
          }}
          style={[styles.submit, entry.ready && { backgroundColor: vivid, borderColor: vivid }]}
        />
      </Box>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    paddingHorizontal: space.md,
    paddingTop: 6,
    paddingBottom: 12,
    borderTopWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.canvas,
  },
  fill: { flex: 1 },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingTop: space.xs },
  submit: { width: 48, height: 48 },
}));
