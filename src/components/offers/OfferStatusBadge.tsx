import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Badge, type BadgeTone } from '@/components/badges/Badge';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferStatus } from '@/services/apis/schema.generated';

const TONES: Record<OfferStatus, BadgeTone> = {
  pending: 'warning',
  accepted: 'primary',
  completed: 'primary',
  declined: 'neutral',
  withdrawn: 'neutral',
  expired: 'neutral',
  cancelled: 'neutral',
};

export function OfferStatusBadge({ status }: { status: OfferStatus }): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`offers.statuses.${status}`)}
      tone={TONES[status]}
      icon={status === 'accepted' ? Check : undefined}
    />
  );
}
