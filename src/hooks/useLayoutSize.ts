import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

type Size = { width: number; height: number };

/** The size of the view that receives `onLayout`. Until its first layout, the window's size. */
export function useLayoutSize(): Size & { onLayout: (event: LayoutChangeEvent) => void } {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState<Size>(windowSize);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that another one covers can be laid out with no width.
    if (layout.width > 0) setSize(layout);
  }

  return { width: size.width, height: size.height, onLayout };
}
