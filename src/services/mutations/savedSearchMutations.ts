import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createSavedSearch, deleteSavedSearch } from '@/services/apis/savedSearchesApi';
import type { SavedSearchCreate, SavedSearchPublic } from '@/services/apis/schema.generated';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

export function useCreateSavedSearchMutation(): UseMutationResult<
  SavedSearchPublic,
  Error,
  SavedSearchCreate
> {
  return useMutation({
    mutationFn: createSavedSearch,
    onSuccess: () => invalidateQueries(queryKeys.savedSearches),
  });
}

export function useDeleteSavedSearchMutation(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: deleteSavedSearch,
    onSuccess: () => invalidateQueries(queryKeys.savedSearches),
  });
}
