import { focusManager, onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import type { LocationResult, LocationService } from '@/services/device';
import { useDiscoverStore, type AreaOverride } from '@/store/discoverStore';
import { createTestAdapters } from '@test/createTestAdapters';
import { renderHookWithProviders } from '@test/render';

import { useCurrentAreaRefresh } from './useCurrentAreaRefresh';

const KADIKOY = { lat: 40.99, lng: 29.03, areaName: 'Kadıköy' };
const IN_KADIKOY: LocationResult = { status: 'success', coordinates: KADIKOY };
const IN_BODRUM: LocationResult = { status: 'success', coordinates: { lat: 37.03, lng: 27.43 } };

const { setAreaOverride } = useDiscoverStore.getState();

function getStoredArea(): AreaOverride['area'] | undefined {
  return useDiscoverStore.getState().areaOverride?.area;
}

async function renderRefreshHook(
  result: LocationResult | Promise<LocationResult>,
): Promise<jest.MockedFunction<LocationService['getCurrentLocation']>> {
  const adapters = createTestAdapters();
  const getCurrentLocation = jest.mocked(adapters.location.getCurrentLocation);
  getCurrentLocation.mockResolvedValue(result);
  await renderHookWithProviders(useCurrentAreaRefresh, { adapters });
  return getCurrentLocation;
}

beforeEach(() => setAreaOverride({ source: 'current', area: KADIKOY }));

test('moves the stored area to the device at start', async () => {
  await renderRefreshHook(IN_BODRUM);

  expect(getStoredArea()?.areaName).toBe('Bodrum');
});

test('moves the area on a return from the background', async () => {
  const getCurrentLocation = await renderRefreshHook(IN_KADIKOY);
  await act(() => focusManager.setFocused(false));
  getCurrentLocation.mockResolvedValue(IN_BODRUM);

  await act(() => focusManager.setFocused(true));

  expect(getStoredArea()?.areaName).toBe('Bodrum');
});

test('never shows the permission prompt', async () => {
  const getCurrentLocation = await renderRefreshHook(IN_KADIKOY);

  expect(getCurrentLocation.mock.calls).toEqual([[{ canPrompt: false }]]);
});

test('ignores a movement of 100 m', async () => {
  await renderRefreshHook({ status: 'success', coordinates: { lat: 40.9909, lng: 29.03 } });

  expect(getStoredArea()).toEqual(KADIKOY);
});

test('returns to home when the permission was revoked', async () => {
  await renderRefreshHook({ status: 'denied' });

  expect(useDiscoverStore.getState().areaOverride).toBeNull();
});

test('keeps the area when no position is available', async () => {
  await renderRefreshHook({ status: 'unavailable' });

  expect(getStoredArea()).toEqual(KADIKOY);
});

test('keeps the area while offline', async () => {
  onlineManager.setOnline(false);

  await renderRefreshHook(IN_BODRUM);

  expect(getStoredArea()).toEqual(KADIKOY);
});

test('does not read the location for another place', async () => {
  setAreaOverride({ source: 'other', area: KADIKOY });

  const getCurrentLocation = await renderRefreshHook(IN_BODRUM);

  expect(getCurrentLocation).not.toHaveBeenCalled();
});

test('discards a position that arrives after the user chose another place', async () => {
  const position = Promise.withResolvers<LocationResult>();
  await renderRefreshHook(position.promise);
  await act(() => setAreaOverride({ source: 'other', area: KADIKOY }));

  await act(() => position.resolve(IN_BODRUM));

  expect(getStoredArea()).toEqual(KADIKOY);
});
