import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { apiClient } from '@/services/apis/apiClient';
import type { Adapters } from '@/services/device';
import { connectQueryManagers } from '@/services/queries/connectQueryManagers';
import { restoreSession, subscribeToSessionEnd } from '@/services/session/sessionLifecycle';
import { usePreferencesStore } from '@/store/preferencesStore';
import { FONT_ASSETS } from '@/theme/fonts';

/** Returns true once the first frame can have the right fonts, theme, language and navigator. */
export function useAppStartup(adapters: Adapters): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [isStateRestored, setIsStateRestored] = useState(false);

  useEffect(() => {
    apiClient.defaults.baseURL = adapters.config.apiUrl;
    connectQueryManagers();
    void Promise.allSettled([
      usePreferencesStore.persist.rehydrate(),
      restoreSession(adapters),
      adapters.share.deleteSharedFiles(),
    ]).then(() => setIsStateRestored(true));

    return subscribeToSessionEnd(adapters);
  }, [adapters]);

  return isStateRestored && (areFontsLoaded || fontError !== null);
}
