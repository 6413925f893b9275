import { Button, GlyphButton, ignoreSecondTap, NavBar, Screen, Txt } from '@/components';
import { excerpt, t } from '@/i18n';
import { useList, useTask } from '@/state';
import { GUTTER, space, useTheme } from '@/theme';
import type { Slot } from '@/tree';
import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { ConventionChips } from '../components/ConventionChips';
import { PasteBox } from '../components/PasteBox';
import { Preview } from '../components/Preview';
import { usePaste } from '../usePaste';

export interface PasteParams extends Slot {
  /** Handed over by the quick-add bar. */
  text?: string;
}

export function PasteScreen({ route: { params } }: { route: { params: PasteParams } }) {
  const navigation = useNavigation();
  const { shade } = useTheme();
  const list = useList(params.listId);
  const parent = useTask(params.parentId);
  // An Undo made here can take away the task that the slot was above.
  const next = useTask(params.beforeId);
  const holds = next?.parentId === params.parentId && next.listId === params.listId;
  const paste = usePaste(holds ? params : { ...params, beforeId: null }, params.text);
  if (!list) return null;

  const { outline, text } = paste;
  const color = shade(list.color);
  const chips = <ConventionChips paste={paste} color={color} />;
  const add = () => {
    if (!paste.add()) return;
    ignoreSecondTap();
    navigation.goBack();
  };

  return (
    <Screen
      footer={
        <Button
          testID="paste-confirm"
          kind={outline ? 'primary' : 'secondary'}
          color={color}
          label={t('paste.confirm', {
            count: outline?.lines.length ?? 0,
            name: excerpt(parent?.title ?? list.name),
          })}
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
          onPress={() => paste.type('')}
        />
      </NavBar>
      <PasteBox paste={paste} color={color} />
      {outline ? (
        <Preview list={list} outline={outline} chips={chips} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.help}>
          {chips}
          <Txt variant="caption" tone="inkSoft">
            {t('paste.help')}
          </Txt>
          {text === '' && (
            <Button
              icon="clipboard-outline"
              color={color}
              label={t('paste.fromClipboard')}
              onPress={paste.readClipboard}
            />
          )}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  help: { gap: space.md, paddingHorizontal: GUTTER, paddingVertical: space.md },
  confirm: { marginHorizontal: GUTTER, marginTop: space.sm, marginBottom: space.md },
});
