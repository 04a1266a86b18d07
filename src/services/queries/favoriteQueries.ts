import { fetchFavorites } from '@/services/apis/favoritesApi';
import type { FavoritePublic } from '@/services/apis/schema.generated';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useFavoritesQuery(): PagedQueryResult<FavoritePublic> {
  return usePagedQuery({ queryKey: queryKeys.listings.favorites, fetchPage: fetchFavorites });
}
