import type { Day } from '@/calendar';
import { space, TOUCH_TARGET } from '@/theme';
import type { Task } from '@/tree';
import { memo } from 'react';
import { Platform, StyleSheet, type AccessibilityActionInfo } from 'react-native';
import { Box } from '../plain/elements';
import { Checkbox } from './Checkbox';
import { describeTask } from './describeTask';
import { FoldButton } from './FoldButton';
import { indentOf, ROW_HEIGHT, type TreeMetrics } from './geometry';
import type { InkWave } from './inkWave';
import { LevelTag } from './LevelTag';
import { Progress, progressText } from './Progress';
import type { RowLook } from './rowLook';
import { hasBadges, notesShown, overdueText, TaskBadges } from './TaskBadges';
import { TaskTitle } from './TaskTitle';
import { TreeLine } from './TreeLine';
import { RowButton } from '../controls/RowButton';

/** The role of a row's parent. A browser lets a row state its level only inside a list; phones are told it in words. */
export const ROW_HOLDER = Platform.OS === 'web' ? 'list' : undefined;

/** A control whose handler is left out only shows its state. */
export interface RowHandlers {
  toggle: (task: Task) => void;
  open: (task: Task) => void;
  toggleFold?: (task: Task) => void;
  focusParent?: (task: Task) => void;
  /** Told, as a finger lands on a control, what a tap there would do. */
  touch?: (tap: () => void) => void;
  /** What a screen reader offers in place of the gestures. */
  actions?: readonly AccessibilityActionInfo[];
  act?: (task: Task, action: string) => void;
}

/** What all rows of one tree share. Keep it stable, or they all render again. */
export interface TreeSetting extends TreeMetrics {
  color: string;
  today: Day;
  /** A preview has none. */
  on?: RowHandlers;
}

interface Props {
  look: RowLook;
  setting: TreeSetting;
  wave?: InkWave;
}

const pressing = (task: Task, on?: RowHandlers, handler?: (task: Task) => void) =>
  handler && { onPress: () => handler(task), onPressIn: () => on?.touch?.(() => handler(task)) };

export const TreeRow = memo(function TreeRow({ look, setting, wave }: Props) {
  const { task, depth, expanded, childCount, doneChildren, heading, hiddenOverdue = 0, opacity } = look;
  const { color, today, lastColumn, titleTop, on } = setting;
  const level = depth + 1;
  const progress = { doneChildren, childCount, color };
  const faded = opacity !== undefined && { opacity };
  const tagged = depth > lastColumn;
  // A row with no counter has that room for its tag.
  const tagBelow = tagged && setting.tagBelow && childCount > 0;
  const tag = tagged && (
    <LevelTag
      level={level}
      color={color}
      style={[tagBelow ? styles.tagBelow : styles.tagBeside, faded]}
      {...pressing(task, on, on?.focusParent)}
    />
  );

  const text = (
    <RowButton
      aria-label={describeTask(look, today, [overdueText(hiddenOverdue), notesShown(task)])}
      accessibilityActions={heading ? undefined : on?.actions}
      onAccessibilityAction={({ nativeEvent }) => on?.act?.(task, nativeEvent.actionName)}
      style={[
        styles.text,
        tagBelow ? styles.aboveTag : styles.fill,
        { paddingTop: heading ? titleTop - HEADING_RISE : titleTop },
        faded,
      ]}
      {...pressing(task, on, on?.open)}
    >
      <TaskTitle done={task.done} variant={heading ? 'heading' : childCount > 0 ? 'strong' : 'body'}>
        {task.title}
      </TaskTitle>
      {(hasBadges(task) || hiddenOverdue > 0) && (
        <TaskBadges task={task} today={today} color={color} hiddenOverdue={hiddenOverdue} />
      )}
    </RowButton>
  );

  return (
    <Box testID="task-row" role="listitem" aria-level={level} style={styles.row}>
      <TreeLine
        depth={depth}
        lastColumn={lastColumn}
        strokes={look.strokes}
        inked={look.inked}
        color={color}
        wave={wave}
      />
      <Checkbox
        label={task.title}
        done={task.done}
        wave={wave}
        style={[{ marginLeft: indentOf(depth, lastColumn) }, faded]}
        {...pressing(task, on, on?.toggle)}
        {...progress}
      />
      {tagBelow ? (
        <Box style={styles.fill}>
          {text}
          {tag}
        </Box>
      ) : (
        text
      )}
      {!tagBelow && tag}
      {childCount > 0 && (
        <FoldButton
          title={`${task.title}, ${progressText(progress)}`}
          expanded={expanded}
          style={faded}
          {...(!heading && pressing(task, on, on?.toggleFold))}
        >
          <Progress done={task.done} {...progress} />
        </FoldButton>
      )}
    </Box>
  );
});

/** Half of what a heading's line is taller than a title's. */
const HEADING_RISE = 3;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: space.sm },
  fill: { flex: 1 },
  text: { minHeight: ROW_HEIGHT, paddingBottom: space.sm, paddingRight: space.xs },
  aboveTag: { minHeight: TOUCH_TARGET, paddingBottom: 6 },
  tagBelow: { justifyContent: 'flex-start' },
  tagBeside: { marginTop: 2, marginRight: 6 },
});
