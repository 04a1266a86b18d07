import type { ListingStatus } from '@/services/apis/schema.generated';

const EDITABLE_STATUSES: ListingStatus[] = ['pending_review', 'active', 'rejected', 'paused'];

export function isListingEditable({ status }: { status: ListingStatus }): boolean {
  return EDITABLE_STATUSES.includes(status);
}
