import { COLUMN_WIDTH } from '@/theme';
import { useWindowDimensions } from 'react-native';

/** Any narrower, at the normal text size, and everyday words would break across lines. */
const ROOM_FOR_TWO = 270;

/** The text is so large for the screen that things go one above the other, not side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, COLUMN_WIDTH) / fontScale < ROOM_FOR_TWO;
}
