import type { Day } from '@/calendar';
import { GUTTER, makeStyles, radius, space, useTheme } from '@/theme';
import type { TaskList } from '@/tree';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Highlights, type HighlightsProps } from '../Highlights';
import { Icon } from '../Icon';
import { Txt } from '../Txt';
import { Checkbox } from './Checkbox';
import { describeTask } from './describeTask';
import { Path } from './Path';
import { Progress, progressText } from './Progress';
import type { RowLook } from './rowLook';
import { TaskTitle } from './TaskTitle';

export interface TaskCardSlots {
  /** In place of the plain title. */
  title?: HighlightsProps;
  /** Part of the notes, between the title and the path. */
  snippet?: HighlightsProps | null;
  trailing?: ReactNode;
  /** Shows the repeat icon although the task has no rule of its own. */
  comesBack?: boolean;
}

interface Props extends TaskCardSlots, Pick<RowLook, 'task' | 'doneChildren' | 'childCount'> {
  list: TaskList;
  trail: string;
  today: Day;
  /** Neighbouring rows join into one card. */
  first: boolean;
  last: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

/** A task away from its tree, with the path to it. */
export function TaskCard(props: Props) {
  const { task, title, snippet, list, trail, today, first, last, doneChildren, childCount } = props;
  const styles = useStyles();
  const progress = { doneChildren, childCount, color: useTheme().shade(list.color) };
  return (
    <View testID="task-row" style={[styles.row, first && styles.first, last && styles.last]}>
      {!first && <View style={styles.rule} />}
      <Checkbox label={task.title} done={task.done} onPress={props.onToggle} {...progress} />
      <Pressable
        role="button"
        aria-label={describeTask(props, today, [progressText(progress), snippet?.text, list.name + trail])}
        onPress={props.onOpen}
        style={({ pressed }) => [styles.body, pressed && styles.pressed]}
      >
        <View style={styles.titleLine}>
          <TaskTitle done={task.done}>{title ? <Highlights {...title} /> : task.title}</TaskTitle>
          <Progress {...progress} />
          {(task.repeatId !== null || props.comesBack) && <Icon name="repeat" size={14} />}
          {task.reminderAt !== null && !task.done && <Icon name="notifications-outline" size={13} />}
        </View>
        {snippet && (
          <Txt testID="search-snippet" variant="caption" tone="inkSoft" numberOfLines={2}>
            <Highlights {...snippet} />
          </Txt>
        )}
        <Path list={list} trail={trail} />
      </Pressable>
      <Pressable aria-hidden accessible={false} tabIndex={-1} onPress={props.onOpen} style={styles.trailing}>
        {props.trailing}
      </Pressable>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingLeft: space.xs,
    // Stands in for the end rows' borders: the list overlooks a difference in height of one point.
    paddingVertical: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  first: {
    paddingTop: 0,
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  rule: {
    position: 'absolute',
    top: 0,
    left: space.md,
    right: space.md,
    height: 1,
    backgroundColor: colors.edge,
  },
  body: {
    flex: 1,
    paddingVertical: 10,
    paddingLeft: 2,
    paddingRight: 10,
  },
  pressed: { opacity: 0.6 },

  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  trailing: {
    alignSelf: 'stretch',
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: space.md,
  },
}));
