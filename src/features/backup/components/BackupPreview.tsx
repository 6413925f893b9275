import { wallClockOf } from '@/calendar';
import { Box, Hint, Sketch, sketchOf, tasksToSketch, Txt } from '@/components';
import { formatDay, formatTime, t } from '@/i18n';
import { useToday } from '@/state';
import { makeStyles, radius, space, useTheme, withAlpha } from '@/theme';
import { listsInOrder, type ListNode } from '@/tree';
import type { Backup } from '../file/format';
import { describeMend, describeSize } from '../phrases';

const LISTS_SHOWN = 3;

function ListTile({ node }: { node: ListNode }) {
  const { list } = node;
  const styles = useStyles();
  const color = useTheme().shade(list.color);
  const rows = sketchOf(tasksToSketch(node));
  return (
    <Box style={styles.tile}>
      <Box style={[styles.art, { backgroundColor: withAlpha(color, 0.17) }]}>
        <Sketch rows={rows} color={color} width={76} />
      </Box>
      <Txt variant="captionStrong" numberOfLines={1} style={styles.name}>
        {list.name}
      </Txt>
    </Box>
  );
}

/** Enough of a backup to tell whether it is the right one: its first lists, its size and its date. */
export function BackupPreview({ backup: { tree, exportedAt, mends, partial } }: { backup: Backup }) {
  const styles = useStyles();
  const today = useToday();
  const lists = listsInOrder(tree);
  const exported = exportedAt === null ? null : wallClockOf(new Date(exportedAt));
  return (
    <Box style={styles.preview}>
      {lists.length > 0 && (
        <Box style={styles.tiles}>
          {lists.slice(0, LISTS_SHOWN).map((node) => (
            <ListTile key={node.list.id} node={node} />
          ))}
          {lists.length > LISTS_SHOWN && (
            <Box style={styles.more}>
              <Txt variant="counter" tone="inkSoft">
                {t('backup.moreLists', { more: lists.length - LISTS_SHOWN })}
              </Txt>
            </Box>
          )}
        </Box>
      )}
      <Txt variant="subheading">{describeSize(tree)}</Txt>
      {exported && (
        <Txt variant="caption" tone="inkSoft">
          {t('backup.exportedAt', { day: formatDay(exported.day, today), time: formatTime(exported.time) })}
        </Txt>
      )}
      {partial && <Hint>{t('backup.partial')}</Hint>}
      {mends.map((mend) => (
        <Hint key={mend.kind} quiet>
          {describeMend(mend, tree)}
        </Hint>
      ))}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  preview: { paddingBottom: space.md },
  tiles: { flexDirection: 'row', gap: space.sm, paddingBottom: space.md },
  tile: { flex: 1, borderRadius: radius.md, borderWidth: 1, borderColor: colors.edge, overflow: 'hidden' },
  art: { height: 72, alignItems: 'center', justifyContent: 'center' },
  name: { paddingHorizontal: space.sm, paddingVertical: 6, textAlign: 'center' },
  more: {
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
}));
