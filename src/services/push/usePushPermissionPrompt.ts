import { useAdapters } from '@/services/device';

import { registerForPush } from './registerForPush';

/**
 * Returns a function that shows the system's notification prompt on its first use, and resolves to
 * whether notifications are permitted. It never rejects.
 */
export function usePushPermissionPrompt(): () => Promise<boolean> {
  const { push } = useAdapters();

  return async function promptForPushPermission() {
    try {
      const status = await push.getPermissionStatus();
      if (status !== 'undetermined') {
        return status === 'granted';
      }
      const isGranted = (await push.requestPermission()) === 'granted';
      void registerForPush(push);
      return isGranted;
    } catch {
      return false;
    }
  };
}
