import { Field, GlyphButton, Hint, Icon, Txt } from '@/components';
import { excerpt, t } from '@/i18n';
import { useTask } from '@/state';
import { makeStyles, space } from '@/theme';
import type { Id, Slot } from '@/tree';
import { useEffect, useRef } from 'react';
import { View, type TextInput } from 'react-native';
import { useQuickAdd } from '../useQuickAdd';
import { ReadingChips } from './ReadingChips';

const LINE_BREAK = /[\n\r\u2028\u2029]/;
const PLACEHOLDER_TITLE_LENGTH = 22;

interface Props {
  slot: Slot;
  color: string;
  /** Set when the user chose "Add sub-task". Each new object brings up the keyboard. */
  chosenParent?: { id: Id };
  onDropParent: () => void;
  /** Takes over text of several lines. */
  onOutline: (text: string) => void;
}

export function QuickAddBar({ slot, color, chosenParent, onDropParent, onOutline }: Props) {
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const parent = useTask(slot.parentId);
  const entry = useQuickAdd(slot);

  useEffect(() => {
    if (chosenParent) input.current?.focus();
  }, [chosenParent]);

  const typeOn = () => input.current?.focus();

  const change = (text: string) => {
    if (!LINE_BREAK.test(text.trim())) return entry.type(LINE_BREAK.test(text) ? text.trim() : text);
    entry.type('');
    input.current?.blur();
    onOutline(text);
  };

  const placeholder = () => {
    if (chosenParent) return t('quickAdd.placeholderSubTask');
    return parent
      ? t('quickAdd.placeholderUnder', { title: excerpt(parent.title, PLACEHOLDER_TITLE_LENGTH) })
      : t('quickAdd.placeholder');
  };

  return (
    <View style={styles.bar}>
      {chosenParent && parent && (
        <View testID="adding-under" style={styles.under}>
          <Icon name="return-down-forward" size={16} color={color} />
          <Txt variant="caption" tone="inkSoft" numberOfLines={1} style={styles.fill}>
            {t('quickAdd.addingUnder')}
            <Txt variant="captionStrong">{parent.title}</Txt>
          </Txt>
          <GlyphButton
            bare
            icon="close"
            label={t('quickAdd.stopAddingUnder', { title: parent.title })}
            onPress={onDropParent}
          />
        </View>
      )}
      <ReadingChips entry={entry} color={color} onUsed={typeOn} />
      {entry.hint !== null && <Hint quiet={entry.unfinished}>{entry.hint}</Hint>}
      <View style={styles.entry}>
        <Field
          ref={input}
          testID="quick-add-input"
          label={placeholder()}
          placeholder={placeholder()}
          value={entry.text}
          highlights={entry.highlights}
          onChangeText={change}
          onSubmit={entry.submit}
          enterKeyHint="send"
          color={color}
          maxHeight={112}
          frameStyle={styles.fill}
        />
        <GlyphButton
          testID="quick-add-submit"
          icon="arrow-up"
          tone="onColor"
          label={t('quickAdd.submit')}
          disabled={!entry.ready}
          onPress={() => {
            entry.submit();
            typeOn();
          }}
          style={[styles.submit, entry.ready && { backgroundColor: color, borderColor: color }]}
        />
      </View>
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
  under: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -6,
    marginBottom: -space.xs,
    paddingLeft: space.xs,
  },
  fill: { flex: 1 },
  entry: { flexDirection: 'row', alignItems: 'flex-end', gap: 10, paddingTop: space.xs },
  submit: { width: 48, height: 48 },
}));
