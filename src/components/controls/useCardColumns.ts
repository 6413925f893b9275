import { COLUMN_WIDTH } from '@/theme';
import { useWindowDimensions } from 'react-native';

/** Any narrower, at the normal text size, and everyday words would break across lines. */
const ROOM_FOR_TWO = 270;

/** How many cards share a row: two, or one where the text is large. */
export function useCardColumns(): 1 | 2 {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale < ROOM_FOR_TWO ? 1 : 2;
}
