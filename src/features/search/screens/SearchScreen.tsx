import { EmptyState, Field, GlyphButton, NavBar, Screen, SKETCHES } from '@/components';
import { cardSection, TaskCards, type CardItem } from '@/features/task';
import { t } from '@/i18n';
import { useTree } from '@/state';
import { TOUCH_TARGET, useTheme } from '@/theme';
import type { Task, Tree } from '@/tree';
import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useDeferredValue, useMemo, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View, type TextInput } from 'react-native';
import { wordsOf } from '../fold';
import { mark, snippet } from '../marks';
import { findTasks, indexForSearch } from '../searchIndex';

export function SearchScreen() {
  const color = useTheme().hue('blue');
  const input = useRef<TextInput>(null);
  const results = useRef<FlashListRef<CardItem>>(null);
  const [query, setQuery] = useState('');
  const words = useMemo(() => wordsOf(query), [query]);

  // The screen shows first, and the index is built while the user reaches for a key.
  const tree = useDeferredValue<Tree | null>(useTree(), null);
  const index = useMemo(() => tree && indexForSearch(tree), [tree]);
  const items = useMemo(() => {
    if (!index) return [];
    const found = findTasks(index, words);
    return (['open', 'done'] as const).flatMap((key) =>
      cardSection({ key, title: t(`search.${key}`) }, found[key]),
    );
  }, [index, words]);

  const slotsFor = useCallback(
    (task: Task) => {
      const inNotes = snippet(task.notes, words);
      return {
        title: { ...mark(task.title, words), color },
        snippet: inNotes && { ...inNotes, color },
      };
    },
    [words, color],
  );

  const search = (text: string) => {
    setQuery(text);
    results.current?.scrollToTop();
  };

  const stage = words.length === 0 ? 'start' : 'none';
  return (
    <Screen>
      <NavBar>
        <View style={styles.box}>
          <Field
            ref={input}
            testID="search-input"
            autoFocus
            label={t('search.input')}
            placeholder={t('search.input')}
            value={query}
            onChangeText={search}
            onSubmit={Keyboard.dismiss}
            enterKeyHint="search"
            color={color}
            maxHeight={88}
            style={styles.text}
          />
          {query !== '' && (
            <GlyphButton
              bare
              icon="close-circle"
              label={t('search.clear')}
              onPress={() => {
                search('');
                input.current?.focus();
              }}
              style={styles.clear}
            />
          )}
        </View>
      </NavBar>
      {items.length > 0 ? (
        <TaskCards ref={results} items={items} slotsFor={slotsFor} />
      ) : (
        <EmptyState
          title={t(`search.${stage}Title`)}
          message={t(`search.${stage}Message`)}
          color={color}
          sketch={SKETCHES.begun}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1 },
  text: { paddingTop: 11, paddingBottom: 11, paddingRight: TOUCH_TARGET },
  clear: { position: 'absolute', top: 1, right: 0 },
});
