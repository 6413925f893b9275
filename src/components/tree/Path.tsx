import { textStyles, useTheme } from '@/theme';
import type { TaskList, TaskNode } from '@/tree';
import { Platform, StyleSheet } from 'react-native';
import { Paragraph, Run } from '../plain/elements';
import { useTones } from '../Txt';

const SEPARATOR = ' › ';

/** The tasks above this one: all of them if there are two at most, else just its parent. */
export function trailOf({ parent }: TaskNode): string {
  if (!parent) return '';
  if (!parent.parent) return parent.task.title;
  return (parent.parent.parent ? '…' : parent.parent.task.title) + SEPARATOR + parent.task.title;
}

// Keeps the steps in order, left to right, whichever way each title runs.
const LEFT_TO_RIGHT = '\u200e';
const RIGHT_TO_LEFT_LETTER = /[\u0590-\u08ff]/;

// A browser cuts only the end of a line, so there the line runs right to left around text that does not.
const [LINE, STEPS] =
  Platform.OS === 'web' ? [{ dir: 'rtl' }, { dir: 'ltr' }] : [{ ellipsizeMode: 'head' } as const, {}];

interface Props {
  /** Left out under a heading that names the list. */
  list?: TaskList;
  trail: string;
}

/** "Move house › … › Study", with the list's name in its colour. If too long, it loses its start. */
export function Path({ list, trail }: Props) {
  const { shade } = useTheme();
  const name = list?.name ?? '';
  const rest = name ? SEPARATOR + trail : trail;
  const mark = RIGHT_TO_LEFT_LETTER.test(name + trail) ? LEFT_TO_RIGHT : '';
  const soft = useTones().inkSoft;
  return (
    <Paragraph
      testID="task-path"
      numberOfLines={1}
      style={[styles.path, list ? { color: shade(list.color) } : soft]}
      {...(trail !== '' && LINE)}
    >
      {trail === '' ? (
        mark + name
      ) : (
        <Paragraph {...STEPS}>
          {mark + name}
          <Run style={soft}>{rest.replaceAll(SEPARATOR, mark + SEPARATOR)}</Run>
        </Paragraph>
      )}
    </Paragraph>
  );
}

const styles = StyleSheet.create({ path: { ...textStyles.caption, flexShrink: 1, textAlign: 'left' } });
