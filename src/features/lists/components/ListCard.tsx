import {
  GlyphButton,
  Icon,
  sheet,
  Sketch,
  sketchOf,
  tasksToSketch,
  Touchable,
  Txt,
  type SketchRow,
} from '@/components';
import { t } from '@/i18n';
import { useList, useTaskState } from '@/state';
import { makeStyles, radius, space, useTheme, withAlpha } from '@/theme';
import type { Id } from '@/tree';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ListSheet } from './ListSheet';

/** The list's own first rows. The card is drawn again only when one of those tasks changes. */
function useSketchOf(id: Id): SketchRow[] {
  const tasks = useTaskState(({ tree }) => tasksToSketch(tree.lists.get(id), tree.collapsed));
  return useMemo(() => sketchOf(tasks), [tasks]);
}

export const ListCard = memo(function ListCard({ id, onOpen }: { id: Id; onOpen: (id: Id) => void }) {
  const styles = useStyles();
  const { shade } = useTheme();
  const list = useList(id);
  const count = useTaskState(({ tree }) => tree.lists.get(id)?.openCount ?? 0);
  const sketch = useSketchOf(id);
  if (!list) return null;

  const color = shade(list.color);
  const open = t('lists.open', { count });
  return (
    <View>
      <Touchable
        testID="list-card"
        label={`${list.name}, ${open}`}
        onPress={() => onOpen(id)}
        style={styles.card}
      >
        <View style={[styles.art, { backgroundColor: withAlpha(color, 0.17) }]}>
          {sketch.length > 0 ? (
            <Sketch rows={sketch} color={color} width={142} />
          ) : (
            <Icon name="add-circle-outline" size={34} color={color} />
          )}
        </View>
        <View style={styles.caption}>
          <Txt variant="subheading" numberOfLines={1} style={styles.name}>
            {list.name}
          </Txt>
          <Txt variant="caption" tone="inkSoft" numberOfLines={1} style={styles.count}>
            {open}
          </Txt>
        </View>
      </Touchable>
      <GlyphButton
        testID="list-options"
        bare
        icon="ellipsis-horizontal"
        label={t('lists.options', { name: list.name })}
        onPress={() => sheet.show(<ListSheet id={id} />)}
        style={styles.options}
      />
    </View>
  );
});

const useStyles = makeStyles((colors) => ({
  card: {
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  art: { height: 120, alignItems: 'center', justifyContent: 'center' },
  caption: { paddingVertical: 11, paddingHorizontal: 12 },
  count: { paddingRight: space.xl },
  name: { textAlign: 'left' },
  options: { position: 'absolute', right: 2, bottom: 0 },
}));
