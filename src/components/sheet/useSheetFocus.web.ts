import { useEffect, useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { sheet } from './sheet';

/** Turns the focus back from the screen behind. Making that screen inert would restyle all of it. */
function keepFocusIn(top: HTMLElement, { target, relatedTarget }: FocusEvent): void {
  if (!sheet.isOpen() || !(target as Element).closest('main')) return;
  const controls = document.querySelectorAll<HTMLElement>(
    '[role=dialog] :is(button:enabled, [tabindex="0"], textarea)',
  );
  (relatedTarget === top ? controls[controls.length - 1] : top)?.focus();
}

/** Brings the keyboard's focus to the top of each page, keeps it in the sheet, and returns it afterwards. */
export function useSheetFocus(open: boolean, pageKey: number): RefObject<View | null> {
  const top = useRef<View>(null);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);

  useEffect(() => {
    const element = top.current as unknown as HTMLElement;
    const { activeElement } = document;
    const typing = activeElement instanceof HTMLTextAreaElement && !activeElement.closest('[inert]');
    if (!typing) (open ? element : opener)?.focus({ preventScroll: true });

    const onFocus = (event: FocusEvent) => keepFocusIn(element, event);
    document.addEventListener('focusin', onFocus);
    return () => document.removeEventListener('focusin', onFocus);
  }, [open, pageKey, opener]);

  return top;
}
