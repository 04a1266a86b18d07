import { apiClient } from './apiClient';
import { fetchPage, type Page } from './pagination';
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

export async function fetchQueueCounts(): Promise<QueueCounts> {
  const { data } = await apiClient.get<QueueCounts>('/admin/counts');
  return data;
}

export function fetchReportGroups(page: number): Promise<Page<ReportGroup>> {
  return fetchPage('/admin/reports', { page });
}

export function fetchQueueListings(
  queueName: ListingQueueName,
  page: number,
): Promise<Page<QueueListing>> {
  return fetchPage(`/admin/${queueName}-listings`, { page });
}

export function fetchModerationHistory(page: number): Promise<Page<ModerationActionPublic>> {
  return fetchPage('/admin/history', { page });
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
