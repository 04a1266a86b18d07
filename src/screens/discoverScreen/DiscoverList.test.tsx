import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { ModeBadge } from '@/components/listings/ModeBadge';
import { queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { DEFAULT_FILTERS } from '@/store/discoverStore';
import { apiMock, buildPage, replyNever } from '@test/apiMock';
import { buildListingCards, mockNearbyListings } from '@test/fixtures/discover';
import { renderWithProviders } from '@test/render';

import { DiscoverScreen } from './DiscoverScreen';
import { buildSearchParams } from './filters';

// Each card renders one ModeBadge, so its call count is the number of card renders.
jest.mock('@/components/listings/ModeBadge', () => ({ ModeBadge: jest.fn(() => null) }));

/** Renders `listingCount` cards, then resets the render count. */
async function renderCards(listingCount: number): Promise<void> {
  mockNearbyListings(buildListingCards(listingCount));
  await renderWithProviders(<DiscoverScreen />);
  await screen.findByText(`Item ${Math.min(listingCount, 10) - 1}`);
  jest.mocked(ModeBadge).mockClear();
}

test('cached cards are drawn before the server replies', async () => {
  const params = buildSearchParams(DEFAULT_FILTERS, { lat: 40.99, lng: 29.03 });
  const cachedData = { pages: [buildPage(buildListingCards(1))], pageParams: [1] };
  queryClient.setQueryData(queryKeys.listings.discover(params), cachedData, { updatedAt: 1 });
  apiMock.onGet('/listings').reply(replyNever);

  await renderWithProviders(<DiscoverScreen />);

  expect(await screen.findByText('Item 0')).toBeOnTheScreen();
});

test('a grid of 1,000 listings mounts only the cards near the screen', async () => {
  await renderCards(1000);

  expect(screen.getAllByText(/^Item \d+$/).length).toBeLessThan(50);
});

test('a keystroke renders no card again', async () => {
  await renderCards(4);

  await fireEvent.changeText(screen.getByLabelText('Search nearby'), 'l');

  expect(ModeBadge).not.toHaveBeenCalled();
});

test('a favorite renders only its own card again', async () => {
  apiMock.onPut('/favorites/listing-0').reply(replyNever);
  await renderCards(4);
  const [firstButton] = screen.getAllByRole('button', { name: 'Add to favorites' });

  await userEvent.press(firstButton!);

  await waitFor(() => expect(ModeBadge).toHaveBeenCalledTimes(1));
});
