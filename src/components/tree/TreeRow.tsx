import type { Day } from '@/calendar';
import { space, TOUCH_TARGET } from '@/theme';
import type { Task } from '@/tree';
import { memo } from 'react';
import { Pressable, StyleSheet, View, type AccessibilityActionInfo } from 'react-native';
import { Checkbox } from './Checkbox';
import { describeTask } from './describeTask';
import { FoldButton } from './FoldButton';
import { columnX, ROW_HEIGHT, type TreeMetrics } from './geometry';
import type { InkWave } from './inkWave';
import { LevelTag } from './LevelTag';
import { Progress, progressText } from './Progress';
import type { RowLook } from './rowLook';
import { hasBadges, notesShown, TaskBadges } from './TaskBadges';
import { TaskTitle } from './TaskTitle';
import { TreeLine } from './TreeLine';

export interface RowHandlers {
  toggle: (task: Task) => void;
  open: (task: Task) => void;
  fold: (task: Task, collapsed: boolean) => void;
  focusParent: (task: Task) => void;
  /** What a screen reader offers in place of the gestures. */
  actions: readonly AccessibilityActionInfo[];
  act: (task: Task, action: string) => void;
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
  wave?: InkWave | null;
  /** Of the task, not of the line that passes it. */
  opacity?: number;
}

export const TreeRow = memo(function TreeRow({ look, setting, wave, opacity }: Props) {
  const { task, depth, expanded, childCount, doneChildren } = look;
  const { color, today, lastColumn, tagBelow, titleTop, on } = setting;
  const level = depth + 1;
  const progress = { doneChildren, childCount, color };
  const paddingLeft = columnX(Math.min(depth, lastColumn)) - TOUCH_TARGET / 2;
  const tag = depth > lastColumn && (
    <LevelTag
      level={level}
      color={color}
      onPress={on && (() => on.focusParent(task))}
      style={tagBelow ? styles.tagBelow : styles.tagBeside}
    />
  );

  return (
    <View testID="task-row" role="listitem" aria-level={level}>
      <TreeLine
        depth={depth}
        lastColumn={lastColumn}
        strokes={look.strokes}
        inked={look.inked}
        color={color}
        wave={wave}
      />
      <View style={[styles.content, { paddingLeft, opacity }]}>
        <Checkbox
          label={task.title}
          done={task.done}
          wave={wave}
          onPress={on && (() => on.toggle(task))}
          {...progress}
        />
        <View style={styles.middle}>
          <Pressable
            role="button"
            aria-label={describeTask(look, today, [notesShown(task)])}
            accessibilityActions={on?.actions}
            onAccessibilityAction={({ nativeEvent }) => on?.act(task, nativeEvent.actionName)}
            disabled={!on}
            onPress={() => on?.open(task)}
            style={({ pressed }) => [styles.text, { paddingTop: titleTop }, pressed && styles.pressed]}
          >
            <TaskTitle done={task.done} strong={childCount > 0}>
              {task.title}
            </TaskTitle>
            {hasBadges(task) && <TaskBadges task={task} today={today} color={color} />}
          </Pressable>
          {tagBelow && tag}
        </View>
        {!tagBelow && tag}
        {childCount > 0 && (
          <FoldButton
            title={`${task.title}, ${progressText(progress)}`}
            expanded={expanded}
            onPress={on && (() => on.fold(task, expanded))}
          >
            <Progress {...progress} />
          </FoldButton>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  content: { flexDirection: 'row', paddingRight: space.sm },
  middle: { flex: 1, paddingRight: space.xs },
  text: { minHeight: ROW_HEIGHT, paddingBottom: space.sm },
  pressed: { opacity: 0.6 },
  tagBelow: { marginTop: -18, marginBottom: -4 },
  tagBeside: { marginTop: 2, marginRight: 6 },
});
