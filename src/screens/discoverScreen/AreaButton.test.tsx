import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import type { Adapters, LocationResult } from '@/services/device';
import { useDiscoverStore } from '@/store/discoverStore';
import { getLastSearchParams, mockNearbyListings } from '@test/fixtures/discover';
import { renderWithProviders } from '@test/render';

import { DiscoverScreen } from './DiscoverScreen';

async function openAreaSheet(): Promise<Adapters> {
  mockNearbyListings([]);
  const { adapters } = await renderWithProviders(<DiscoverScreen />);
  await userEvent.press(screen.getByRole('button', { name: /Within 10 km of/ }));
  return adapters;
}

async function chooseCurrentLocation(result: LocationResult): Promise<Adapters> {
  const adapters = await openAreaSheet();
  jest.mocked(adapters.location.getCurrentLocation).mockResolvedValue(result);
  await userEvent.press(screen.getByRole('radio', { name: 'Current location' }));
  return adapters;
}

test('"Current location" searches around the device', async () => {
  const coordinates = { lat: 41.043, lng: 29.007 };

  await chooseCurrentLocation({ status: 'success', coordinates });

  await waitFor(() => expect(getLastSearchParams()).toMatchObject(coordinates));
});

test('a denied location permission links to Settings', async () => {
  const adapters = await chooseCurrentLocation({ status: 'denied' });

  await userEvent.press(await screen.findByRole('button', { name: 'Open Settings' }));

  expect(adapters.system.openSettings).toHaveBeenCalled();
});

test('an unavailable location suggests another place', async () => {
  await chooseCurrentLocation({ status: 'unavailable' });

  expect(await screen.findByText(/We couldn't find your location/)).toBeOnTheScreen();
});

test('"Another place" is ready for typing', async () => {
  await openAreaSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Another place' }));

  expect(screen.getByRole('searchbox')).toHaveProp('autoFocus', true);
});

test('"Another place" searches around a typed city', async () => {
  await openAreaSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Another place' }));
  await userEvent.paste(screen.getByRole('searchbox'), 'bodrum');
  await userEvent.press(await screen.findByRole('radio', { name: /^Bodrum/ }));

  await waitFor(() => expect(getLastSearchParams().lat).toBeCloseTo(37, 0));
});

test('"Another place" searches around a point on the map', async () => {
  const coordinates = { lat: 41.043, lng: 29.007 };
  await openAreaSheet();

  await userEvent.press(screen.getByRole('radio', { name: 'Another place' }));
  await userEvent.press(screen.getByRole('radio', { name: 'Pick on map' }));
  await fireEvent(screen.getByTestId('map'), 'press', coordinates);
  await userEvent.press(screen.getByRole('button', { name: 'Look here' }));

  await waitFor(() => expect(getLastSearchParams()).toMatchObject(coordinates));
});

test('"Home" returns to the area in the profile', async () => {
  const area = { lat: 37.03, lng: 27.43, areaName: 'Bodrum' };
  useDiscoverStore.getState().setAreaOverride({ source: 'other', area });
  await openAreaSheet();

  await userEvent.press(screen.getByRole('radio', { name: /^Home/ }));

  await waitFor(() => expect(getLastSearchParams()).toMatchObject({ lat: 40.99, lng: 29.03 }));
});
