import { AnimatedView, Box, createAnimations, Rise } from '@/components';
import { motion, useTheme } from '@/theme';
import type { Id } from '@/tree';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { cameFrom, type CardActions, type LiftedCard } from './cardDrag';
import { CardFace } from './CardFace';
import { ListCard } from './ListCard';

/** Rows below these are mounted by scrolling, and are simply there. */
const RISING_ROWS = 4;

interface Props {
  ids: readonly Id[];
  row: number;
  columns: number;
  lifted: LiftedCard | null;
  actions: CardActions;
}

function glideInto(index: number, columns: number, lifted: LiftedCard) {
  const step = cameFrom(lifted, index) - index;
  if (step === 0) return null;
  if (columns === 1) return step > 0 ? glides.fromBelow : glides.fromAbove;
  if (index % columns === 0) return step > 0 ? glides.fromRight : glides.fromAboveRight;
  return step > 0 ? glides.fromBelowLeft : glides.fromLeft;
}

/** Its buttons stay where they are, and the cards pass through them, so a touch never loses its target. */
export function CardRow({ ids, row, columns, lifted, actions }: Props) {
  const { reducedMotion } = useTheme();
  const [firstTurn] = useState(row < RISING_ROWS ? 1 + row * columns : null);
  return (
    <Box style={styles.row}>
      {ids.map((id, column) => (
        <Rise
          key={column}
          {...(firstTurn === null ? { duration: 0 } : { order: firstTurn + column })}
          style={columns === 1 ? styles.whole : styles.half}
        >
          <ListCard id={id} actions={actions} dragging={lifted !== null}>
            <AnimatedView
              style={[
                styles.face,
                id === lifted?.id && styles.keepingPlace,
                lifted && !reducedMotion && glideInto(row * columns + column, columns, lifted),
              ]}
            >
              <CardFace id={id} />
            </AnimatedView>
          </ListCard>
        </Rise>
      ))}
    </Box>
  );
}

const glideFrom = (across: number, down: number) =>
  ({
    animationName: { from: { transform: `translateX(${across * 100}%) translateY(${down * 100}%)` } },
    animationDuration: `${motion.reflow}ms`,
    animationTimingFunction: 'ease-out',
  }) as const;

const glides = createAnimations({
  fromLeft: glideFrom(-1, 0),
  fromRight: glideFrom(1, 0),
  fromAbove: glideFrom(0, -1),
  fromBelow: glideFrom(0, 1),
  fromAboveRight: glideFrom(1, -1),
  fromBelowLeft: glideFrom(-1, 1),
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  whole: { width: '100%' },
  half: { width: '50%' },
  face: { flexGrow: 1 },
  keepingPlace: { opacity: 0.25 },
});
