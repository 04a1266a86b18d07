import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/services/queries/queryClient';
import { useDiscoverStore } from '@/store/discoverStore';
import { usePreferencesStore } from '@/store/preferencesStore';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import { getLastSearchParams, mockNearbyListings } from '@test/fixtures/discover';
import { buildListingCard } from '@test/fixtures/listings';
import { PROFILE_ID } from '@test/fixtures/users';
import { pressButton, selectRadio } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { DiscoverScreen } from './DiscoverScreen';

const chair = buildListingCard();
const { updateFilters } = useDiscoverStore.getState();

async function renderDiscover(listings = [chair]): Promise<void> {
  mockNearbyListings(listings);
  await renderWithProviders(<DiscoverScreen />);
  await screen.findByText(listings[0]?.title ?? /No items within/);
}

async function toggleChip(name: string): Promise<void> {
  await userEvent.press(screen.getByRole('checkbox', { name }));
}

describe('the list', () => {
  test('searches 10 km around home by default', async () => {
    await renderDiscover();

    expect(getLastSearchParams()).toMatchObject({ lat: 40.99, lng: 29.03, radius: 10, page: 1 });
  });

  test('shows a skeleton while loading', async () => {
    apiMock.onGet('/listings').reply(replyNever);

    await renderWithProviders(<DiscoverScreen />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('loads again on Retry after an error', async () => {
    apiMock.onGet('/listings').replyOnce(500, buildErrorResponse('INTERNAL_ERROR'));
    apiMock.onGet('/listings').replyOnce(200, buildPage([chair]));
    await renderWithProviders(<DiscoverScreen />);

    await pressButton('Retry');

    expect(await screen.findByText(chair.title)).toBeOnTheScreen();
  });

  test('shows the title, category, distance and mode on a card', async () => {
    await renderDiscover();

    const name = 'Blue reading chair, Home & garden, 500 m, Swap';
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test("marks the user's own listing", async () => {
    await renderDiscover([buildListingCard({ ownerId: PROFILE_ID })]);

    expect(screen.getByRole('button', { name: /, Yours$/ })).toBeOnTheScreen();
  });

  test('opens the detail of a card', async () => {
    await renderDiscover();

    await pressButton(/^Blue reading chair/);

    expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: chair.id } });
  });

  test('offers the next radius at its end', async () => {
    await renderDiscover();

    await pressButton('Widen to 25 km');

    await waitFor(() => expect(getLastSearchParams().radius).toBe(25));
  });

  test('names the area before the radius in Turkish', async () => {
    usePreferencesStore.setState({ locale: 'tr' });

    await renderDiscover();

    expect(screen.getByRole('button', { name: /Kadıköy.*ve 10 km çevresi/ })).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('typing sends the trimmed text', async () => {
    await renderDiscover();

    await userEvent.paste(screen.getByLabelText('Search nearby'), ' çanta ');

    await waitFor(() => expect(getLastSearchParams().q).toBe('çanta'));
  });

  test('the active filters are named above the results', async () => {
    updateFilters({ categories: ['books', 'sports'], mode: 'swap' });

    await renderDiscover();

    expect(screen.getByText('Books, Sports · Swap')).toBeOnTheScreen();
  });

  test('the Free chip asks for donations', async () => {
    await renderDiscover();

    await toggleChip('Free');

    await waitFor(() => expect(getLastSearchParams().mode).toBe('donation'));
  });

  test('the sheet applies a radius, a mode and several categories', async () => {
    await renderDiscover();

    await pressButton('Filters');
    await selectRadio('3 km');
    await selectRadio('Swap');
    await toggleChip('Toys');
    await toggleChip('Books');
    await pressButton('Show items');

    const expectedParams = { radius: 3, mode: 'swap', category: ['books', 'toys'] };
    await waitFor(() => expect(getLastSearchParams()).toMatchObject(expectedParams));
  });

  test('closing the sheet discards its changes', async () => {
    await renderDiscover();

    await pressButton('Filters');
    await selectRadio('3 km');
    await pressButton('Close');

    expect(screen.getByText('Within 10 km of')).toBeOnTheScreen();
  });

  test('the filter button counts the active filters', async () => {
    updateFilters({ radiusKm: 3, categories: ['books', 'toys'] });

    await renderDiscover();

    expect(screen.getByRole('button', { name: 'Filters, 3 active' })).toBeOnTheScreen();
  });

  test('Reset restores the defaults', async () => {
    updateFilters({ radiusKm: 3, mode: 'swap', categories: ['books'] });
    await renderDiscover();

    await pressButton(/^Filters/);
    await pressButton('Reset');
    await pressButton('Show items');

    expect(await screen.findByRole('button', { name: 'Filters' })).toBeOnTheScreen();
  });

  test('are saved on the device', async () => {
    await renderDiscover();

    await toggleChip('Books');

    expect(await AsyncStorage.getItem('komshu.discover')).toContain('"categories":["books"]');
  });
});

describe('an empty result', () => {
  test('offers the next radius', async () => {
    updateFilters({ radiusKm: 1 });
    await renderDiscover([]);

    await pressButton('Widen to 3 km');

    expect(await screen.findByText('No items within 3 km')).toBeOnTheScreen();
  });

  test('offers to clear the filters that caused it, keeping the radius', async () => {
    updateFilters({ radiusKm: 3, categories: ['toys'], mode: 'swap', searchText: 'piano' });
    await renderDiscover([]);

    await pressButton('Clear filters');

    const expectedParams = { radius: 3, category: [], mode: undefined, q: undefined };
    await waitFor(() => expect(getLastSearchParams()).toMatchObject(expectedParams));
  });

  test('invites the first listing at 50 km', async () => {
    updateFilters({ radiusKm: 50 });

    await renderDiscover([]);

    expect(screen.getByText(/Be the first!/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Widen/ })).not.toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('the cards stay under a banner', async () => {
    await renderDiscover();

    await act(() => onlineManager.setOnline(false));

    expect(screen.getByText("You're offline. Showing items loaded earlier.")).toBeOnTheScreen();
    expect(screen.getByText(chair.title)).toBeOnTheScreen();
  });

  test('filters without a cached result do not show the previous cards', async () => {
    await renderDiscover();
    await act(() => onlineManager.setOnline(false));

    await toggleChip('Toys');

    expect(screen.queryByText(chair.title)).not.toBeOnTheScreen();
  });

  test('a stale list refreshes when the network returns', async () => {
    await renderDiscover();
    await act(() => onlineManager.setOnline(false));
    await act(() => queryClient.invalidateQueries({ queryKey: ['listings'], refetchType: 'none' }));
    mockNearbyListings([buildListingCard({ id: 'listing-lamp', title: 'Desk lamp' })]);

    await act(() => onlineManager.setOnline(true));

    expect(await screen.findByText('Desk lamp')).toBeOnTheScreen();
  });
});
