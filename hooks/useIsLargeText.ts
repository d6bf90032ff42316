import { useWindowDimensions } from 'react-native';

/** Above this scale, a long word does not fit half the screen. */
const MAX_TWO_COLUMN_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
