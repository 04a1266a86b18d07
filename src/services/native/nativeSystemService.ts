import { Appearance, Linking } from 'react-native';

import type { SystemService } from '@/services/device';

export const nativeSystemService: SystemService = {
  openSettings() {
    return Linking.openSettings();
  },

  setColorScheme(colorScheme) {
    Appearance.setColorScheme(colorScheme === 'system' ? 'auto' : colorScheme);
  },
};
