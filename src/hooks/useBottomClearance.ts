import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_MARGIN, TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '@/theme/layout';

/** Returns the bottom padding that keeps content above the home indicator and any tab bar. */
export function useBottomClearance(): number {
  const insets = useSafeAreaInsets();
  const isInTabNavigator = useContext(BottomTabBarHeightContext) !== undefined;
  const tabBarHeight = isInTabNavigator ? TAB_BAR_HEIGHT + TAB_BAR_OVERHANG : 0;

  return insets.bottom + tabBarHeight + SCREEN_MARGIN;
}
