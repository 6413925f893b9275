import { Rise } from '@/components';
import { motion, useTheme } from '@/theme';
import { createContext, use, useState } from 'react';
import { Platform, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import Animated, { withTiming, type LayoutAnimationsValues } from 'react-native-reanimated';

/** Whether the grid has drawn its first screenful. */
export const GridLoaded = createContext(false);

/** A card that makes way moves one place. A cell that goes further has been recycled, and jumps. */
function glideToNextPlace(values: LayoutAnimationsValues) {
  'worklet';
  const { currentOriginX, currentOriginY, targetOriginX, targetOriginY } = values;
  const size = { width: values.targetWidth, height: values.targetHeight };
  const near = Math.abs(targetOriginY - currentOriginY) < 2 * size.height;
  const timing = { duration: near ? motion.reflow : 0 };
  return {
    initialValues: { originX: currentOriginX, originY: currentOriginY, ...size },
    animations: {
      originX: withTiming(targetOriginX, timing),
      originY: withTiming(targetOriginY, timing),
      width: withTiming(size.width, timing),
      height: withTiming(size.height, timing),
    },
  };
}

const GLIDING = {
  transitionProperty: 'top, left',
  transitionDuration: `${motion.reflow}ms`,
} as ViewStyle;

type Props = ViewProps & { index: number };

function BrowserCell({ index, style, ...props }: Props) {
  const { reducedMotion } = useTheme();
  const [last, setLast] = useState({ index, near: false });
  if (last.index !== index) setLast({ index, near: Math.abs(index - last.index) === 1 });
  return <View style={[style, last.near && !reducedMotion && GLIDING]} {...props} />;
}

const PhoneCell = ({ index: _index, ...props }: Props) => (
  <Animated.View layout={glideToNextPlace} {...props} />
);

const Cell = Platform.OS === 'web' ? BrowserCell : PhoneCell;

/** Places a card. Those of the first screenful rise in turn; later ones are simply there. */
export function GridCell({ children, ...props }: Props) {
  const loaded = use(GridLoaded);
  const [turn] = useState(loaded ? null : props.index + 1);
  return (
    <Cell {...props}>
      {turn === null ? (
        children
      ) : (
        <Rise order={turn} style={styles.fill}>
          {children}
        </Rise>
      )}
    </Cell>
  );
}

const styles = StyleSheet.create({ fill: { flexGrow: 1 } });
