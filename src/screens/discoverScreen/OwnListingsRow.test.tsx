import { screen } from '@testing-library/react-native';

import type { ListingCard } from '@/services/apis/schema.generated';
import { apiMock, buildPage } from '@test/apiMock';
import { buildListingCards, mockNearbyListings } from '@test/fixtures/discover';
import { buildListingCard } from '@test/fixtures/listings';
import { PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { DiscoverScreen } from './DiscoverScreen';

const chair = buildListingCard();
const ownLamp = buildListingCard({ id: 'listing-lamp', title: 'Desk lamp', ownerId: PROFILE_ID });

async function renderDiscover(listings: ListingCard[]): Promise<void> {
  mockNearbyListings(listings);
  await renderWithProviders(<DiscoverScreen />);
  await screen.findByText(/That's everything/);
}

test("an own listing has no card among the neighbors' listings", async () => {
  await renderDiscover([ownLamp, chair]);

  expect(screen.queryByText(ownLamp.title)).not.toBeOnTheScreen();
});

test('a thumbnail in the row opens the own listing', async () => {
  await renderDiscover([ownLamp, chair]);

  await pressButton('Desk lamp, Yours');

  expect(getCurrentRoute()).toEqual({ name: 'ListingDetail', params: { listingId: ownLamp.id } });
});

test('an own listing keeps its card when no neighbor has a listing', async () => {
  await renderDiscover([ownLamp]);

  expect(screen.getByText(ownLamp.title)).toBeOnTheScreen();
});

test("an own listing's card shows no distance", async () => {
  await renderDiscover([ownLamp]);

  expect(screen.queryByText('500 m')).not.toBeOnTheScreen();
});

test('the row is absent without own listings', async () => {
  await renderDiscover([chair]);

  expect(screen.queryByText('Yours')).not.toBeOnTheScreen();
});

test("a first page of only own listings loads the neighbors' without scrolling", async () => {
  const ownListings = buildListingCards(60).map((card) => ({ ...card, ownerId: PROFILE_ID }));
  apiMock.onGet('/listings').replyOnce(200, { items: ownListings, hasMore: true });
  apiMock.onGet('/listings').replyOnce(200, buildPage([chair]));

  await renderWithProviders(<DiscoverScreen />);

  expect(await screen.findByText(chair.title)).toBeOnTheScreen();
});
