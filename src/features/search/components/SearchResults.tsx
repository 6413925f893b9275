import { EmptyState, SKETCHES } from '@/components';
import { cardSection, TaskCards } from '@/features/task';
import { t } from '@/i18n';
import { useTree } from '@/state';
import type { Task } from '@/tree';
import { useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import { createSearch } from '../createSearch';
import { mark, snippet } from '../marks';
import { wordsOf } from '@/text';

/** A hook of its own, so that the search outlasts each query. */
function useSearch() {
  const tree = useTree();
  return createSearch(tree);
}

export function SearchResults({ query, color }: { query: string; color: string }) {
  const search = useSearch();
  const { words, open, done } = search(wordsOf(query));
  const items = cardSection({ key: 'open', title: t('search.open') }, open).concat(
    cardSection({ key: 'done', title: t('search.done') }, done),
  );

  const slotsFor = (task: Task) => {
    const inNotes = snippet(task.notes, words);
    return { title: { ...mark(task.title, words), color }, snippet: inNotes && { ...inNotes, color } };
  };

  const list = useRef<ComponentRef<typeof TaskCards>>(null);
  const listed = useRef(query);
  useLayoutEffect(() => {
    // This also runs on the way back from a result, when the list keeps its place.
    if (listed.current !== query) list.current?.scrollToTop();
    listed.current = query;
  }, [query]);

  // Rows beyond the screen would be drawn for each keystroke and never seen, so they wait for a scroll.
  const [scrolledFor, setScrolledFor] = useState<string | null>(null);

  if (items.length > 0) {
    return (
      <TaskCards
        ref={list}
        items={items}
        slotsFor={slotsFor}
        onOffset={() => setScrolledFor(query)}
        {...(scrolledFor !== query && { drawDistance: 0 })}
      />
    );
  }
  const stage = words.length === 0 ? 'start' : 'none';
  return (
    <EmptyState
      title={t(`search.${stage}Title`)}
      message={t(`search.${stage}Message`)}
      color={color}
      sketch={SKETCHES.begun}
    />
  );
}
