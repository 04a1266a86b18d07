import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { dismissMatch } from '@/services/apis/matchesApi';
import type { MatchPublic } from '@/services/apis/schema.generated';
import { queryKeys } from '@/services/queries/queryKeys';

/** Stays pending until the list without the match has loaded. */
export function useDismissMatchMutation(): UseMutationResult<void, Error, MatchPublic> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: dismissMatch,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.matches.all }),
  });
}
