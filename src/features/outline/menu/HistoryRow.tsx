import { Icon, sheet, Touchable, Txt } from '@/components';
import { t } from '@/i18n';
import { useTaskState, useTaskStore, type Direction } from '@/state';
import { makeStyles, radius, space } from '@/theme';
import type { Id } from '@/tree';
import { describeChange } from './describeChange';

/** Undo or Redo, with the name of the change that it would take. */
export function HistoryRow({ direction, listId }: { direction: Direction; listId: Id }) {
  const styles = useStyles();
  const store = useTaskStore();
  const action = useTaskState(({ history, tree }) => {
    const entry = (direction === 'undo' ? history.done : history.undone).at(-1);
    return entry ? describeChange(entry.change, tree, listId) : null;
  });
  const label =
    action === null ? t(`outline.${direction}.none`) : t(`outline.${direction}.named`, { action });
  const tone = action === null ? 'inkQuiet' : 'ink';

  const travel = () => {
    sheet.close();
    store.travel(direction, { message: t(`outline.${direction}.done`, { action }) });
  };

  return (
    <Touchable
      testID={`menu-${direction}`}
      label={label}
      disabled={action === null}
      onPress={travel}
      style={[styles.row, action !== null && styles.ready]}
    >
      <Icon name={`arrow-${direction}-outline`} tone={tone} />
      <Txt tone={tone} style={styles.text}>
        {label}
      </Txt>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.edge,
  },
  ready: { backgroundColor: colors.raised },
  text: { flex: 1, textAlign: 'left' },
}));
