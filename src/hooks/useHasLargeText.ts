import { useWindowDimensions } from 'react-native';

const MIN_LARGE_FONT_SCALE = 1.15;

/** Whether the system's text size is large enough that a tight row needs another layout. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
