import { withAlpha } from '@/theme';
import { Fragment } from 'react';
import { Run } from './plain/elements';

export interface HighlightsProps {
  text: string;
  /** In order, and not overlapping. */
  spans: readonly { start: number; end: number }[];
  color: string;
}

/** Text with some runs marked. It goes inside a `Txt` or a native `TextInput`. */
export function Highlights({ text, spans, color }: HighlightsProps) {
  const marked = { color, backgroundColor: withAlpha(color, 0.14), borderRadius: 4 };
  return (
    <>
      {spans.map(({ start, end }, index) => (
        <Fragment key={index}>
          {text.slice(spans[index - 1]?.end ?? 0, start)}
          <Run style={marked}>{text.slice(start, end)}</Run>
        </Fragment>
      ))}
      {text.slice(spans.at(-1)?.end ?? 0)}
    </>
  );
}
