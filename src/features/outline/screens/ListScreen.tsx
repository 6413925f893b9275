import {
  Banner,
  Button,
  EmptyState,
  GlyphButton,
  LargeTitle,
  NavBar,
  Screen,
  sheet,
  SKETCHES,
  useScrolledPastTitle,
} from '@/components';
import { ListSheet } from '@/features/lists';
import { QuickAddBar } from '@/features/quick-add';
import { t } from '@/i18n';
import { useList, useTaskState, useTree } from '@/state';
import { useTheme } from '@/theme';
import { containerAt, parentAt, visibleRows, type Id, type TaskList } from '@/tree';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { Breadcrumb } from '../components/Breadcrumb';
import { GestureHint } from '../components/GestureHint';
import { ListCounts } from '../components/ListCounts';
import { OutlineList } from '../components/OutlineList';
import { useFocus, useIdInList } from '../useFocus';
import { useSought, type Sought } from '../useReveal';
import { useTreeSetting } from '../useTreeSetting';

export interface ListParams {
  listId: Id;
  focusId?: Id;
  addUnder?: { id: Id };
  reveal?: Sought;
}

function ListView({ list, params }: { list: TaskList; params: ListParams }) {
  const navigation = useNavigation<NavigationProp<ReactNavigation.RootParamList, 'List'>>();
  const listId = list.id;
  const color = useTheme().shade(list.color);
  const { focusId, focusOn, widenTo } = useFocus(listId, params.focusId);
  const addUnderId = useIdInList(listId, params.addUnder?.id);
  const setting = useTreeSetting(color, focusId, focusOn);
  const { sought, found } = useSought(params.reveal);

  const tree = useTree();
  const top = useMemo(() => ({ listId, parentId: focusId }), [listId, focusId]);
  const rows = useMemo(
    () => visibleRows(containerAt(tree, top)?.children ?? [], tree.collapsed),
    [tree, top],
  );
  const title = useTaskState(({ tree }) => parentAt(tree, top)?.task.title ?? list.name);
  const [scrolled, onScroll] = useScrolledPastTitle(rows.length > 0 && top);

  const target = { listId, parentId: addUnderId ?? focusId, beforeId: null };
  const openPaste = (text?: string) => navigation.navigate('Paste', { ...target, text });

  const header = useMemo(
    () => (
      <LargeTitle title={title}>
        {focusId === null ? (
          <ListCounts listId={listId} />
        ) : (
          <Breadcrumb listName={list.name} focusId={focusId} color={color} onFocus={widenTo} />
        )}
      </LargeTitle>
    ),
    [title, focusId, listId, list.name, color, widenTo],
  );

  return (
    <Screen
      backdrop={<Banner color={color} scrolled={scrolled} />}
      footer={
        <>
          {rows.length > 1 && <GestureHint color={color} />}
          <QuickAddBar
            slot={target}
            color={color}
            chosenParent={addUnderId === null ? undefined : params.addUnder}
            onDropParent={() => navigation.setParams({ addUnder: undefined })}
            onOutline={openPaste}
          />
        </>
      }
    >
      <NavBar title={title} scrolled={scrolled} onBack={focusId === null ? undefined : () => widenTo(null)}>
        <GlyphButton
          testID="paste-open"
          icon="clipboard-outline"
          label={t('outline.paste')}
          onPress={() => openPaste()}
        />
        <GlyphButton
          testID="list-menu"
          icon="ellipsis-horizontal"
          label={t('lists.options', { name: list.name })}
          onPress={() => sheet.show(<ListSheet id={listId} />)}
        />
      </NavBar>
      {rows.length > 0 ? (
        <OutlineList
          key={focusId}
          rows={rows}
          top={top}
          setting={setting}
          sought={sought}
          found={found}
          ListHeaderComponent={header}
          onScroll={onScroll}
        />
      ) : (
        <>
          {header}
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
        </>
      )}
    </Screen>
  );
}

export function ListScreen({ route: { params } }: { route: { params: ListParams } }) {
  const navigation = useNavigation();
  const list = useList(params.listId);
  const gone = !list;
  useEffect(() => {
    if (gone) navigation.goBack();
  }, [gone, navigation]);
  return list ? <ListView list={list} params={params} /> : null;
}
