import {
  Box,
  CHECK_SIZE,
  CheckMark,
  columnX,
  FoldButton,
  Path,
  ROW_HEIGHT,
  RowButton,
  rowLook,
  Tag,
  TaskTitle,
  TreeLine,
  Txt,
  useTreeMetrics,
} from '@/components';
import { t } from '@/i18n';
import { useTaskState } from '@/state';
import { GUTTER, makeStyles, space, tintsOf, useTheme } from '@/theme';
import { moveProblem, placeUnder, type Id, type Row, type TaskList } from '@/tree';
import type { ReactNode } from 'react';
import { useTaskSummary } from '../useTaskSummary';

interface DestinationProps {
  /** The task is directly under it already. */
  current: boolean;
  expanded: boolean;
  /** It stands among the filter's matches, and not in its tree. */
  filtered: boolean;
  onFold: () => void;
  onChoose: () => void;
}

interface ChoiceProps extends DestinationProps {
  name: string;
  /** Spoken after the name. */
  whereabouts: string;
  /** The level as it is shown, past the indent's end. */
  tag?: string;
  indent: number;
  foldable: boolean;
  disabled?: boolean;
  children: ReactNode;
}

const Here = ({ color }: { color: string }) => (
  <Txt variant="label" color={color}>
    {t('task.picker.here')}
  </Txt>
);

function Choice({
  name,
  whereabouts,
  tag,
  indent,
  foldable,
  current,
  expanded,
  filtered,
  disabled,
  onFold,
  onChoose,
  children,
}: ChoiceProps) {
  const styles = useStyles();
  return (
    <Box style={styles.row}>
      <RowButton
        testID="move-target"
        aria-label={[name, current && t('task.picker.here'), tag, whereabouts].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={onChoose}
        style={[styles.choice, { paddingLeft: indent }, disabled && styles.faded]}
      >
        {children}
      </RowButton>
      {foldable && !filtered && (
        <FoldButton testID="move-fold" title={name} expanded={expanded} onPress={onFold} />
      )}
    </Box>
  );
}

export function ListDestination({
  list,
  childCount,
  ...props
}: DestinationProps & { list: TaskList; childCount: number }) {
  const styles = useStyles();
  const { shade, scheme } = useTheme();
  const color = shade(list.color);
  return (
    <Box style={styles.list}>
      <Choice
        name={list.name}
        whereabouts={t('task.picker.topLevel')}
        indent={GUTTER}
        foldable={childCount > 0}
        {...props}
      >
        <Box style={styles.firstLine}>
          <Box style={[styles.swatch, { backgroundColor: tintsOf(color, scheme).vivid }]} />
        </Box>
        <Box style={styles.text}>
          <Txt variant="subheading">{list.name}</Txt>
          {props.current && <Here color={color} />}
        </Box>
      </Choice>
    </Box>
  );
}

export function TaskDestination({ row, movingId, ...props }: DestinationProps & { row: Row; movingId: Id }) {
  const styles = useStyles();
  const { shade } = useTheme();
  const { lastColumn } = useTreeMetrics();
  const { task, depth, strokes, inked, childCount, doneChildren, disabled } = useTaskState(({ tree }) => {
    const moving = tree.tasks.get(movingId);
    const refused = !moving || moveProblem(tree, moving, placeUnder(row.node.task)) !== null;
    return { ...rowLook(row, lastColumn), disabled: refused };
  });
  const summary = useTaskSummary(task.id);
  if (!summary) return null;
  const color = shade(summary.list.color);
  const level = depth + 1;
  const tag = depth > lastColumn ? t('common.row.levelTag', { level }) : undefined;
  return (
    <Box>
      <TreeLine depth={depth} lastColumn={lastColumn} strokes={strokes} inked={inked} color={color} />
      <Choice
        name={task.title}
        whereabouts={props.filtered ? summary.list.name + summary.trail : t('common.row.level', { level })}
        tag={tag}
        indent={columnX(Math.min(depth, lastColumn)) - CHECK_SIZE / 2}
        foldable={childCount > 0}
        disabled={disabled}
        {...props}
      >
        <Box style={styles.firstLine}>
          <CheckMark done={task.done} color={color} doneChildren={doneChildren} childCount={childCount} />
        </Box>
        <Box style={styles.text}>
          <TaskTitle testID="move-title" done={task.done}>
            {task.title}
          </TaskTitle>
          {props.current && <Here color={color} />}
          {props.filtered && <Path list={summary.list} trail={summary.trail} />}
        </Box>
        {tag !== undefined && (
          <Box style={styles.firstLine}>
            <Tag text={tag} color={color} />
          </Box>
        )}
      </Choice>
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: space.sm },
  choice: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    gap: 11,
    paddingRight: 12,
  },
  faded: { opacity: 0.35 },
  list: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.edge, backgroundColor: colors.raised },
  swatch: { width: CHECK_SIZE, height: CHECK_SIZE, borderRadius: 7 },
  firstLine: { height: ROW_HEIGHT, justifyContent: 'center' },
  text: { flex: 1, paddingTop: 13, paddingBottom: space.sm },
}));
