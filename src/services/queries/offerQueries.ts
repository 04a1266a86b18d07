import { useQuery, type InfiniteData, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchCounterOfferCandidates,
  fetchOffer,
  fetchOfferCandidates,
  fetchOffers,
  fetchReviewableOffers,
  type OfferFilters,
} from '@/services/apis/offersApi';
import type { Page } from '@/services/apis/pagination';
import type { ListingPublic, OfferCandidate, OfferPublic } from '@/services/apis/schema.generated';

import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useOffersQuery(filters: OfferFilters): PagedQueryResult<OfferPublic> {
  return usePagedQuery({
    queryKey: queryKeys.offers.list(filters),
    fetchPage: (page) => fetchOffers(filters, page),
  });
}

function findListedOffer(offerId: string): OfferPublic | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<OfferPublic>>>({ queryKey: queryKeys.offers.lists })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((offer) => offer.id === offerId);
}

export function useOfferQuery(offerId: string): UseQueryResult<OfferPublic> {
  return useQuery({
    queryKey: queryKeys.offers.detail(offerId),
    queryFn: () => fetchOffer(offerId),
    initialData: () => findListedOffer(offerId),
    // No event announces that the counterpart paused an item, or that its review has ended.
    staleTime: 0,
  });
}

export function cacheOffer(offer: OfferPublic): void {
  queryClient.setQueryData(queryKeys.offers.detail(offer.id), offer);
}

export function useReviewableOffersQuery(): UseQueryResult<OfferPublic[]> {
  return useQuery({
    queryKey: queryKeys.offers.awaitingReview,
    queryFn: fetchReviewableOffers,
    // A stored result could prompt for a review that another device has sent since.
    meta: { isPersisted: false },
  });
}

export function useOfferCandidatesQuery(
  listing: Pick<ListingPublic, 'id' | 'mode'>,
): PagedQueryResult<OfferCandidate> {
  return usePagedQuery({
    queryKey: queryKeys.listings.offerCandidates(listing.id),
    fetchPage: (page) => fetchOfferCandidates(listing.id, page),
    enabled: listing.mode === 'swap',
    staleTime: 0,
  });
}

export function useCounterOfferCandidatesQuery(offerId: string): PagedQueryResult<OfferCandidate> {
  return usePagedQuery({
    queryKey: queryKeys.offers.counterOfferCandidates(offerId),
    fetchPage: (page) => fetchCounterOfferCandidates(offerId, page),
    staleTime: 0,
  });
}
