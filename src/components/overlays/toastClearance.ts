import { useEffect, useId } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

/** The height of each mounted bottom bar, by its id. */
const useBarHeightsStore = create<Record<string, number>>(() => ({}));

/** Keeps toasts above a bottom bar. `height` excludes the inset, and is 0 while the bar is covered. */
export function useBottomBarRegistration(height: number): void {
  const barId = useId();

  useEffect(() => {
    useBarHeightsStore.setState({ [barId]: height });
    return () => useBarHeightsStore.setState(({ [barId]: _, ...otherBars }) => otherBars, true);
  }, [barId, height]);
}

/** Returns the height that the keyboard or the home indicator, and the tallest bottom bar, take. */
export function useToastClearance(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const barHeight = useBarHeightsStore((heights) => Math.max(0, ...Object.values(heights)));

  return Math.max(keyboardHeight, insets.bottom) + barHeight;
}
