import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createSavedSearch, deleteSavedSearch } from '@/services/apis/savedSearchesApi';
import type { SavedSearchCreate, SavedSearchPublic } from '@/services/apis/schema.generated';
import { queryKeys } from '@/services/queries/queryKeys';

export function useCreateSavedSearchMutation(): UseMutationResult<
  SavedSearchPublic,
  Error,
  SavedSearchCreate
> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: createSavedSearch,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.savedSearches }),
  });
}

export function useDeleteSavedSearchMutation(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: deleteSavedSearch,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.savedSearches }),
  });
}
