import type { ReactElement } from 'react';
import { unstable_createElement } from 'react-native-web';
import './elements.css';

/** For `.web` files only: the browser's own element, given React Native's styles and accessibility props. */
export const htmlElement: (tag: string, props: object) => ReactElement<{ dir?: string }> =
  unstable_createElement;
