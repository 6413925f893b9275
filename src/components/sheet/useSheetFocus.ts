import { useEffect, useRef, type RefObject } from 'react';
import { AccessibilityInfo, type View } from 'react-native';

/** Sends a screen reader to the top of each page that the sheet shows. */
export function useSheetFocus(open: boolean, pageKey: number): RefObject<View | null> {
  const top = useRef<View>(null);
  useEffect(() => {
    if (open && top.current) AccessibilityInfo.sendAccessibilityEvent(top.current, 'focus');
  }, [open, pageKey]);
  return top;
}
