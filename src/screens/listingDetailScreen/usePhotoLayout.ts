import type { LayoutChangeEvent } from 'react-native';

import { useLayoutSize } from '@/hooks/useLayoutSize';

type PhotoLayout = { width: number; height: number; onLayout: (event: LayoutChangeEvent) => void };

const PHOTO_SHARE_OF_HEIGHT = 0.48;

/** The size of the photo at the top of the screen whose root view gets `onLayout`. */
export function usePhotoLayout(): PhotoLayout {
  const { width, height, onLayout } = useLayoutSize();
  return { width, height: Math.round(height * PHOTO_SHARE_OF_HEIGHT), onLayout };
}
