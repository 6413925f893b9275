import { Txt } from '../Txt';

interface Props {
  doneChildren: number;
  childCount: number;
  /** Shown once every child is done, while the task itself is still to be ticked. */
  color: string;
  done?: boolean;
  testID?: string;
}

export const progressText = ({ doneChildren, childCount }: Omit<Props, 'color'>): string =>
  childCount > 0 ? `${doneChildren}/${childCount}` : '';

export const Progress = ({ doneChildren, childCount, color, done, testID = 'task-progress' }: Props) =>
  childCount > 0 && (
    <Txt
      testID={testID}
      aria-hidden
      variant="counter"
      tone={done ? 'inkQuiet' : 'inkSoft'}
      color={doneChildren === childCount && !done ? color : undefined}
      maxFontSizeMultiplier={1.4}
    >
      {progressText({ doneChildren, childCount })}
    </Txt>
  );
