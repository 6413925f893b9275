import {
  Banner,
  Button,
  EmptyState,
  GlyphButton,
  isPastTitle,
  LargeTitle,
  NavBar,
  Screen,
  sheet,
  SKETCHES,
} from '@/components';
import { t } from '@/i18n';
import { useList, useTask } from '@/state';
import { useTheme } from '@/theme';
import type { Id, TaskList } from '@/tree';
import { useIsFocused, useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { Breadcrumb } from '../components/Breadcrumb';
import { HiddenDone } from '../components/HiddenDone';
import { ListCounts } from '../components/ListCounts';
import { OutlineBar } from '../components/OutlineBar';
import { OutlineList } from '../components/OutlineList';
import { ListMenu } from '../menu/ListMenu';
import { useFocus } from '../useFocus';
import type { SlotChoice } from '../view/slotChoice';
import { useOutlineView, useViewState } from '../view/useOutlineView';

export interface ListParams {
  listId: Id;
  focusId?: Id;
  /** These two are requests, which the screen clears once it has met them. */
  addAt?: SlotChoice;
  reveal?: { id: Id };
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
  const { focusOn, widenTo } = useFocus(focusId);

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
    if (reveal) view.reveal(reveal.id);
    if (addAt) view.choose(addAt);
    if (reveal || addAt) navigation.setParams({ reveal: undefined, addAt: undefined });
  }, [view, navigation, reveal, addAt]);

  // Each focus has a list of its own, which starts at its top.
  const listKey = isEmpty ? 'empty' : `under/${focusId}`;
  const [scroll, setScroll] = useState({ listKey, scrolled: false, parentId: null as Id | null });
  if (scroll.listKey !== listKey) setScroll({ listKey, scrolled: false, parentId: null });
  const followScroll = (offset: number, parentId: Id | null) => {
    const scrolled = isPastTitle(offset);
    setScroll((old) =>
      old.scrolled === scrolled && old.parentId === parentId ? old : { ...old, scrolled, parentId },
    );
  };

  const title = useTask(focusId)?.title ?? list.name;
  const parentAbove = useTask(scroll.parentId === focusId ? null : scroll.parentId);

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
      backdrop={<Banner color={color} scrolled={scroll.scrolled} />}
      footer={<OutlineBar view={view} color={color} summons={addAt} onOutline={openPaste} />}
    >
      <NavBar
        title={title}
        subtitle={parentAbove?.title}
        scrolled={scroll.scrolled}
        onBack={focusId === null ? undefined : () => widenTo(null)}
        below={
          focusId !== null && (
            <Breadcrumb listName={list.name} focusId={focusId} color={color} onFocus={widenTo} />
          )
        }
      >
        <GlyphButton
          testID="paste-open"
          icon="clipboard-outline"
          label={t('outline.paste')}
          onPress={() => openPaste()}
        />
        <GlyphButton
          testID="list-menu"
          icon="ellipsis-horizontal"
          label={t('outline.menu.open', { name: title })}
          onPress={() => sheet.show(<ListMenu view={view} />)}
        />
      </NavBar>
      {isEmpty && header}
      {!isEmpty ? (
        <OutlineList
          key={listKey}
          view={view}
          color={color}
          header={focusId === null ? header : null}
          onFocus={focusOn}
          onScroll={followScroll}
        />
      ) : hidesSome ? (
        <EmptyState
          title={t('outline.allDone.title')}
          message={t('outline.allDone.message')}
          color={color}
          sketch={SKETCHES.finished}
        >
          <HiddenDone view={view} color={color} />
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
