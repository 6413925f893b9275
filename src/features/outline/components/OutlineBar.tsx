import { haptics, toast } from '@/components';
import { QuickAddBar } from '@/features/quick-add';
import { showRefusal } from '@/features/task';
import { excerpt, t } from '@/i18n';
import { parentAt } from '@/tree';
import type { OutlineView, ViewState } from '../view/outlineView';
import type { Sideways } from '../view/slotChoice';
import { useViewState } from '../view/useOutlineView';
import { GestureHint } from './GestureHint';
import { SlotControls } from './SlotControls';

const PLACEHOLDER_TITLE_LENGTH = 22;

interface Props {
  view: OutlineView;
  color: string;
  /** Each new object brings up the keyboard. */
  summons?: object;
  onOutline: (text: string) => void;
}

const focusedTitle = ({ tree, top }: ViewState) => parentAt(tree, top)?.task.title;

/** The quick-add bar, joined to the slot. */
export function OutlineBar({ view, color, summons, onOutline }: Props) {
  const slot = useViewState(view, (state) => state.slot);
  const { where, title, suitsHint } = useViewState(view, (state) => ({
    where: state.choice?.where,
    title: focusedTitle(state),
    // Above a keyboard the hint would leave no room for the tasks that it speaks of.
    suitsHint: !state.typing && state.rows.length > 1,
  }));

  const placeholder =
    where === 'under'
      ? t('outline.placeholder.under')
      : where || title === undefined
        ? t('outline.placeholder.list')
        : t('outline.placeholder.focus', { title: excerpt(title, PLACEHOLDER_TITLE_LENGTH) });

  const nudge = (direction: Sideways) => {
    const refusal = view.nudgeSlot(direction);
    if (refusal) return showRefusal(refusal);
    haptics.notch();
    toast.clear();
  };

  return (
    <>
      <GestureHint suitable={suitsHint} color={color} />
      <QuickAddBar
        slot={slot}
        color={color}
        placeholder={placeholder}
        summons={summons}
        onTyping={view.setTyping}
        onTitle={view.showTitle}
        onTab={(backwards) => nudge(backwards ? 'outdent' : 'indent')}
        onOutline={onOutline}
      >
        <SlotControls view={view} onNudge={nudge} />
      </QuickAddBar>
    </>
  );
}
