import { Button, EmptyState, LargeTitle, Screen, SKETCHES } from '@/components';
import { t } from '@/i18n';
import { useList } from '@/state';
import { useTheme } from '@/theme';
import type { Id, TaskList } from '@/tree';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { ListFoot } from '../components/ListFoot';
import { ListCounts } from '../components/ListCounts';
import { AT_TOP, ListBanner, ListTopBar } from '../components/ListTop';
import { OutlineBar } from '../components/OutlineBar';
import { OutlineList } from '../components/OutlineList';
import { useFocus } from '../useFocus';
import type { SlotChoice } from '../view/slotChoice';
import { useOutlineView, useViewState } from '../view/useOutlineView';

export interface ListParams {
  listId: Id;
  focusId?: Id;
  /** These two are requests, which the screen clears once it has met them. */
  addAt?: SlotChoice;
  reveal?: { id: Id; briefly?: boolean };
}

function ListView({ list, params }: { list: TaskList; params: ListParams }) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'List'>>();
  const color = useTheme().shade(list.color);
  const view = useOutlineView(list.id, params.focusId ?? null);
  const { focusId, isEmpty, hidesSome } = useViewState(view, ({ top, rows, hiddenCount }) => ({
    focusId: top.parentId,
    isEmpty: rows.length === 0,
    hidesSome: hiddenCount > 0,
  }));
  const { focusParentOf, widenTo } = useFocus(focusId);

  const { addAt, reveal } = params;
  useLayoutEffect(() => {
    // What is added below the focused task is outside its branch, so the focus widens to show it.
    const { tree, top } = view.state.getState();
    if (addAt?.where === 'after' && addAt.id === top.parentId) {
      return navigation.setParams({
        focusId: tree.tasks.get(addAt.id)?.task.parentId ?? undefined,
        addAt: { ...addAt },
      });
    }
    if (reveal) view.reveal(reveal.id, reveal.briefly);
    if (addAt) view.choose(addAt);
    if (reveal || addAt) navigation.setParams({ reveal: undefined, addAt: undefined });
  }, [view, navigation, reveal, addAt]);

  // A focus ends with its task, or a much later Undo would lead back into it.
  useLayoutEffect(() => {
    if (params.focusId && view.state.getState().top.parentId === null)
      navigation.setParams({ focusId: undefined });
  }, [view, navigation, params.focusId, focusId]);

  // Each focus has a list of its own, which starts at its top.
  const listKey = isEmpty ? 'empty' : `under/${focusId}`;
  const [scroll] = useState(() => createStore(() => AT_TOP));
  const shownKey = useRef(listKey);
  useLayoutEffect(() => {
    if (shownKey.current !== listKey) scroll.setState(AT_TOP);
    shownKey.current = listKey;
  }, [scroll, listKey]);

  const openPaste = (text?: string) => {
    Keyboard.dismiss();
    navigation.navigate('Paste', { ...view.state.getState().slot, text });
  };

  const header = (
    <LargeTitle title={list.name}>
      <ListCounts listId={list.id} />
    </LargeTitle>
  );

  return (
    <Screen
      backdrop={<ListBanner color={color} scroll={scroll} />}
      footer={<OutlineBar view={view} color={color} summons={addAt} onOutline={openPaste} />}
    >
      <ListTopBar
        list={list}
        view={view}
        color={color}
        scroll={scroll}
        onWiden={widenTo}
        onPaste={() => openPaste()}
      />
      {isEmpty && header}
      {!isEmpty ? (
        <OutlineList
          key={listKey}
          view={view}
          color={color}
          header={focusId === null ? header : null}
          onFocusParent={focusParentOf}
          onScroll={scroll.setState}
        />
      ) : hidesSome ? (
        <EmptyState
          title={t('outline.allDone.title')}
          message={t('outline.allDone.message')}
          color={color}
          sketch={SKETCHES.finished}
        >
          <ListFoot view={view} color={color} />
        </EmptyState>
      ) : (
        <EmptyState
          title={t('outline.empty.title')}
          message={t('outline.empty.message')}
          color={color}
          sketch={SKETCHES.begun}
        >
          <Button
            kind="secondary"
            icon="clipboard-outline"
            label={t('outline.paste')}
            onPress={() => openPaste()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function ListScreen({ route: { params } }: { route: { params: ListParams } }) {
  const navigation = useNavigation();
  const list = useList(params.listId);
  const mustLeave = useIsFocused() && !list;
  useEffect(() => {
    if (mustLeave) navigation.goBack();
  }, [mustLeave, navigation]);
  return list ? <ListView key={list.id} list={list} params={params} /> : null;
}
