import * as Location from 'expo-location';

import { nativeLocationService, POSITION_TIMEOUT_MS } from './nativeLocationService';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  hasServicesEnabledAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

const library = jest.mocked(Location);

function buildPosition(latitude: number, longitude: number): Location.LocationObject {
  return { coords: { latitude, longitude } } as Location.LocationObject;
}

function mockPermission(granted: boolean): void {
  const permission = { granted } as Location.LocationPermissionResponse;
  library.getForegroundPermissionsAsync.mockResolvedValue(permission);
  library.requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => {
  mockPermission(true);
  library.hasServicesEnabledAsync.mockResolvedValue(true);
  library.getLastKnownPositionAsync.mockResolvedValue(null);
  library.getCurrentPositionAsync.mockResolvedValue(buildPosition(41, 29));
});

test('returns the current position', async () => {
  expect(await nativeLocationService.getCurrentLocation()).toEqual({
    status: 'success',
    coordinates: { lat: 41, lng: 29 },
  });
});

test('prefers a recent last known position', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(buildPosition(38, 27));

  expect(await nativeLocationService.getCurrentLocation()).toMatchObject({
    coordinates: { lat: 38, lng: 27 },
  });
});

test('reports a denied permission', async () => {
  mockPermission(false);

  expect(await nativeLocationService.getCurrentLocation()).toEqual({ status: 'denied' });
});

test('is unavailable when location services are off', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await nativeLocationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('is unavailable when no position arrives before the timeout', async () => {
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const result = nativeLocationService.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);

  expect(await result).toEqual({ status: 'unavailable' });
});

test('is unavailable when the provider fails', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(new Error('Location is unavailable'));

  expect(await nativeLocationService.getCurrentLocation()).toEqual({ status: 'unavailable' });
});

test('shows no permission prompt with canPrompt: false', async () => {
  mockPermission(false);

  await nativeLocationService.getCurrentLocation({ canPrompt: false });

  expect(library.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('uses an earlier permission with canPrompt: false', async () => {
  const result = await nativeLocationService.getCurrentLocation({ canPrompt: false });

  expect(result.status).toBe('success');
});
