import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';

import type { RootStackParamList } from './types';

export const Stack = createStackNavigator<RootStackParamList>();

/** Screens draw their own header, and scroll inside a card of the window's height. */
export const STACK_OPTIONS: StackNavigationOptions = {
  headerShown: false,
  cardStyle: { flex: 1 },
};
