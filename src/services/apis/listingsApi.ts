import type { Coordinates } from '@/services/device';

import { apiClient } from './apiClient';
import type {
  AiDraftPublic,
  ListingCreate,
  ListingPublic,
  ListingUpdate,
} from './schema.generated';

const AI_DRAFT_TIMEOUT_MS = 20_000;

export type ListingTransition = 'pause' | 'resume' | 'appeal';

/** The distance is measured from `origin`, or from the user's home without one. */
export async function fetchListing(
  listingId: string,
  origin: Coordinates | undefined,
): Promise<ListingPublic> {
  const { data } = await apiClient.get<ListingPublic>(`/listings/${listingId}`, {
    params: { lat: origin?.lat, lng: origin?.lng },
  });
  return data;
}

export async function createListing(listing: ListingCreate): Promise<ListingPublic> {
  const { data } = await apiClient.post<ListingPublic>('/listings', listing);
  return data;
}

export async function updateListing(
  listingId: string,
  changes: ListingUpdate,
): Promise<ListingPublic> {
  const { data } = await apiClient.patch<ListingPublic>(`/listings/${listingId}`, changes);
  return data;
}

export async function transitionListing(
  listingId: string,
  transition: ListingTransition,
): Promise<ListingPublic> {
  const { data } = await apiClient.post<ListingPublic>(`/listings/${listingId}/${transition}`);
  return data;
}

export async function deleteListing(listingId: string): Promise<void> {
  await apiClient.delete(`/listings/${listingId}`);
}

export async function fetchAiDraft(
  photoUrls: string[],
  signal: AbortSignal,
): Promise<AiDraftPublic> {
  const { data } = await apiClient.post<AiDraftPublic>(
    '/listings/ai-draft',
    { photoUrls },
    { signal, timeout: AI_DRAFT_TIMEOUT_MS },
  );
  return data;
}
