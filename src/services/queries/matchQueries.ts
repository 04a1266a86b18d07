import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

import { fetchMatches } from '@/services/apis/matchesApi';
import type { MatchPage } from '@/services/apis/schema.generated';

import { queryKeys } from './queryKeys';
import { usePagedQuery } from './usePagedQuery';

export function useMatchesQuery(): UseInfiniteQueryResult<InfiniteData<MatchPage>> {
  return usePagedQuery({ queryKey: queryKeys.matches.list, fetchPage: fetchMatches });
}
