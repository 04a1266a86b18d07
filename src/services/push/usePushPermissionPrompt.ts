import { useAdapters } from '@/services/device';
import { usePreferencesStore } from '@/store/preferencesStore';

import { registerForPush } from './registerForPush';

/**
 * Returns a function that shows the system's notification prompt on its first use, and resolves to
 * whether notifications are permitted. It never rejects.
 *
 * Android allows a second prompt, whose refusal is final, so only `isRequestedByUser` repeats it.
 */
export function usePushPermissionPrompt({
  isRequestedByUser = false,
} = {}): () => Promise<boolean> {
  const { push } = useAdapters();

  return async function promptForPushPermission() {
    try {
      const status = await push.getPermissionStatus();
      if (status !== 'undetermined') {
        return status === 'granted';
      }
      if (usePreferencesStore.getState().hasPromptedForPush && !isRequestedByUser) return false;
      usePreferencesStore.setState({ hasPromptedForPush: true });
      const isGranted = (await push.requestPermission()) === 'granted';
      void registerForPush(push);
      return isGranted;
    } catch {
      return false;
    }
  };
}
