import {
  CHECK_SIZE,
  CheckMark,
  columnX,
  FoldButton,
  ROW_HEIGHT,
  rowLook,
  Tag,
  TaskTitle,
  TreeLine,
  Txt,
  useTreeMetrics,
} from '@/components';
import { t } from '@/i18n';
import { useList } from '@/state';
import { GUTTER, makeStyles, space, useTheme } from '@/theme';
import type { ListNode, Row } from '@/tree';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

interface DestinationProps {
  /** The task is directly under it already. */
  current: boolean;
  expanded: boolean;
  disabled?: boolean;
  onFold: () => void;
  onChoose: () => void;
}

interface ChoiceProps extends DestinationProps {
  name: string;
  /** Spoken after the name. */
  level: string;
  /** The level as it is shown, past the indent's end. */
  tag?: string;
  indent: number;
  foldable: boolean;
  children: ReactNode;
}

function Choice({
  name,
  level,
  tag,
  indent,
  foldable,
  current,
  expanded,
  disabled,
  onFold,
  onChoose,
  children,
}: ChoiceProps) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Pressable
        testID="move-target"
        role="button"
        aria-label={[name, tag, current && t('task.picker.here'), level].filter(Boolean).join(', ')}
        disabled={disabled}
        onPress={onChoose}
        style={({ pressed }) => [
          styles.choice,
          { paddingLeft: indent },
          (pressed || disabled) && styles.faded,
        ]}
      >
        {children}
        {current && (
          <Txt variant="label" tone="inkQuiet">
            {t('task.picker.here')}
          </Txt>
        )}
      </Pressable>
      {foldable && <FoldButton testID="move-fold" title={name} expanded={expanded} onPress={onFold} />}
    </View>
  );
}

export function ListDestination({ node, ...props }: DestinationProps & { node: ListNode }) {
  const styles = useStyles();
  const { name, color } = node.list;
  return (
    <View style={styles.list}>
      <Choice
        name={name}
        level={t('task.picker.topLevel')}
        indent={GUTTER}
        foldable={node.children.length > 0}
        {...props}
      >
        <View style={[styles.swatch, { backgroundColor: useTheme().shade(color) }]} />
        <Txt variant="subheading" numberOfLines={1} style={styles.name}>
          {name}
        </Txt>
      </Choice>
    </View>
  );
}

export function TaskDestination({ row, next, ...props }: DestinationProps & { row: Row; next?: Row }) {
  const { shade, colors } = useTheme();
  const { lastColumn } = useTreeMetrics();
  const { task, depth, strokes, inked, childCount, doneChildren } = rowLook(row, next, lastColumn);
  const color = shade(useList(task.listId)?.color ?? colors.rail);
  const level = depth + 1;
  const tag = depth > lastColumn ? t('common.row.levelTag', { level }) : undefined;
  return (
    <View>
      <TreeLine depth={depth} lastColumn={lastColumn} strokes={strokes} inked={inked} color={color} />
      <Choice
        name={task.title}
        level={t('common.row.level', { level })}
        tag={tag}
        indent={columnX(Math.min(depth, lastColumn)) - CHECK_SIZE / 2}
        foldable={childCount > 0}
        {...props}
      >
        <CheckMark done={task.done} color={color} doneChildren={doneChildren} childCount={childCount} />
        <TaskTitle testID="move-title" done={task.done} numberOfLines={1}>
          {task.title}
        </TaskTitle>
        {tag !== undefined && <Tag text={tag} color={color} />}
      </Choice>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', paddingRight: space.sm },
  choice: {
    flex: 1,
    minHeight: ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 11,
    paddingRight: 12,
  },
  faded: { opacity: 0.35 },
  list: { paddingVertical: 2, borderTopWidth: 1, borderColor: colors.edge, backgroundColor: colors.raised },
  swatch: { width: CHECK_SIZE, height: CHECK_SIZE, borderRadius: 7 },
  name: { flexShrink: 1 },
}));
