import type { QueryKey } from '@tanstack/react-query';

import type { ListingCard } from '@/services/apis/schema.generated';
import type { PagedData } from '@/utils/pagination';
import { buildPage } from '@test/apiMock';
import { buildListingCard } from '@test/fixtures/listings';

import { setCachedFavorite } from './favoriteCache';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const DISCOVER_KEY = queryKeys.listings.discover({ radius: 10 });
const CHAIR = buildListingCard({ id: 'chair' });
const LAMP = buildListingCard({ id: 'lamp' });

function cacheCards(queryKey: QueryKey, cards: ListingCard[]): void {
  queryClient.setQueryData(queryKey, { pages: [buildPage(cards)], pageParams: [1] });
}

function getCachedCards(queryKey: QueryKey): ListingCard[] | undefined {
  return queryClient.getQueryData<PagedData<ListingCard>>(queryKey)?.pages[0]?.items;
}

test.each([
  ['Discover', DISCOVER_KEY],
  ["a neighbor's profile", queryKeys.listings.byUser('neighbor')],
])('updates the card in %s', (_, queryKey) => {
  cacheCards(queryKey, [CHAIR]);

  setCachedFavorite({ listingId: 'chair', isFavorite: true });

  expect(getCachedCards(queryKey)).toEqual([{ ...CHAIR, isFavorite: true }]);
});

test('keeps the identity of the other cards, so that they do not render again', () => {
  cacheCards(DISCOVER_KEY, [CHAIR, LAMP]);

  setCachedFavorite({ listingId: 'chair', isFavorite: true });

  expect(getCachedCards(DISCOVER_KEY)?.[1]).toBe(LAMP);
});

test('leaves an invalidated list without the listing invalidated', async () => {
  cacheCards(DISCOVER_KEY, [LAMP]);
  await queryClient.invalidateQueries({ queryKey: DISCOVER_KEY });

  setCachedFavorite({ listingId: 'chair', isFavorite: true });

  expect(queryClient.getQueryState(DISCOVER_KEY)?.isInvalidated).toBe(true);
});
