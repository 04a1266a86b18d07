import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createCounterOffer,
  createOffer,
  fetchOffer,
  sendOfferAction,
  type OfferAction,
} from '@/services/apis/offersApi';
import type {
  CounterOfferCreate,
  OfferCreate,
  OfferPublic,
} from '@/services/apis/schema.generated';
import { cacheOffer } from '@/services/queries/offerQueries';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

const AFFECTED_QUERY_KEYS = [
  queryKeys.offers.all,
  queryKeys.listings.all,
  queryKeys.conversations.all,
  queryKeys.messages.all,
  queryKeys.matches.all,
  queryKeys.unreadCounts,
  queryKeys.profile,
];

function invalidateAffectedQueries(): void {
  void invalidateQueries(...AFFECTED_QUERY_KEYS);
}

// A refusal invalidates too, because it usually means that the cached offer or item is outdated.
const CACHE_UPDATES = { onSuccess: cacheOffer, onSettled: invalidateAffectedQueries };

export function useCreateOfferMutation(): UseMutationResult<OfferPublic, Error, OfferCreate> {
  return useMutation({ mutationFn: createOffer, ...CACHE_UPDATES });
}

export function useCounterOfferMutation(
  offerId: string,
): UseMutationResult<OfferPublic, Error, CounterOfferCreate> {
  return useMutation({ mutationFn: (body) => createCounterOffer(offerId, body), ...CACHE_UPDATES });
}

export function useOfferActionMutation(
  offerId: string,
): UseMutationResult<OfferPublic, Error, OfferAction> {
  return useMutation({
    mutationFn: (action) => sendOfferAction(offerId, action),
    ...CACHE_UPDATES,
  });
}

/** Loads the offer on demand. Unlike a query, it fails at once while offline. */
export function useOfferReloadMutation(
  offerId: string,
): UseMutationResult<OfferPublic, Error, void> {
  return useMutation({ mutationFn: () => fetchOffer(offerId), onSuccess: cacheOffer });
}
