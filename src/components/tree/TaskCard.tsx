import type { Day } from '@/calendar';
import { GUTTER, makeStyles, radius, space, textStyles, TOUCH_TARGET, useTheme } from '@/theme';
import type { TaskList } from '@/tree';
import type { AccessibilityProps } from 'react-native';
import { Highlights, type HighlightsProps } from '../Highlights';
import { Icon } from '../Icon';
import { Box } from '../plain/elements';
import { Txt } from '../Txt';
import { Checkbox } from './Checkbox';
import { describeTask, isOverdue } from './describeTask';
import { Path } from './Path';
import { Progress, progressText } from './Progress';
import type { RowLook } from './rowLook';
import { TaskTitle } from './TaskTitle';
import { RowButton } from '../controls/RowButton';

export interface TaskCardSlots {
  /** In place of the plain title. */
  title?: HighlightsProps;
  /** Part of the notes, between the title and the path. */
  snippet?: HighlightsProps | null;
  /** At the far end of the title's line. */
  when?: string;
  /** Makes the path a link of its own. */
  pathLink?: { hint: string; onPress: () => void };
  /** What a screen reader offers in place of a gesture. */
  actions?: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>;
}

/** Neighbouring rows join into one card, which the first and last of them round off. */
export interface CardEnds {
  first: boolean;
  last: boolean;
}

interface Props extends TaskCardSlots, CardEnds, Pick<RowLook, 'task' | 'doneChildren' | 'childCount'> {
  list: TaskList;
  trail: string;
  today: Day;
  fontScale: number;
  onToggle: () => void;
  onOpen: () => void;
}

const PADDING = 11;
const TEXT_LEFT = space.xs + TOUCH_TARGET;

/** A task away from its tree, with the path to it. */
export function TaskCard(props: Props) {
  const { task, title, snippet, pathLink, list, trail, today, first, last, doneChildren, childCount } = props;
  const styles = useStyles();
  const progress = { doneChildren, childCount, color: useTheme().shade(list.color) };
  const place = `${list.name} ${trail}`.trim();
  const pathHeight = textStyles.caption.lineHeight * props.fontScale + PADDING;

  const path = <Path list={list} trail={trail} />;
  const titleLine = (
    <>
      <TaskTitle done={task.done}>{title ? <Highlights {...title} /> : task.title}</TaskTitle>
      {/* A browser would squeeze bare text beside a long title. */}
      {childCount > 0 && (
        <Box>
          <Progress {...progress} />
        </Box>
      )}
      {task.repeatId !== null && <Icon name="repeat" size={14} />}
      {task.reminderAt !== null && !task.done && <Icon name="notifications-outline" size={13} />}
      {!!props.when && (
        <Txt
          testID="task-when"
          variant="counter"
          tone={isOverdue(task, today) ? 'danger' : 'inkSoft'}
          style={styles.when}
        >
          {props.when}
        </Txt>
      )}
    </>
  );

  return (
    <Box testID="task-row" style={[styles.row, first && styles.first, last && styles.last]}>
      <Checkbox
        label={task.title}
        done={task.done}
        onPress={props.onToggle}
        // A ring in the list's colour would hide a parent's progress.
        outline={doneChildren === 0 ? progress.color : undefined}
        {...progress}
      />
      <RowButton
        aria-label={describeTask(props, today, [
          progressText(progress),
          props.when,
          snippet?.text,
          pathLink ? '' : place,
        ])}
        onPress={props.onOpen}
        style={[styles.body, pathLink && [styles.titleLine, { paddingBottom: pathHeight }]]}
        {...props.actions}
      >
        {pathLink ? titleLine : <Box style={styles.titleLine}>{titleLine}</Box>}
        {snippet && (
          <Txt testID="search-snippet" variant="caption" tone="inkSoft" numberOfLines={2}>
            <Highlights {...snippet} />
          </Txt>
        )}
        {!pathLink && path}
      </RowButton>
      {/* A button cannot hold a link, so the link lies over the room that the button leaves for it. */}
      {pathLink && (
        <RowButton
          role="link"
          aria-label={`${place}, ${pathLink.hint}`}
          onPress={pathLink.onPress}
          style={styles.link}
        >
          {path}
        </RowButton>
      )}
    </Box>
  );
}

export const CARD_CORNERS = {
  first: { borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  last: { borderBottomLeftRadius: radius.lg, borderBottomRightRadius: radius.lg },
};

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: GUTTER,
    paddingLeft: space.xs,
    // Stands in for the last row's border: the list overlooks a difference in height of one point.
    paddingBottom: 1,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.edge,
    backgroundColor: colors.panel,
  },
  first: CARD_CORNERS.first,
  last: { ...CARD_CORNERS.last, paddingBottom: 0, borderBottomWidth: 1 },
  body: { flex: 1, paddingTop: PADDING, paddingBottom: PADDING, paddingRight: space.md },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  when: { flexShrink: 0, maxWidth: '42%', marginLeft: 'auto', paddingLeft: space.xs, textAlign: 'right' },
  link: {
    position: 'absolute',
    left: TEXT_LEFT,
    bottom: 0,
    minWidth: TOUCH_TARGET,
    maxWidth: '81%',
    paddingBottom: PADDING,
  },
}));
