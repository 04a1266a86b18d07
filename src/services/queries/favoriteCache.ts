import type { InfiniteData } from '@tanstack/react-query';

import type { Page } from '@/services/apis/pagination';
import type { FavoritePublic, ListingCard, ListingPublic } from '@/services/apis/schema.generated';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

export type FavoriteChange = { listingId: string; isFavorite: boolean };

type Pages<Item> = InfiniteData<Page<Item>>;

/** Returns undefined, which leaves the query untouched, when no page has the listing. */
function updatePages<Item extends { id: string }>(
  data: Pages<Item> | undefined,
  listingId: string,
  updateItem: (item: Item) => Item,
): Pages<Item> | undefined {
  if (!data?.pages.some((page) => page.items.some((item) => item.id === listingId))) {
    return undefined;
  }
  return {
    ...data,
    pages: data.pages.map((page) => ({
      ...page,
      items: page.items.map((item) => (item.id === listingId ? updateItem(item) : item)),
    })),
  };
}

/** Sets `isFavorite` wherever the listing is cached. Other listings keep their identity. */
export function setCachedFavorite({ listingId, isFavorite }: FavoriteChange): void {
  queryClient.setQueryData<ListingPublic>(
    queryKeys.listings.detail(listingId),
    (listing) => listing && { ...listing, isFavorite },
  );
  for (const queryKey of [queryKeys.listings.allDiscover, queryKeys.listings.allByUser]) {
    queryClient.setQueriesData<Pages<ListingCard>>({ queryKey }, (data) =>
      updatePages(data, listingId, (card) => ({ ...card, isFavorite })),
    );
  }
  queryClient.setQueryData<Pages<FavoritePublic>>(queryKeys.listings.favorites, (data) =>
    updatePages(data, listingId, (favorite) => ({
      ...favorite,
      listing: favorite.listing && { ...favorite.listing, isFavorite },
    })),
  );
}
