import { useWindowDimensions } from 'react-native';
import { MAX_COMPACT_FONT_SCALE } from '../constants/tokens';

/** Returns true when the system's text size needs side-by-side columns to be stacked. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_COMPACT_FONT_SCALE;
}
