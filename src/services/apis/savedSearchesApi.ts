import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
import type { SavedSearchCreate, SavedSearchPublic } from './schema.generated';

/** All of a user's saved searches fit on one page. */
export function fetchSavedSearches(): Promise<Page<SavedSearchPublic>> {
  return fetchPage('/saved-searches');
}

export async function createSavedSearch(body: SavedSearchCreate): Promise<SavedSearchPublic> {
  const { data } = await apiClient.post<SavedSearchPublic>('/saved-searches', body);
  return data;
}

export async function deleteSavedSearch(savedSearchId: string): Promise<void> {
  await apiClient.delete(`/saved-searches/${savedSearchId}`);
}
