import { fetchSavedSearches } from '@/services/apis/savedSearchesApi';
import type { SavedSearchPublic } from '@/services/apis/schema.generated';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useSavedSearchesQuery(): PagedQueryResult<SavedSearchPublic> {
  return usePagedQuery({ queryKey: queryKeys.savedSearches, fetchPage: fetchSavedSearches });
}
