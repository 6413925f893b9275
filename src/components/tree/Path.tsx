import type { TaskList, TaskNode } from '@/tree';
import { useTheme } from '@/theme';
import { StyleSheet } from 'react-native';
import { Txt } from '../Txt';

const SEPARATOR = ' › ';

/** The tasks above this one: all of them if there are two at most, else just its parent. */
export function trailOf({ parent }: TaskNode): string {
  if (!parent) return '';
  const grandparent = parent.parent && (parent.parent.parent ? '…' : parent.parent.task.title);
  return [grandparent, parent.task.title].map((step) => (step ? SEPARATOR + step : '')).join('');
}

// Keeps the steps in order, left to right, whichever way each title runs.
const LEFT_TO_RIGHT = '\u200e';

/** "Move house › … › Study", with the list's name in its colour. */
export function Path({ list, trail }: { list: TaskList; trail: string }) {
  const { shade } = useTheme();
  const mixed = /[\u0590-\u08ff]/.test(list.name + trail);
  return (
    <Txt testID="task-path" variant="caption" tone="inkSoft" numberOfLines={1} style={styles.path}>
      {mixed && LEFT_TO_RIGHT}
      <Txt variant="caption" color={shade(list.color)}>
        {list.name}
      </Txt>
      {mixed ? trail.replaceAll(SEPARATOR, LEFT_TO_RIGHT + SEPARATOR) : trail}
    </Txt>
  );
}

const styles = StyleSheet.create({ path: { textAlign: 'left' } });
