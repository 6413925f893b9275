import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { sheet } from './sheet';

/** Brings the keyboard's focus into each page, lets Escape go back, and returns the focus afterwards. */
export function useSheetFocus(open: boolean, pageKey: number): RefObject<View | null> {
  const top = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const typing = document.activeElement instanceof HTMLTextAreaElement;
    const target = open ? (top.current as unknown as HTMLElement | null) : opener;
    if (!typing) target?.focus({ preventScroll: true });
    if (!open) return;

    const backOnEscape = ({ key }: KeyboardEvent) => key === 'Escape' && sheet.back();
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', backOnEscape, { capture: true });
    return () => document.removeEventListener('keydown', backOnEscape, { capture: true });
  }, [open, pageKey, opener]);

  return top;
}
