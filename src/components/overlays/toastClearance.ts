import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

type BottomBar = { id: string; height: number };

const useBottomBarStore = create<{ bar: BottomBar | null }>(() => ({ bar: null }));

/** Keeps toasts above a bottom bar while its screen is focused. `height` excludes the inset. */
export function useBottomBarRegistration(height: number): void {
  const id = useId();

  useFocusEffect(
    useCallback(() => {
      useBottomBarStore.setState({ bar: { id, height } });
      // The next screen can register its bar before this one loses focus.
      return () => useBottomBarStore.setState(({ bar }) => ({ bar: bar?.id === id ? null : bar }));
    }, [id, height]),
  );
}

/** Returns the height that the keyboard or the home indicator, and any bottom bar, take. */
export function useToastClearance(): number {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const barHeight = useBottomBarStore((state) => state.bar?.height ?? 0);

  return Math.max(keyboardHeight, insets.bottom) + barHeight;
}
