import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Txt } from '../Txt';

interface Props {
  done: boolean;
  variant?: 'body' | 'strong' | 'heading';
  numberOfLines?: number;
  testID?: string;
  children: ReactNode;
}

export const TaskTitle = ({ done, testID = 'task-title', ...props }: Props) => (
  <Txt
    testID={testID}
    tone={done ? 'inkQuiet' : 'ink'}
    style={[styles.title, done && styles.struck]}
    {...props}
  />
);

const styles = StyleSheet.create({
  // A right-to-left title stays beside its checkbox too.
  title: { flexShrink: 1, textAlign: 'left' },
  struck: { textDecorationLine: 'line-through' },
});
