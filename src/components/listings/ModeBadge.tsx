import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';
import { MODE_ICONS } from '@/constants/listings';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingMode } from '@/services/apis/schema.generated';

type ModeBadgeProps = { mode: ListingMode; className?: string };

export function ModeBadge({ mode, className }: ModeBadgeProps): ReactElement {
  const { t } = useTranslation();
  // With large text, the icon would push the badge under a card's favorite button.
  const showsIcon = !useHasLargeText();

  return (
    <Badge
      label={t(`listing.modes.${mode}`)}
      icon={showsIcon ? MODE_ICONS[mode] : undefined}
      tone={mode === 'swap' ? 'swap' : 'free'}
      className={className}
    />
  );
}
