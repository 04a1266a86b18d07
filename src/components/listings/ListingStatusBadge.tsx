import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/badges/Badge';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingStatus } from '@/services/apis/schema.generated';

type ListingStatusBadgeProps = {
  status: ListingStatus;
  isWaitingForModerator?: boolean;
  className?: string;
};

const STATUS_TONES: Record<ListingStatus, BadgeTone> = {
  pending_review: 'warning',
  active: 'primary',
  rejected: 'danger',
  paused: 'neutral',
  reserved: 'neutral',
  completed: 'primary',
  removed: 'neutral',
};

export function ListingStatusBadge({
  status,
  isWaitingForModerator = false,
  className,
}: ListingStatusBadgeProps): ReactElement {
  const { t } = useTranslation();

  if (isWaitingForModerator) {
    return <Badge label={t('listing.waitingForModerator')} tone="warning" className={className} />;
  }
  return (
    <Badge
      label={t(`listing.statuses.${status}`)}
      tone={STATUS_TONES[status]}
      className={className}
    />
  );
}
