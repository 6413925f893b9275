import type { PointerEvent } from 'react';
import { htmlElement } from '../plain/htmlElement';
import type { RowButtonProps } from './buttonProps';

/** A finger that is only starting a scroll has moved on by then. */
const PRESS_DELAY_MS = 50;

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

/** The browser's own button, which a press does not render again. `dataSet` picks its look from elements.css. */
export const htmlButton = (
  dataSet: { press: string },
  {
    onPress,
    onPressIn,
    disabled = !onPress,
    accessibilityActions: _actions,
    onAccessibilityAction: _onAction,
    ...props
  }: RowButtonProps,
) =>
  htmlElement('button', {
    role: 'button',
    'aria-disabled': disabled,
    dataSet,
    onClick: onPress,
    onPointerDown: (event: PointerEvent) => disabled || press(event, onPressIn),
    onPointerUp: release,
    onPointerLeave: release,
    ...props,
  });
