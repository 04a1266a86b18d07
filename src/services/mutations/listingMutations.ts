import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import {
  createListing,
  deleteListing,
  transitionListing,
  updateListing,
  type ListingTransition,
} from '@/services/apis/listingsApi';
import type { ListingCreate, ListingPublic, ListingUpdate } from '@/services/apis/schema.generated';
import { invalidateQueries, queryClient } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';

type ListingMutation<Variables> = UseMutationResult<ListingPublic, Error, Variables>;

/** Runs after a refusal too, which usually means that the cached status is out of date. */
function invalidateListingData(): void {
  void invalidateQueries(queryKeys.listings.all, queryKeys.offers.all, queryKeys.matches.all);
}

function cacheListing(listing: ListingPublic): void {
  queryClient.setQueryData(queryKeys.listings.detail(listing.id), listing);
}

const LISTING_WRITE_OPTIONS = { onSuccess: cacheListing, onSettled: invalidateListingData };

export function useCreateListingMutation(): ListingMutation<ListingCreate> {
  return useMutation({ mutationFn: createListing, ...LISTING_WRITE_OPTIONS });
}

export function useUpdateListingMutation(listingId: string): ListingMutation<ListingUpdate> {
  return useMutation({
    mutationFn: (changes: ListingUpdate) => updateListing(listingId, changes),
    ...LISTING_WRITE_OPTIONS,
  });
}

export function useListingTransitionMutation(
  listingId: string,
): ListingMutation<ListingTransition> {
  return useMutation({
    mutationFn: (transition: ListingTransition) => transitionListing(listingId, transition),
    ...LISTING_WRITE_OPTIONS,
  });
}

export function useDeleteListingMutation(listingId: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => deleteListing(listingId),
    onSettled: invalidateListingData,
  });
}
