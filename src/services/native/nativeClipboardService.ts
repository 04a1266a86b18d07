import { setStringAsync } from 'expo-clipboard';
import { Platform } from 'react-native';

import type { ClipboardService } from '@/services/device';

/** Android 13 introduced the clipboard preview. */
const MIN_API_LEVEL_WITH_CONFIRMATION = 33;

export function createNativeClipboardService(): ClipboardService {
  return {
    hasSystemConfirmation:
      Platform.OS === 'android' && Platform.Version >= MIN_API_LEVEL_WITH_CONFIRMATION,

    async copyText(text) {
      await setStringAsync(text);
    },
  };
}
