import {
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { fetchOwnListings, fetchProfile, type OwnListingFilters } from '@/services/apis/profileApi';
import type { OwnListingPage, ProfilePublic } from '@/services/apis/schema.generated';
import { useSessionStore } from '@/store/sessionStore';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useOwnProfileQuery(): UseQueryResult<ProfilePublic> {
  const hasSession = useSessionStore((state) => state.token !== null && state.ban === null);
  return useQuery({ queryKey: queryKeys.profile, queryFn: fetchProfile, enabled: hasSession });
}

/** The signed-in user. `RootNavigator` mounts the screens that need it only after it has loaded. */
export function useProfile(): ProfilePublic {
  const { data: profile } = useOwnProfileQuery();
  if (!profile) throw new Error('useProfile was called before the profile query had data');
  return profile;
}

export function useOwnListingsQuery(
  filters: OwnListingFilters = {},
): UseInfiniteQueryResult<InfiniteData<OwnListingPage>> {
  return usePagedQuery({
    queryKey: queryKeys.listings.own(filters),
    fetchPage: (page) => fetchOwnListings(filters, page),
  });
}
