import type { FontSource } from 'expo-font';

import { FONT_FAMILIES } from './tokens';

export const FONT_ASSETS: Record<string, FontSource> = {
  [FONT_FAMILIES.medium]: require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [FONT_FAMILIES.semibold]: require('../../assets/fonts/PlusJakartaSans-SemiBold.ttf'),
  [FONT_FAMILIES.bold]: require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [FONT_FAMILIES.extrabold]: require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};
