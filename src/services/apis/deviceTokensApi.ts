import { apiClient } from './apiClient';

export type DevicePlatform = 'ios' | 'android';

export async function saveDeviceToken(token: string, platform: DevicePlatform): Promise<void> {
  await apiClient.put('/device-tokens', { token, platform });
}

/** Deletes the push token of the current session. */
export async function deleteDeviceToken(): Promise<void> {
  await apiClient.delete('/device-tokens');
}
