// In a browser, View and Text each run a dozen hooks for touches and layout, which is most of what a row costs.
import { cloneElement } from 'react';
import { StyleSheet, type TextStyle } from 'react-native';
import { htmlElement } from './htmlElement';
import type { RunProps } from './props';

const span = htmlElement('span', 'text');

function text({
  numberOfLines: lines,
  style,
  allowFontScaling: _scaling,
  maxFontSizeMultiplier: _multiplier,
  adjustsFontSizeToFit: _fitting,
  selectable: _selectable,
  ...props
}: RunProps) {
  const clamp = lines === 1 ? styles.oneLine : lines && [styles.clamped, { WebkitLineClamp: lines }];
  return span({ ...props, style: clamp ? [clamp, style] : style });
}

export const Box = htmlElement('div', 'box');

// Given the direction itself, the library would put a context around each paragraph.
export const Paragraph = ({ dir = 'auto', ...props }: RunProps & { dir?: string }) =>
  cloneElement(text(props), { dir });

export const Run = text;

const styles = StyleSheet.create({
  oneLine: {
    maxWidth: '100%',
    overflow: 'hidden',
    textOverflow: 'ellipsis',
    whiteSpace: 'nowrap',
    wordWrap: 'normal',
  },
  clamped: {
    display: '-webkit-box',
    maxWidth: '100%',
    overflow: 'clip',
    textOverflow: 'ellipsis',
    WebkitBoxOrient: 'vertical',
  },
} as object as Record<'oneLine' | 'clamped', TextStyle>);
