import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type { ListingCard, ReviewPublic, UserPublic, UserSummary } from './schema.generated';

export async function fetchUser(userId: string): Promise<UserPublic> {
  const { data } = await apiClient.get<UserPublic>(`/users/${userId}`);
  return data;
}

export async function fetchUserListings(userId: string, page: number): Promise<Page<ListingCard>> {
  const { data } = await apiClient.get<Page<ListingCard>>(`/users/${userId}/listings`, {
    params: { page },
  });
  return data;
}

export async function fetchUserReviews(userId: string, page: number): Promise<Page<ReviewPublic>> {
  const { data } = await apiClient.get<Page<ReviewPublic>>(`/users/${userId}/reviews`, {
    params: { page },
  });
  return data;
}

export async function fetchBlockedUsers(page: number): Promise<Page<UserSummary>> {
  const { data } = await apiClient.get<Page<UserSummary>>('/profile/blocked-users', {
    params: { page },
  });
  return data;
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/users/${userId}/block`);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/users/${userId}/block`);
}
