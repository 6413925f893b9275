import Animated, { css } from 'react-native-reanimated';

/** A view whose style can hold CSS animations and transitions. */
export const AnimatedView = Animated.View;

/** Styles for it. Durations are written with their unit, as in CSS. */
export const createAnimations = css.create;
