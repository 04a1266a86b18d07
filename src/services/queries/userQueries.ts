import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type {
  ListingCard,
  ReviewPublic,
  UserPublic,
  UserSummary,
} from '@/services/apis/schema.generated';
import {
  fetchBlockedUsers,
  fetchUser,
  fetchUserListings,
  fetchUserReviews,
} from '@/services/apis/usersApi';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

export function useUserQuery(userId: string): UseQueryResult<UserPublic> {
  return useQuery({ queryKey: queryKeys.users.detail(userId), queryFn: () => fetchUser(userId) });
}

export function useUserListingsQuery(userId: string): PagedQueryResult<ListingCard> {
  return usePagedQuery({
    queryKey: queryKeys.listings.byUser(userId),
    fetchPage: (page) => fetchUserListings(userId, page),
  });
}

export function useReceivedReviewsQuery(userId: string): PagedQueryResult<ReviewPublic> {
  return usePagedQuery({
    queryKey: queryKeys.users.reviews(userId),
    fetchPage: (page) => fetchUserReviews(userId, page),
  });
}

export function useBlockedUsersQuery(): PagedQueryResult<UserSummary> {
  return usePagedQuery({ queryKey: queryKeys.users.blocked, fetchPage: fetchBlockedUsers });
}
