import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type { SavedSearchCreate, SavedSearchPublic } from './schema.generated';

/** All of a user's saved searches fit on one page. */
export async function fetchSavedSearches(): Promise<Page<SavedSearchPublic>> {
  const { data } = await apiClient.get<Page<SavedSearchPublic>>('/saved-searches');
  return data;
}

export async function createSavedSearch(body: SavedSearchCreate): Promise<SavedSearchPublic> {
  const { data } = await apiClient.post<SavedSearchPublic>('/saved-searches', body);
  return data;
}

export async function deleteSavedSearch(savedSearchId: string): Promise<void> {
  await apiClient.delete(`/saved-searches/${savedSearchId}`);
}
