import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type { FavoritePublic } from './schema.generated';

export async function fetchFavorites(
  page: number,
  signal: AbortSignal,
): Promise<Page<FavoritePublic>> {
  const { data } = await apiClient.get<Page<FavoritePublic>>('/favorites', {
    params: { page },
    signal,
  });
  return data;
}

export async function addFavorite(listingId: string): Promise<void> {
  await apiClient.put(`/favorites/${listingId}`);
}

export async function removeFavorite(listingId: string): Promise<void> {
  await apiClient.delete(`/favorites/${listingId}`);
}
