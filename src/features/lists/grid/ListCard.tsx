import { GlyphButton, Touchable } from '@/components';
import { t } from '@/i18n';
import type { Id } from '@/tree';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP } from './cardBoxes';
import type { CardActions } from './cardDrag';
import { CardFace, useCardFacts } from './CardFace';

interface Props {
  id: Id;
  /** It is following the finger, and this only keeps its place. */
  lifted: boolean;
  actions: CardActions;
}

export const ListCard = memo(function ListCard({ id, lifted, actions }: Props) {
  const facts = useCardFacts(id);
  if (!facts) return null;

  const { name, count } = facts;
  return (
    <View collapsable={false} style={[styles.card, lifted && styles.lifted]}>
      <Touchable
        testID="list-card"
        label={`${name}, ${t('lists.open', { count })}`}
        onPress={() => actions.open(id)}
        style={styles.fill}
      >
        <CardFace id={id} />
      </Touchable>
      <GlyphButton
        testID="list-options"
        bare
        icon="ellipsis-horizontal"
        label={t('lists.options', { name })}
        onPress={() => actions.showOptions(id)}
        style={styles.options}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginHorizontal: CARD_GAP / 2, marginBottom: CARD_GAP },
  lifted: { opacity: 0.25 },
  fill: { flexGrow: 1 },
  options: { position: 'absolute', right: 0, bottom: 0 },
});
