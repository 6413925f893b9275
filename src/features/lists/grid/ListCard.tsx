import { Box, GlyphButton, Touchable } from '@/components';
import { t } from '@/i18n';
import type { Id } from '@/tree';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CARD_GAP } from './cardBoxes';
import type { CardActions } from './cardDrag';
import { useCardFacts } from './CardFace';

interface Props {
  id: Id;
  actions: CardActions;
  /** Some card is being dragged, and others are passing through this one's place. */
  dragging: boolean;
  children: ReactNode;
}

/** A card's two buttons, around its face. */
export function ListCard({ id, actions, dragging, children }: Props) {
  const facts = useCardFacts(id);
  if (!facts) return null;

  const { name, count } = facts;
  return (
    <Box style={styles.card}>
      <Touchable
        testID="list-card"
        label={`${name}, ${t('lists.open', { total: count })}`}
        onPress={() => actions.open(id)}
        style={[styles.fill, dragging && styles.unpressed]}
      >
        {children}
      </Touchable>
      <GlyphButton
        testID="list-options"
        bare
        icon="ellipsis-horizontal"
        label={t('lists.options', { name })}
        onPress={() => actions.showOptions(id)}
        style={[styles.options, dragging && styles.unseen]}
      />
    </Box>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP },
  fill: { flexGrow: 1 },
  options: { position: 'absolute', right: 0, bottom: 0 },
  unpressed: { transform: [{ scale: 1 }] },
  unseen: { opacity: 0 },
});
