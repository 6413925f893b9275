import type { CSSProperties, ReactElement } from 'react';

// A stroke's style is already CSS, and needs no translating.
export const strokeElement = (key: number, style: CSSProperties): ReactElement => (
  <div key={key} className="stroke" style={style} />
);
