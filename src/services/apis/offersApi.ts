import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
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

export function fetchOffers(filters: OfferFilters, page: number): Promise<Page<OfferPublic>> {
  return fetchPage('/offers', { ...filters, page });
}

export async function fetchReviewableOffers(): Promise<OfferPublic[]> {
  const { data } = await apiClient.get<Page<OfferPublic>>('/profile/reviewable-offers');
  return data.items;
}

export function fetchOfferCandidates(
  listingId: string,
  page: number,
): Promise<Page<OfferCandidate>> {
  return fetchPage(`/listings/${listingId}/offer-candidates`, { page });
}

export function fetchCounterOfferCandidates(
  offerId: string,
  page: number,
): Promise<Page<OfferCandidate>> {
  return fetchPage(`/offers/${offerId}/counter-offer-candidates`, { page });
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
