import {
  AnimatedView,
  createAnimations,
  inkTiming,
  rowLook,
  TreeRow,
  useWaveUntilSettled,
  waveBetween,
  type InkingLook,
} from '@/components';
import { useSubscription, useTaskStore } from '@/state';
import { radius, space, useTheme, withAlpha } from '@/theme';
import type { Row } from '@/tree';
import type { MoveState } from '../reshape/rowMover';
import { SPOTLIGHT_MS } from '../useKeepInView';
import { useOutline } from './outlineContext';

const LEFT_BEHIND = 0.3;

/** A swiped row is redrawn under the finger; a dragged branch stays where it was, dimmed. */
function opacityOf({ held }: MoveState, index: number): number | undefined {
  if (!held || index < held.row.index || index >= held.end) return undefined;
  if (held.mode === 'drag') return LEFT_BEHIND;
  return index === held.row.index ? 0 : undefined;
}

export function OutlineRow({ row }: { row: Row }) {
  const store = useTaskStore();
  const { reducedMotion } = useTheme();
  const { view, mover, setting, subscribe } = useOutline();

  const timing = () => {
    const { last } = store.getState();
    if (reducedMotion || (last?.change.kind !== 'complete' && last?.change.kind !== 'reopen')) return null;
    return inkTiming(row, last.change.subjectId, last.by === 'undo');
  };

  const look = useSubscription<InkingLook & { lit: boolean }>(subscribe, (last) => {
    const { top, reveal } = view.state.getState();
    const { node, index, expanded } = row;
    const plain = rowLook(row, setting.lastColumn);
    return {
      ...plain,
      wave: waveBetween(last, plain, timing),
      heading: node.task.id === top.parentId,
      hiddenOverdue: !expanded && node.children.length > 0 ? view.overdueUnder(node, setting.today) : 0,
      opacity: opacityOf(mover.state.getState(), index),
      lit: reveal?.id === node.task.id && !reveal.quietly,
    };
  });
  const wave = useWaveUntilSettled(look.wave);

  return (
    <>
      {look.lit && (
        <AnimatedView
          style={[
            styles.spotlight,
            !reducedMotion && styles.fading,
            { backgroundColor: withAlpha(setting.color, 0.16) },
          ]}
        />
      )}
      <TreeRow look={look} setting={setting} wave={wave} />
    </>
  );
}

const styles = createAnimations({
  spotlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.md,
  },
  fading: {
    animationName: { '40%': { opacity: 1 }, to: { opacity: 0 } },
    animationDuration: `${SPOTLIGHT_MS}ms`,
    animationFillMode: 'forwards',
  },
});
