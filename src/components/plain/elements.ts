import type { ComponentType } from 'react';
import { Text, View } from 'react-native';
import type { BoxProps, RunProps } from './props';

/** A view that only draws: it takes no touch and reports no layout. */
export const Box = View as ComponentType<BoxProps>;

/** Text whose direction is that of its first letter. */
export const Paragraph: ComponentType<RunProps> = Text;

/** Part of a paragraph, or a glyph. */
export const Run: ComponentType<RunProps> = Text;
