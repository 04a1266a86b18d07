import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootStackParamList } from './types';

/** Navigation for code outside a screen, such as a deep link or a tap on a notification. */
export const navigationRef = createNavigationContainerRef<RootStackParamList>();
