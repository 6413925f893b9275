import type { PointerEvent } from 'react';
import type { RowButtonProps } from './buttonProps';

/** A finger that is only starting a scroll has moved on by then. */
const PRESS_DELAY_MS = 50;

const MAIN_BUTTON = 0;

let delay: ReturnType<typeof setTimeout> | undefined;

function press({ currentTarget: button }: PointerEvent, onPressIn?: () => void): void {
  clearTimeout(delay);
  delay = setTimeout(() => {
    button.toggleAttribute('data-pressed', true);
    onPressIn?.();
  }, PRESS_DELAY_MS);
}

function release({ currentTarget: button }: PointerEvent): void {
  clearTimeout(delay);
  button.toggleAttribute('data-pressed', false);
}

/** For the browser's own button. A press only marks it for elements.css, and renders nothing. */
export const htmlButtonProps = ({
  onPress,
  onPressIn,
  disabled = !onPress,
  accessibilityActions: _actions,
  onAccessibilityAction: _onAction,
  ...props
}: RowButtonProps) => ({
  role: 'button',
  'aria-disabled': disabled,
  onClick: onPress,
  onPointerDown: (event: PointerEvent) => disabled || event.button !== MAIN_BUTTON || press(event, onPressIn),
  onPointerUp: release,
  onPointerLeave: release,
  ...props,
});
