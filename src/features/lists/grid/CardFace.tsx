import { Box, Icon, Sketch, sketchOf, tasksToSketch, Txt } from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { makeStyles, radius, space, useTheme, withAlpha } from '@/theme';
import type { Id } from '@/tree';

/** Longer than two lines usually hold. */
const LONG_NAME = 28;

export const useCardFacts = (id: Id) =>
  useTaskState(({ tree }) => {
    const node = tree.lists.get(id);
    return node && { name: node.list.name, color: node.list.color, count: node.openCount };
  });

/** A list's first rows in miniature, over its whole name: two names may differ only at the end. */
export function CardFace({ id }: { id: Id }) {
  const styles = useStyles();
  const { shade } = useTheme();
  const facts = useCardFacts(id);
  const tasks = useTaskState(({ tree }) => tasksToSketch(tree.lists.get(id), tree.collapsed));
  if (!facts) return null;

  const color = shade(facts.color);
  return (
    <Box style={styles.face}>
      <Box style={[styles.art, { backgroundColor: withAlpha(color, 0.17) }]}>
        {tasks.length > 0 ? (
          <Sketch rows={sketchOf(tasks)} color={color} width={142} />
        ) : (
          <Icon name="add-circle-outline" size={34} color={color} />
        )}
      </Box>
      <Txt variant="subheading" style={[styles.name, facts.name.length > LONG_NAME && styles.longName]}>
        {facts.name}
      </Txt>
      <Txt variant="caption" tone="inkSoft" style={styles.count}>
        {t('lists.open', { total: facts.count })}
      </Txt>
    </Box>
  );
}

const PADDING = 12;

const useStyles = makeStyles((colors) => ({
  face: {
    flexGrow: 1,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
    overflow: 'hidden',
  },
  // A browser loses a touch whose target is removed, as part of a drawing is when another card takes its place.
  art: { height: 120, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  name: { flexGrow: 1, paddingTop: PADDING, paddingHorizontal: PADDING, lineHeight: 20, textAlign: 'left' },
  longName: { fontSize: 14, lineHeight: 18 },
  count: { padding: PADDING, paddingTop: 2, paddingRight: PADDING + space.xl },
}));
