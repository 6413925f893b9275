import type { RefObject } from 'react';
import type { View } from 'react-native';

/** On a phone an active gesture already keeps the touch from the scroll view. */
export function useTouchLock(_frame: RefObject<View | null>, _ownsTouch: () => boolean): void {}
