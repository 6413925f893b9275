import type { ReactElement } from 'react';
import { unstable_createElement as createElement } from 'react-native-web';
import './elements.css';

type Draw = (props: Record<string, unknown>) => ReactElement<{ dir?: string }>;

/** For `.web` files only. Draws the browser's own element from React Native's styles and accessibility props. */
export function htmlElement(tag: string, classes: string): Draw {
  const defaults = { $$css: true, defaults: classes };
  return (props) => createElement(tag, { ...props, style: [defaults, props.style] });
}
