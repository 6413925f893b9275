import { makeStyles, textStyles } from '@/theme';
import { StyleSheet, type ColorValue, type TextStyle } from 'react-native';
import { Paragraph } from './plain/elements';
import type { RunProps } from './plain/props';

const TONES = ['ink', 'inkSoft', 'inkQuiet', 'rail', 'danger', 'actionInk', 'onAction', 'onColor'] as const;

export interface Tinted {
  tone?: (typeof TONES)[number];
  /** A list's colour, in place of a tone. */
  color?: ColorValue;
}

export const useTones = makeStyles((colors): Record<string, TextStyle> =>
  Object.fromEntries(TONES.map((tone) => [tone, { color: colors[tone] }])),
);

interface Props extends RunProps, Tinted {
  variant?: keyof typeof textStyles;
}

export function Txt({ variant = 'body', tone = 'ink', color, style, ...props }: Props) {
  const tones = useTones();
  return <Paragraph style={[variants[variant], color ? { color } : tones[tone], style]} {...props} />;
}

const variants = StyleSheet.create(textStyles);
