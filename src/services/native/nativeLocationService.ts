import * as Location from 'expo-location';

import type { LocationService } from '@/services/device';
import { withTimeout } from '@/utils/withTimeout';

export const POSITION_TIMEOUT_MS = 10_000;
const LAST_KNOWN_POSITION_MAX_AGE_MS = 5 * 60_000;

async function getPosition(): Promise<Location.LocationObject> {
  const lastKnownPosition = await Location.getLastKnownPositionAsync({
    maxAge: LAST_KNOWN_POSITION_MAX_AGE_MS,
  });
  return (
    lastKnownPosition ??
    Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.Balanced,
      mayShowUserSettingsDialog: false,
    })
  );
}

export const nativeLocationService: LocationService = {
  async getCurrentLocation({ canPrompt = true } = {}) {
    try {
      if (!(await Location.hasServicesEnabledAsync())) {
        return { status: 'unavailable' };
      }
      const permission = canPrompt
        ? await Location.requestForegroundPermissionsAsync()
        : await Location.getForegroundPermissionsAsync();
      if (!permission.granted) {
        return { status: 'denied' };
      }
      // getCurrentPositionAsync has no timeout of its own and can hang indoors.
      const { coords } = await withTimeout(getPosition(), POSITION_TIMEOUT_MS);
      return { status: 'success', coordinates: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { status: 'unavailable' };
    }
  },
};
