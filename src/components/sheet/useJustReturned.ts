import { useEffect, useState } from 'react';
import { useSheet } from './sheet';

const DOUBLE_TAP_MS = 400;

let lastPageKey: number | undefined;

/** True for a moment after the sheet goes back to its first page, where the rest of a double tap would land. */
export function useJustReturned(): boolean {
  const pageKey = useSheet(({ pages }) => pages[0]?.key);
  const [justReturned, setJustReturned] = useState(pageKey === lastPageKey);
  useEffect(() => {
    lastPageKey = pageKey;
    if (!justReturned) return;
    const timer = setTimeout(() => setJustReturned(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [pageKey, justReturned]);
  return justReturned;
}
