import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { dismissMatch } from '@/services/apis/matchesApi';
import type { MatchPublic } from '@/services/apis/schema.generated';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

/** Stays pending until the list without the match has loaded. */
export function useDismissMatchMutation(): UseMutationResult<void, Error, MatchPublic> {
  return useMutation({
    mutationFn: dismissMatch,
    onSuccess: () => invalidateQueries(queryKeys.matches.all),
  });
}
