import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
// @ts-expect-error The library ships no types.
import { unstable_createElement as createElement } from 'react-native-web';
import { PRESSED, type RowButtonProps } from './rowControlProps';

/** A finger that is only starting a scroll has moved on by then. */
const PRESS_DELAY_MS = 50;

/** The browser's own button. Pressables would be half of what a row costs here. */
export function RowButton({
  onPress,
  onPressIn,
  style,
  accessibilityActions: _actions,
  onAccessibilityAction: _onAction,
  accessibilityHint: _hint,
  ...props
}: RowButtonProps): ReactElement {
  const [pressed, setPressed] = useState(false);
  const delay = useRef<ReturnType<typeof setTimeout>>(undefined);

  const press = () => {
    delay.current = setTimeout(() => {
      setPressed(true);
      onPressIn?.();
    }, PRESS_DELAY_MS);
  };
  const release = () => {
    clearTimeout(delay.current);
    setPressed(false);
  };

  return (
    <Button
      role="button"
      disabled={!onPress}
      onClick={onPress}
      onPointerDown={onPress && press}
      onPointerUp={release}
      onPointerLeave={release}
      style={[styles.button, pressed && PRESSED, style]}
      {...props}
    />
  );
}

const Button = (props: Record<string, unknown>): ReactElement => createElement('button', props);

const styles = StyleSheet.create({
  button: {
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'stretch',
    flexShrink: 0,
    position: 'relative',
    minWidth: 0,
    margin: 0,
    padding: 0,
    borderWidth: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
  },
});
