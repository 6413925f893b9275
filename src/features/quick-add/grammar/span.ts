/** A stretch of the typed text, as `slice` takes it. */
export interface Span {
  start: number;
  end: number;
}

export const overlap = (a: Span, b: Span): boolean => a.start < b.end && b.start < a.end;
