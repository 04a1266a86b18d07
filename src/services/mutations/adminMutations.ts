import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  decideListing,
  decideReport,
  liftBan,
  type ListingDecision,
  type ReportDecision,
} from '@/services/apis/adminApi';
import { hasErrorCode } from '@/services/apis/apiError';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

export type AdminMutation<Variables> = UseMutationResult<void, Error, Variables>;

/** Stays pending until the lists have reloaded, so that a decided item cannot be tapped again. */
function useAdminMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<void>,
): AdminMutation<Variables> {
  return useMutation({
    mutationFn,
    onSettled: async (_data, error) => {
      if (error && !hasErrorCode(error, 'ALREADY_MODERATED')) return;
      void invalidateQueries(queryKeys.listings.all, queryKeys.users.all);
      await invalidateQueries(queryKeys.admin.all);
    },
  });
}

export function useListingDecisionMutation(listingId: string): AdminMutation<ListingDecision> {
  return useAdminMutation((decision) => decideListing(listingId, decision));
}

export function useReportDecisionMutation(reportId: string): AdminMutation<ReportDecision> {
  return useAdminMutation((decision) => decideReport(reportId, decision));
}

export function useLiftBanMutation(): AdminMutation<string> {
  return useAdminMutation(liftBan);
}
