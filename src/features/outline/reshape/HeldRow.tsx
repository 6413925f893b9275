import {
  Box,
  CHECK_SIZE,
  CheckMark,
  columnX,
  ROW_HEIGHT,
  Tag,
  TaskTitle,
  Txt,
  type TreeSetting,
} from '@/components';
import { makeStyles, radius, space, tintsOf, useTheme } from '@/theme';
import { countDescendants } from '@/tree';
import type { HeldBranch } from './rowMover';

const INSET = 12;

/** Where a card starts if its checkbox is to be at this depth. */
export const cardLeft = (depth: number, { lastColumn }: TreeSetting): number =>
  columnX(Math.min(depth, lastColumn)) - CHECK_SIZE / 2 - INSET;

interface Props {
  held: HeldBranch;
  setting: TreeSetting;
  refused: boolean;
  /** Where it would land. It rides on the card's top edge, clear of the thumb. */
  label: string | null;
}

/** The card that follows the finger. */
export function HeldRow({ held: { mode, row, box }, setting, refused, label }: Props) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const { task, doneChildren, children } = row.node;
  const dragged = mode === 'drag';
  const carried = dragged ? countDescendants(row.node) : 0;
  const accent = refused ? colors.danger : setting.color;
  const { vivid, onVivid } = tintsOf(accent, scheme);

  return (
    <Box
      testID="held-row"
      style={[
        styles.card,
        { marginLeft: cardLeft(row.depth, setting) },
        dragged ? styles.lifted : { height: box.bottom - box.top },
        (dragged || refused) && { borderColor: vivid },
      ]}
    >
      <Box style={styles.firstLine}>
        <CheckMark
          done={task.done}
          color={setting.color}
          doneChildren={doneChildren}
          childCount={children.length}
        />
      </Box>
      <Box style={[styles.title, { paddingTop: setting.titleTop - 1 }]}>
        <TaskTitle
          testID="held-title"
          done={task.done}
          variant={children.length > 0 ? 'strong' : 'body'}
          numberOfLines={dragged ? 1 : undefined}
        >
          {task.title}
        </TaskTitle>
      </Box>
      {carried > 0 && (
        <Box style={styles.firstLine}>
          <Tag text={`+${carried}`} color={accent} />
        </Box>
      )}
      {label !== null && (
        <Box testID="drop-label" style={[styles.label, { backgroundColor: vivid }]}>
          <Txt variant="captionStrong" tone={onVivid} numberOfLines={1}>
            {label}
          </Txt>
        </Box>
      )}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    gap: 11,
    marginRight: space.sm,
    paddingHorizontal: INSET - 1,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  // Only as wide as its title, which leaves the slot beneath it in view.
  lifted: { alignSelf: 'flex-start', minWidth: 170, maxWidth: 250, boxShadow: `0 8px 20px ${colors.shadow}` },
  firstLine: { height: ROW_HEIGHT - 2, justifyContent: 'center' },
  title: { flexShrink: 1, overflow: 'hidden' },
  label: {
    position: 'absolute',
    bottom: ROW_HEIGHT - 10,
    left: 6,
    maxWidth: 240,
    paddingHorizontal: space.sm,
    paddingVertical: 1,
    borderRadius: radius.sm,
  },
}));
