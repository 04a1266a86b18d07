import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
import type { FavoritePublic } from './schema.generated';

export function fetchFavorites(page: number, signal: AbortSignal): Promise<Page<FavoritePublic>> {
  return fetchPage('/favorites', { page }, signal);
}

export async function addFavorite(listingId: string): Promise<void> {
  await apiClient.put(`/favorites/${listingId}`);
}

export async function removeFavorite(listingId: string): Promise<void> {
  await apiClient.delete(`/favorites/${listingId}`);
}
