import { htmlElement } from '../plain/htmlElement';
import type { RowButtonProps } from './buttonProps';

/** The browser's own button, which needs no state. `dataSet` picks its pressed look from elements.css. */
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
    // As on a phone, the views around it hear of the touch first.
    onPointerDown: onPressIn && (() => setTimeout(onPressIn)),
    ...props,
  });
