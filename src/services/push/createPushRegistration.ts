import {
  deleteDeviceToken,
  saveDeviceToken,
  type DevicePlatform,
} from '@/services/apis/deviceTokensApi';
import type { PushService } from '@/services/device';

/** The part of `PushService` that talks to our server, which is the same on every device. */
export function createPushRegistration(
  platform: DevicePlatform,
): Pick<PushService, 'register' | 'unregister'> {
  return {
    register: (token) => saveDeviceToken(token, platform),
    // After an offline sign-out, the next user's registration takes the token over.
    unregister: () => deleteDeviceToken().catch(() => undefined),
  };
}
