import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { createReview } from '@/services/apis/reviewsApi';
import type { ReviewCreate, ReviewPublic } from '@/services/apis/schema.generated';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

/** Each of these shows the reviewed user's rating. */
const AFFECTED_QUERY_KEYS = [
  queryKeys.offers.all,
  queryKeys.users.all,
  queryKeys.conversations.all,
  queryKeys.listings.details,
];

export function useCreateReviewMutation(): UseMutationResult<ReviewPublic, Error, ReviewCreate> {
  return useMutation({
    mutationFn: createReview,
    onSettled: () => {
      void invalidateQueries(...AFFECTED_QUERY_KEYS);
    },
  });
}
