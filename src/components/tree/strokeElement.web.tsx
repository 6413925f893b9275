import type { CSSProperties, ReactElement } from 'react';

// Strokes are half of a row's elements, and need none of the touch and layout hooks that a View has here.
export const strokeElement = (key: number, style: CSSProperties): ReactElement => (
  <div
    key={key}
    style={{
      boxSizing: 'border-box',
      borderStyle: 'solid',
      borderTopWidth: 0,
      borderRightWidth: 0,
      borderBottomWidth: 0,
      ...style,
    }}
  />
);
