import { textStyles, useTheme, type Colors } from '@/theme';
import { StyleSheet, Text, type ColorValue, type TextProps } from 'react-native';

export interface Tinted {
  tone?: keyof Colors;
  /** A list's colour, in place of a tone. */
  color?: ColorValue;
}

interface Props extends TextProps, Tinted {
  variant?: keyof typeof textStyles;
}

export function Txt({ variant = 'body', tone = 'ink', color, style, ...props }: Props) {
  const { colors } = useTheme();
  return <Text style={[styles.text, styles[variant], { color: color ?? colors[tone] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  ...textStyles,
  // In a browser, one long word would otherwise push the rest of its row off the screen.
  text: { minWidth: 0 },
});
