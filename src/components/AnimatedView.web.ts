import { StyleSheet } from 'react-native';

// A browser runs CSS animations itself, so a plain view does, at a fraction of the cost.
export { Box as AnimatedView } from './plain/elements';

export const createAnimations = (styles: Record<string, { animationName?: unknown }>): object =>
  StyleSheet.create(
    Object.fromEntries(
      Object.entries(styles).map(([name, { animationName, ...style }]) => [
        name,
        { ...style, animationKeyframes: animationName } as object,
      ]),
    ),
  );
