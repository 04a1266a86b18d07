import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserSearch from 'lucide-react-native/icons/user-search';

import type { TranslationKey } from '@/i18n/translate';
import type { ListingPublic } from '@/services/apis/schema.generated';

export const MODERATION_STAGE_ICONS = {
  pending: Hourglass,
  waiting: UserSearch,
  rejected: CircleAlert,
  passed: Check,
};

export type ModerationStage = keyof typeof MODERATION_STAGE_ICONS;

export function getModerationStage(listing: ListingPublic): ModerationStage {
  if (listing.isWaitingForModerator) return 'waiting';
  if (listing.status === 'pending_review') return 'pending';
  return listing.status === 'rejected' ? 'rejected' : 'passed';
}

export function getRejectionMessageKey(listing: ListingPublic): TranslationKey {
  return `listingForm.rejectionReasons.${listing.moderationReason ?? 'other'}`;
}

export function getModerationMessageKey(listing: ListingPublic): TranslationKey {
  const stage = getModerationStage(listing);
  return stage === 'rejected'
    ? getRejectionMessageKey(listing)
    : `listingForm.moderation.${stage}.message`;
}
