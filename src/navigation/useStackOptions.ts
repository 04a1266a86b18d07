import type { StackNavigationOptions } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

/** Screens draw their own header, and scroll inside a card of the window's height. */
const STACK_OPTIONS: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** Only the interpolator changes, because `animation: 'none'` also disables the iOS back swipe. */
const REDUCED_MOTION_OPTIONS: StackNavigationOptions = {
  ...STACK_OPTIONS,
  cardStyleInterpolator: ({ current }) => ({ cardStyle: { opacity: current.progress } }),
};

/** With reduced motion, which the stack itself ignores, screens fade instead of sliding. */
export function useStackOptions(): StackNavigationOptions {
  return useReducedMotion() ? REDUCED_MOTION_OPTIONS : STACK_OPTIONS;
}
