import { apiClient } from './apiClient';
import type {
  ListingStatus,
  OwnListingPage,
  ProfilePublic,
  ProfileUpdate,
} from './schema.generated';

export type OwnListingFilters = { status?: ListingStatus };

export async function fetchProfile(): Promise<ProfilePublic> {
  const { data } = await apiClient.get<ProfilePublic>('/profile');
  return data;
}

export async function updateOwnProfile(changes: ProfileUpdate): Promise<ProfilePublic> {
  const { data } = await apiClient.patch<ProfilePublic>('/profile', changes);
  return data;
}

export async function deleteOwnAccount(): Promise<void> {
  await apiClient.delete('/profile');
}

export async function fetchOwnListings(
  filters: OwnListingFilters,
  page: number,
): Promise<OwnListingPage> {
  const params = { ...filters, page };
  const { data } = await apiClient.get<OwnListingPage>('/profile/listings', { params });
  return data;
}

/** The app passes the export on without reading it. */
export async function fetchDataExport(): Promise<unknown> {
  const { data } = await apiClient.get<unknown>('/profile/export');
  return data;
}
