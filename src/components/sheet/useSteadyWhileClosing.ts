import { useState } from 'react';
import { useSheet } from './sheet';

/** Follows a memoised value until the sheet closes, so that a question reads the same as it slides away. */
export function useSteadyWhileClosing<T>(value: T): T {
  const open = useSheet((state) => state.open);
  const [steady, setSteady] = useState(value);
  if (open && steady !== value) setSteady(value);
  return steady;
}
