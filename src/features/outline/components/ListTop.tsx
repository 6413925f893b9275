import { Banner, GlyphButton, NavBar, sheet } from '@/components';
import { t } from '@/i18n';
import { useTask } from '@/state';
import type { Id, TaskList } from '@/tree';
import { useStore, type StoreApi } from 'zustand';
import { ListMenu } from '../menu/ListMenu';
import type { OutlineView } from '../view/outlineView';
import { useViewState } from '../view/useOutlineView';
import { Breadcrumb } from './Breadcrumb';

/** Kept out of the screen's own state, so that scrolling draws only the top of the screen again. */
export interface ScrollPlace {
  readonly pastTitle: boolean;
  /** The top row's parent, which is then out of sight. */
  readonly parentId: Id | null;
}

export const AT_TOP: ScrollPlace = { pastTitle: false, parentId: null };

export function ListBanner({ color, scroll }: { color: string; scroll: StoreApi<ScrollPlace> }) {
  return <Banner color={color} scrolled={useStore(scroll, (place) => place.pastTitle)} />;
}

interface Props {
  list: TaskList;
  view: OutlineView;
  color: string;
  scroll: StoreApi<ScrollPlace>;
  onWiden: (id: Id | null) => void;
  onPaste: () => void;
}

export function ListTopBar({ list, view, color, scroll, onWiden, onPaste }: Props) {
  const focusId = useViewState(view, ({ top }) => top.parentId);
  const title = useTask(focusId)?.title ?? list.name;
  const scrolled = useStore(scroll, (place) => place.pastTitle);
  const parent = useTask(useStore(scroll, ({ parentId }) => (parentId === focusId ? null : parentId)));
  return (
    <NavBar
      title={title}
      subtitle={parent?.title}
      scrolled={scrolled}
      onBack={focusId === null ? undefined : () => onWiden(null)}
      below={
        focusId !== null && (
          <Breadcrumb listName={list.name} focusId={focusId} color={color} onFocus={onWiden} />
        )
      }
    >
      <GlyphButton
        testID="paste-open"
        icon="clipboard-outline"
        label={t('outline.paste')}
        onPress={onPaste}
      />
      <GlyphButton
        testID="list-menu"
        icon="ellipsis-horizontal"
        label={t('outline.menu.open', { name: title })}
        onPress={() => sheet.show(<ListMenu view={view} />)}
      />
    </NavBar>
  );
}
