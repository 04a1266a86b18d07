import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type {
  CounterOfferCreate,
  OfferAcceptance,
  OfferCancellation,
  OfferCandidate,
  OfferCreate,
  OfferDirection,
  OfferPublic,
  OfferStatus,
} from './schema.generated';

export type OfferFilters = {
  direction: OfferDirection;
  listingId?: string;
  status?: OfferStatus;
  isGrouped?: boolean;
};

export type OfferAction =
  | { name: 'accept'; body: OfferAcceptance }
  | { name: 'cancel'; body: OfferCancellation }
  | { name: 'decline' | 'withdraw' | 'complete'; body?: undefined };

export async function fetchOffer(offerId: string): Promise<OfferPublic> {
  const { data } = await apiClient.get<OfferPublic>(`/offers/${offerId}`);
  return data;
}

export async function fetchOffers(filters: OfferFilters, page: number): Promise<Page<OfferPublic>> {
  const { data } = await apiClient.get<Page<OfferPublic>>('/offers', {
    params: { ...filters, page },
  });
  return data;
}

export async function fetchReviewableOffers(): Promise<OfferPublic[]> {
  const { data } = await apiClient.get<Page<OfferPublic>>('/profile/reviewable-offers');
  return data.items;
}

export async function fetchOfferCandidates(
  listingId: string,
  page: number,
): Promise<Page<OfferCandidate>> {
  const { data } = await apiClient.get<Page<OfferCandidate>>(
    `/listings/${listingId}/offer-candidates`,
    { params: { page } },
  );
  return data;
}

export async function fetchCounterOfferCandidates(
  offerId: string,
  page: number,
): Promise<Page<OfferCandidate>> {
  const { data } = await apiClient.get<Page<OfferCandidate>>(
    `/offers/${offerId}/counter-offer-candidates`,
    { params: { page } },
  );
  return data;
}

export async function createOffer(body: OfferCreate): Promise<OfferPublic> {
  const { data } = await apiClient.post<OfferPublic>('/offers', body);
  return data;
}

export async function createCounterOffer(
  offerId: string,
  body: CounterOfferCreate,
): Promise<OfferPublic> {
  const { data } = await apiClient.post<OfferPublic>(`/offers/${offerId}/counter-offer`, body);
  return data;
}

export async function sendOfferAction(offerId: string, action: OfferAction): Promise<OfferPublic> {
  const { data } = await apiClient.post<OfferPublic>(
    `/offers/${offerId}/${action.name}`,
    action.body,
  );
  return data;
}
