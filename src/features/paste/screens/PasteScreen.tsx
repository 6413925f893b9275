import { Button, Field, GlyphButton, Hint, NavBar, Screen, SectionLabel, Txt } from '@/components';
import { excerpt, explain, t } from '@/i18n';
import { useDraft, useList, useTask, useTaskStore } from '@/state';
import { GUTTER, space, typeface, useTheme } from '@/theme';
import { addOutline, isRefusal, type Slot } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { getStringAsync } from 'expo-clipboard';
import { useDeferredValue, useEffectEvent, useLayoutEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Preview } from '../components/Preview';
import { MAX_LINES, parseOutline } from '../parseOutline';

export interface PasteParams extends Slot {
  /** Handed over by the quick-add bar. */
  text?: string;
}

export function PasteScreen({ route: { params } }: { route: { params: PasteParams } }) {
  const store = useTaskStore();
  const navigation = useNavigation();
  const { shade } = useTheme();
  const { height } = useWindowDimensions();
  const list = useList(params.listId);
  const parent = useTask(params.parentId);
  const [text, setText] = useDraft(`paste/${params.listId}`, '');
  const [refusal, setRefusal] = useState<string | null>(null);
  const outline = useMemo(() => parseOutline(text), [text]);
  const previewed = useDeferredValue(outline);

  const type = (typed: string) => {
    setText(typed);
    setRefusal(null);
  };
  const takeOver = useEffectEvent(setText);
  useLayoutEffect(() => {
    if (params.text !== undefined) takeOver(params.text);
  }, [params.text]);

  if (!list) return null;
  const lines = 'problem' in outline ? [] : outline.lines;
  const problem =
    'problem' in outline ? t(`paste.problem.${outline.problem}`, { ...outline, limit: MAX_LINES }) : null;
  const message = refusal ?? (text === '' ? null : problem);

  const pasteClipboard = async () => {
    const copied = await getStringAsync().catch(() => '');
    if (copied === '') setRefusal(t('paste.clipboardEmpty'));
    else type(copied);
  };

  const add = () => {
    if (problem) return setRefusal(problem);
    const outcome = store.commit(addOutline(params, lines), {
      announce: () => t('paste.added', { count: lines.length }),
    });
    if (isRefusal(outcome)) return setRefusal(explain(outcome));
    setText('');
    navigation.goBack();
  };

  const label = t('paste.confirm', { count: lines.length, name: excerpt(parent?.title ?? list.name) });
  return (
    <Screen
      footer={
        <Button
          testID="paste-confirm"
          kind={problem ? 'secondary' : 'primary'}
          label={label}
          onPress={add}
          style={styles.confirm}
        />
      }
    >
      <NavBar title={t('paste.title')}>
        <GlyphButton
          icon="backspace-outline"
          label={t('paste.clear')}
          disabled={text === ''}
          onPress={() => type('')}
        />
      </NavBar>
      <View style={styles.editor}>
        <Field
          testID="paste-input"
          label={t('paste.input')}
          placeholder={t('paste.placeholder')}
          value={text}
          onChangeText={type}
          invalid={message !== null}
          color={shade(list.color)}
          maxHeight={height / 4}
          style={styles.text}
        />
        {message !== null && <Hint>{message}</Hint>}
      </View>
      {'problem' in previewed ? (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.help}>
          <Txt variant="caption" tone="inkSoft">
            {t('paste.help')}
          </Txt>
          {text === '' && (
            <Button icon="clipboard-outline" label={t('paste.fromClipboard')} onPress={pasteClipboard} />
          )}
        </ScrollView>
      ) : (
        <>
          <View style={styles.summary}>
            <SectionLabel
              title={t('paste.preview')}
              note={`${t('common.tasks', { count: previewed.lines.length })} · ${t('paste.levels', { count: previewed.levels })}`}
            />
            {previewed.reopened > 0 && (
              <Hint quiet>{t('paste.reopened', { count: previewed.reopened })}</Hint>
            )}
          </View>
          <Preview list={list} lines={previewed.lines} />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  editor: { paddingHorizontal: GUTTER, paddingTop: space.sm },
  text: { minHeight: 112, fontFamily: typeface.mono, fontSize: 13 },
  help: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.md },
  summary: { paddingHorizontal: GUTTER },
  confirm: { marginHorizontal: GUTTER, marginTop: space.sm, marginBottom: space.md },
});
