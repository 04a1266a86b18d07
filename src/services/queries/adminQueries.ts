import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import {
  fetchModerationHistory,
  fetchQueueCounts,
  fetchQueueListings,
  fetchReportGroups,
  type ListingQueueName,
} from '@/services/apis/adminApi';
import type {
  ModerationActionPublic,
  QueueCounts,
  QueueListing,
  ReportGroup,
} from '@/services/apis/schema.generated';

import { queryKeys } from './queryKeys';
import { usePagedQuery, type PagedQueryResult } from './usePagedQuery';

/** Other moderators change this data at any time, and reported content must stay off the disk. */
const ADMIN_QUERY_OPTIONS = { staleTime: 0, meta: { isPersisted: false } };

const COUNTS_REFETCH_INTERVAL_MS = 30_000;

export function useQueueCountsQuery(): UseQueryResult<QueueCounts> {
  return useQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: queryKeys.admin.counts,
    queryFn: fetchQueueCounts,
    refetchInterval: COUNTS_REFETCH_INTERVAL_MS,
  });
}

export function useReportGroupsQuery(): PagedQueryResult<ReportGroup> {
  return usePagedQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: queryKeys.admin.queue('reports'),
    fetchPage: fetchReportGroups,
  });
}

export function useQueueListingsQuery(queueName: ListingQueueName): PagedQueryResult<QueueListing> {
  return usePagedQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: queryKeys.admin.queue(queueName),
    fetchPage: (page) => fetchQueueListings(queueName, page),
  });
}

export function useModerationHistoryQuery(): PagedQueryResult<ModerationActionPublic> {
  return usePagedQuery({
    ...ADMIN_QUERY_OPTIONS,
    queryKey: queryKeys.admin.history,
    fetchPage: fetchModerationHistory,
  });
}
