import type { PushService } from '@/services/device';

/** Registers this device if notifications are permitted. Never prompts; resolves to its success. */
export async function registerForPush(push: PushService): Promise<boolean> {
  try {
    const isPermitted = (await push.getPermissionStatus()) === 'granted';
    const token = isPermitted ? await push.getToken() : null;
    if (token === null) return false;
    await push.register(token);
    return true;
  } catch {
    // The tab badges work without push, and usePushNotifications tries again.
    return false;
  }
}
