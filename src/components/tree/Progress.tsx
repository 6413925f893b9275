import { Txt } from '../Txt';

interface Props {
  doneChildren: number;
  childCount: number;
  /** Shown once every child is done. */
  color: string;
  testID?: string;
}

export const progressText = ({ doneChildren, childCount }: Omit<Props, 'color'>): string =>
  childCount > 0 ? `${doneChildren}/${childCount}` : '';

export const Progress = ({ doneChildren, childCount, color, testID = 'task-progress' }: Props) =>
  childCount > 0 && (
    <Txt
      testID={testID}
      aria-hidden
      variant="counter"
      tone="inkSoft"
      color={doneChildren === childCount ? color : undefined}
      maxFontSizeMultiplier={1.4}
    >
      {progressText({ doneChildren, childCount })}
    </Txt>
  );
