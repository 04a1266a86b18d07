import { onlineManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useListingQuery } from '@/services/queries/listingQueries';
import { queryClient } from '@/services/queries/queryClient';
import { useFavoritesStore } from '@/store/favoritesStore';
import { apiMock, replyNever } from '@test/apiMock';
import { buildListing } from '@test/fixtures/listings';
import { pressButton } from '@test/interactions';
import { renderWithProviders } from '@test/render';

import { FavoriteButton } from './FavoriteButton';

const FAVORITE_PATH = '/favorites/listing-chair';

function CachedFavoriteButton(): ReactElement | undefined {
  const listing = useListingQuery('listing-chair').data;
  return listing && <FavoriteButton listingId={listing.id} isFavorite={listing.isFavorite} />;
}

async function renderButton({ isFavorite = false } = {}): Promise<void> {
  apiMock.onGet('/listings/listing-chair').reply(200, buildListing({ isFavorite }));
  await renderWithProviders(<CachedFavoriteButton />);
  await screen.findByRole('button');
}

async function waitForMutations(): Promise<void> {
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
}

test('changes before the server replies', async () => {
  apiMock.onPut(FAVORITE_PATH).reply(replyNever);
  await renderButton();

  await pressButton('Add to favorites');

  expect(await screen.findByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('rolls back and says why when offline', async () => {
  await renderButton();
  onlineManager.setOnline(false);

  await pressButton('Add to favorites');

  await screen.findByText(/You're offline/);
  expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});

test('removes a favorite', async () => {
  apiMock.onDelete(FAVORITE_PATH).reply(204);
  await renderButton({ isFavorite: true });

  await pressButton('Remove from favorites');

  await waitForMutations();
  expect(screen.getByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});

test('holds back a second tap until the first request has ended', async () => {
  apiMock.onPut(FAVORITE_PATH).reply(replyNever);
  await renderButton();

  await pressButton('Add to favorites');
  await pressButton('Remove from favorites');

  await screen.findByRole('button', { name: 'Add to favorites' });
  expect(apiMock.history.delete).toEqual([]);
});

test('explains the first favorite', async () => {
  apiMock.onPut(FAVORITE_PATH).reply(204);
  await renderButton();

  await pressButton('Add to favorites');

  expect(await screen.findByText(/owner may see this as a swap suggestion/)).toBeOnTheScreen();
});

test('does not explain later favorites', async () => {
  apiMock.onPut(FAVORITE_PATH).reply(204);
  useFavoritesStore.getState().markExplanationSeen();
  await renderButton();

  await pressButton('Add to favorites');

  await waitForMutations();
  expect(screen.queryByText(/swap suggestion/)).not.toBeOnTheScreen();
});
