import type { Page } from '@/services/queries/usePagedQuery';

import { apiClient } from './apiClient';
import type {
  ListingApproval,
  ListingSanction,
  ModerationActionPublic,
  QueueCounts,
  QueueListing,
  ReportDismissal,
  ReportGroup,
  ReportSanction,
} from './schema.generated';

export type ListingQueueName = 'flagged' | 'rejected';
export type ListingDecision = ListingApproval | ListingSanction;
export type ReportDecision = ReportDismissal | ReportSanction;

async function fetchAdminPage<Item>(path: string, page: number): Promise<Page<Item>> {
  const { data } = await apiClient.get<Page<Item>>(path, { params: { page } });
  return data;
}

export async function fetchQueueCounts(): Promise<QueueCounts> {
  const { data } = await apiClient.get<QueueCounts>('/admin/counts');
  return data;
}

export function fetchReportGroups(page: number): Promise<Page<ReportGroup>> {
  return fetchAdminPage('/admin/reports', page);
}

export function fetchQueueListings(
  queueName: ListingQueueName,
  page: number,
): Promise<Page<QueueListing>> {
  return fetchAdminPage(`/admin/${queueName}-listings`, page);
}

export function fetchModerationHistory(page: number): Promise<Page<ModerationActionPublic>> {
  return fetchAdminPage('/admin/history', page);
}

export async function decideListing(listingId: string, decision: ListingDecision): Promise<void> {
  await apiClient.post(`/admin/listings/${listingId}/decision`, decision);
}

export async function decideReport(reportId: string, decision: ReportDecision): Promise<void> {
  await apiClient.post(`/admin/reports/${reportId}/decision`, decision);
}

export async function liftBan(actionId: string): Promise<void> {
  await apiClient.post(`/admin/bans/${actionId}/lift`);
}
