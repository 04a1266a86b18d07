import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';
import { MODE_ICONS } from '@/constants/listings';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingMode } from '@/services/apis/schema.generated';

type ModeBadgeProps = { mode: ListingMode; className?: string };

export function ModeBadge({ mode, className }: ModeBadgeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Badge
      label={t(`listing.modes.${mode}`)}
      icon={MODE_ICONS[mode]}
      tone={mode === 'swap' ? 'swap' : 'free'}
      className={className}
    />
  );
}
