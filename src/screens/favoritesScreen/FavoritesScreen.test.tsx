import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { FavoritePublic } from '@/services/apis/schema.generated';
import { apiMock, buildPage, replyNever } from '@test/apiMock';
import { buildListingCard } from '@test/fixtures/listings';
import { buildFavorite } from '@test/fixtures/matching';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderScreen } from '@test/render';

import { FavoritesScreen } from './FavoritesScreen';

async function renderFavorites(favorites: FavoritePublic[]): Promise<void> {
  apiMock.onGet('/favorites').reply(200, buildPage(favorites));
  await renderScreen('Favorites', FavoritesScreen);
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/favorites').reply(replyNever);

  await renderScreen('Favorites', FavoritesScreen);

  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
});

test('offers Retry after an error', async () => {
  apiMock.onGet('/favorites').timeout();

  await renderScreen('Favorites', FavoritesScreen);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('says so when offline', async () => {
  onlineManager.setOnline(false);

  await renderScreen('Favorites', FavoritesScreen);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test('leads to Discover when empty', async () => {
  await renderFavorites([]);

  await pressButton('Explore nearby');

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Discover' } });
});

test('opens a favorite', async () => {
  await renderFavorites([buildFavorite()]);

  await pressButton(/^Blue reading chair/);

  expect(getCurrentRoute()).toEqual({
    name: 'ListingDetail',
    params: { listingId: 'listing-chair' },
  });
});

test('marks a reserved item', async () => {
  const listing = buildListingCard({ status: 'reserved', isFavorite: true });

  await renderFavorites([buildFavorite({ availability: 'reserved', listing })]);

  expect(await screen.findByText('Reserved')).toBeOnTheScreen();
});

test.each([
  ['hidden', 'Hidden for now'],
  ['gone', 'Gone'],
] as const)('marks a %s item that has no card', async (availability, expectedLabel) => {
  await renderFavorites([buildFavorite({ availability, listing: null })]);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('drops a gone item when its heart is pressed', async () => {
  apiMock.onDelete('/favorites/listing-chair').reply(204);
  await renderFavorites([buildFavorite({ availability: 'gone', listing: null })]);
  await screen.findByText('Gone');
  apiMock.onGet('/favorites').reply(200, buildPage([]));

  await pressButton('Remove from favorites');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});
