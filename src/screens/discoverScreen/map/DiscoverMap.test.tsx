import { onlineManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { ListingCard, MapResults } from '@/services/apis/schema.generated';
import { useDiscoverStore } from '@/store/discoverStore';
import { apiMock, buildErrorResponse } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import { getLastSearchParams, mockNearbyListings } from '@test/fixtures/discover';
import { buildListingCard } from '@test/fixtures/listings';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { DiscoverScreen } from '../DiscoverScreen';

const chair = buildListingCard();

function buildLamp(overrides: Partial<ListingCard> = {}): ListingCard {
  return buildListingCard({ id: 'listing-lamp', title: 'Desk lamp', ...overrides });
}

async function renderMap({ pins = [], clusters = [] }: Partial<MapResults>): Promise<void> {
  mockNearbyListings(pins.length + clusters.length > 0 ? [chair] : []);
  apiMock.onGet('/listings/map').reply(200, { pins, clusters });
  await renderWithProviders(<DiscoverScreen />);
  await selectRadio('Map');
}

function getViewportHeight(): number {
  const { north, south } = getLastSearchParams('/listings/map');
  return north - south;
}

test('the map uses the filters of the list', async () => {
  useDiscoverStore.getState().updateFilters({ radiusKm: 5, mode: 'swap', searchText: 'chair' });

  await renderMap({ pins: [chair] });

  await screen.findByRole('button', { name: chair.title });
  expect(getLastSearchParams('/listings/map')).toMatchObject({
    radius: 5,
    mode: 'swap',
    q: 'chair',
  });
});

test('a pin opens a mini card that leads to the detail', async () => {
  await renderMap({ pins: [chair] });

  await pressButton(chair.title);
  await pressButton(/Kadıköy · 500 m/);

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: chair.id } });
});

test('a tap on overlapping pins zooms in until they separate', async () => {
  await renderMap({ pins: [chair, buildLamp({ lat: chair.lat + 0.002 })] });

  await pressButton('2 items');

  expect(await screen.findByRole('button', { name: 'Desk lamp' })).toBeOnTheScreen();
});

test('listings that share a point open as several mini cards', async () => {
  await renderMap({ pins: [chair, buildLamp()] });

  await pressButton('2 items');

  expect(screen.getAllByRole('button', { name: /Kadıköy · 500 m/ })).toHaveLength(2);
});

test("a tap on a server's cluster requests a smaller viewport", async () => {
  await renderMap({ clusters: [{ lat: 41, lng: 29.05, count: 1840 }] });
  await screen.findByRole('button', { name: '1840 items' });
  const initialHeight = getViewportHeight();

  await pressButton('1840 items');

  await waitFor(() => expect(getViewportHeight()).toBeLessThan(initialHeight / 2));
});

test('an empty radius offers the next one', async () => {
  await renderMap({});

  await pressButton('Widen to 25 km');

  await waitFor(() => expect(getLastSearchParams('/listings/map').radius).toBe(25));
});

test('a failed request offers Retry', async () => {
  mockNearbyListings([chair]);
  apiMock.onGet('/listings/map').reply(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderWithProviders(<DiscoverScreen />);

  await selectRadio('Map');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('offline, the cached list supplies the pins', async () => {
  mockNearbyListings([chair]);
  await renderWithProviders(<DiscoverScreen />);
  await screen.findByText(chair.title);
  await act(() => onlineManager.setOnline(false));

  await selectRadio('Map');

  expect(screen.getByRole('button', { name: chair.title })).toBeOnTheScreen();
});

test('a build without a map leads back to the list', async () => {
  mockNearbyListings([chair]);
  const adapters = createTestAdapters({ MapView: null });
  await renderWithProviders(<DiscoverScreen />, { adapters });

  await selectRadio('Map');
  await pressButton('Show the list');

  expect(await screen.findByText(chair.title)).toBeOnTheScreen();
});
