import { tintsOf, useTheme } from '@/theme';
import { useId } from 'react';
import { StyleSheet } from 'react-native';
import { Defs, RadialGradient, Rect, Stop, Svg } from 'react-native-svg';

interface Props {
  color: string;
  /** At the centre. */
  opacity: number;
}

/** A soft oval of light that fills its parent. */
export function Glow({ color: shade, opacity }: Props) {
  const color = tintsOf(shade, useTheme().scheme).glow;
  const id = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <RadialGradient id={id}>
          <Stop offset={0} stopColor={color} stopOpacity={opacity} />
          <Stop offset={0.55} stopColor={color} stopOpacity={opacity * 0.35} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width={100} height={100} fill={`url(#${id})`} />
    </Svg>
  );
}
