import { useWindowDimensions } from 'react-native';

const SHORT_WINDOW_HEIGHT = 700;

/** True on small phones and with large text, where decoration must shrink to keep the actions in view. */
export function useIsShortWindow(minHeight = SHORT_WINDOW_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < minHeight;
}
