import { GlyphButton, Icon, sheet, Sketch, SKETCH_ROWS, Touchable, Txt, type SketchRow } from '@/components';
import { t } from '@/i18n';
import { useList, useTaskState } from '@/state';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme, withAlpha } from '@/theme';
import { visibleRows, type Id } from '@/tree';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { ListSheet } from './ListSheet';

const LONG_TITLE = 24;

/** The list's own first rows. */
function useSketchOf(id: Id): SketchRow[] {
  const tasks = useTaskState(({ tree, shape }) =>
    visibleRows(tree.lists.get(id)?.children ?? [], shape.collapsed, SKETCH_ROWS).map((row) => row.node.task),
  );
  return useMemo(() => {
    const depths = new Map<Id | null, number>();
    return tasks.map((task) => {
      const depth = (depths.get(task.parentId) ?? -1) + 1;
      depths.set(task.id, depth);
      return { depth, done: task.done, length: Math.min(task.title.length / LONG_TITLE, 1) };
    });
  }, [tasks]);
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
          <Txt variant="caption" tone="inkSoft" numberOfLines={1}>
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
  caption: { paddingVertical: 11, paddingLeft: 12, paddingRight: TOUCH_TARGET - space.xs },
  name: { textAlign: 'left' },
  options: { position: 'absolute', right: 1, bottom: 10 },
}));
