import { t } from '@/i18n';
import { useLayoutEffect, useRef } from 'react';
import { toast } from '../messages/toast';
import type { GrowingInputProps } from './growingInputProps';

/** Room to shorten any over-long title or note, and still quick to lay out. */
export const FIELD_CAPACITY = 20_000;

export interface Selection {
  start: number;
  end: number;
}

/** What an edit put in. The selection before it settles letters that match their neighbours. */
function insertedBy(before: string, after: string, selection: Selection | null): string {
  const shared = Math.min(before.length, after.length);
  const longestHead = Math.min(shared, selection?.start ?? shared);
  let head = 0;
  while (head < longestHead && before[head] === after[head]) head++;
  const longestTail = Math.min(shared - head, before.length - (selection?.end ?? 0));
  let tail = 0;
  while (tail < longestTail && before.at(-tail - 1) === after.at(-tail - 1)) tail++;
  return after.slice(head, after.length - tail);
}

type Props = Pick<GrowingInputProps, 'value' | 'onChangeText' | 'onSubmit' | 'intercept' | 'capacity'>;

/** Decides which edits a field takes, and knows its text before that has rendered. */
export function useTextEdits({ value, onChangeText, onSubmit, intercept, capacity = FIELD_CAPACITY }: Props) {
  const held = useRef(value);
  const reported = useRef(value);
  useLayoutEffect(() => {
    held.current = value;
  });

  function turnsDown(inserted: string, whole: string): boolean {
    if (inserted === '') return false;
    if (intercept?.(inserted, whole)) return true;
    if (whole.length <= Math.max(capacity, held.current.length)) return false;
    toast.fail(t('paste.tooLongForField'));
    return true;
  }

  /** Returns false if the input has to go back to what it had. */
  function change(text: string, selection: Selection | null = null): boolean {
    reported.current = text;
    if (turnsDown(insertedBy(held.current, text, selection), text)) return false;
    held.current = text;
    onChangeText(text);
    return true;
  }

  function submit(text: string): void {
    // Text that was already reported is not news: the input may only be late in dropping it.
    if (text !== reported.current && text !== held.current) change(text);
    onSubmit?.(held.current);
  }

  return { turnsDown, change, submit };
}
