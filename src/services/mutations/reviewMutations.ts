import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

import { createReview } from '@/services/apis/reviewsApi';
import type { ReviewCreate, ReviewPublic } from '@/services/apis/schema.generated';
import { queryKeys } from '@/services/queries/queryKeys';

/** Each of these shows the reviewed user's rating. */
const AFFECTED_QUERY_KEYS = [
  queryKeys.offers.all,
  queryKeys.users.all,
  queryKeys.conversations.all,
  queryKeys.listings.details,
];

export function useCreateReviewMutation(): UseMutationResult<ReviewPublic, Error, ReviewCreate> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: createReview,
    onSettled: () => {
      for (const queryKey of AFFECTED_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}
