import type { PushService } from '@/services/device';

/** Registers this device when notifications are permitted. Never prompts and never rejects. */
export async function registerForPush(push: PushService): Promise<void> {
  try {
    if ((await push.getPermissionStatus()) !== 'granted') {
      return;
    }
    const token = await push.getToken();
    if (token !== null) {
      await push.register(token);
    }
  } catch {
    // The tab badges work without push, and the next start or reconnection registers again.
  }
}
