import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
import type { ListingCard, ReviewPublic, UserPublic, UserSummary } from './schema.generated';

export async function fetchUser(userId: string): Promise<UserPublic> {
  const { data } = await apiClient.get<UserPublic>(`/users/${userId}`);
  return data;
}

export function fetchUserListings(userId: string, page: number): Promise<Page<ListingCard>> {
  return fetchPage(`/users/${userId}/listings`, { page });
}

export function fetchUserReviews(userId: string, page: number): Promise<Page<ReviewPublic>> {
  return fetchPage(`/users/${userId}/reviews`, { page });
}

export function fetchBlockedUsers(page: number): Promise<Page<UserSummary>> {
  return fetchPage('/profile/blocked-users', { page });
}

export async function blockUser(userId: string): Promise<void> {
  await apiClient.put(`/users/${userId}/block`);
}

export async function unblockUser(userId: string): Promise<void> {
  await apiClient.delete(`/users/${userId}/block`);
}
