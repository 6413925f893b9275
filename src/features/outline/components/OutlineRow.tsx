import { inkTiming, rowLook, TreeRow, useInkWave } from '@/components';
import { useTaskState, useTaskStore } from '@/state';
import { radius, space, useTheme, withAlpha } from '@/theme';
import type { Row } from '@/tree';
import Animated, { css } from 'react-native-reanimated';
import { useStore } from 'zustand';
import type { HandState } from '../reshape/hand';
import { SPOTLIGHT_MS } from '../useReveal';
import { useOutline } from './outlineContext';

const LEFT_BEHIND = 0.3;

/** A swiped row is redrawn under the finger; a dragged branch stays where it was, dimmed. */
function opacityOf({ grip }: HandState, index: number): number | undefined {
  if (!grip || index < grip.row.index || index >= grip.end) return undefined;
  if (grip.mode === 'drag') return LEFT_BEHIND;
  return index === grip.row.index ? 0 : undefined;
}

export function OutlineRow({ row }: { row: Row }) {
  const store = useTaskStore();
  const { reducedMotion } = useTheme();
  const { rows, setting, hand, spotlitId } = useOutline();
  const look = useTaskState(() => rowLook(row, rows[row.index + 1], setting.lastColumn));
  const opacity = useStore(hand.state, (state) => opacityOf(state, row.index));

  const wave = useInkWave(look, () => {
    const { last } = store.getState();
    if (reducedMotion || (last?.change.kind !== 'complete' && last?.change.kind !== 'reopen')) return null;
    return inkTiming(rows, row, last.change.subjectId, last.by === 'undo');
  });

  return (
    <>
      {spotlitId === look.task.id && (
        <Animated.View
          style={[
            styles.spotlight,
            !reducedMotion && styles.fading,
            { backgroundColor: withAlpha(setting.color, 0.16) },
          ]}
        />
      )}
      <TreeRow look={look} setting={setting} wave={wave} opacity={opacity} />
    </>
  );
}

const styles = css.create({
  spotlight: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.md,
  },
  fading: {
    animationName: css.keyframes({ '40%': { opacity: 1 }, to: { opacity: 0 } }),
    animationDuration: SPOTLIGHT_MS,
    animationFillMode: 'forwards',
  },
});
