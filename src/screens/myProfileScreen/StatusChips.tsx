import type { ReactElement } from 'react';

import { Chip } from '@/components/inputs/Chip';
import { ChipRow } from '@/components/inputs/ChipRow';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingStatus, OwnListingPage } from '@/services/apis/schema.generated';

type StatusChipsProps = {
  statusCounts: OwnListingPage['statusCounts'];
  /** `undefined` selects every status. */
  value: ListingStatus | undefined;
  onChange: (status: ListingStatus | undefined) => void;
};

const STATUSES: ListingStatus[] = [
  'active',
  'pending_review',
  'rejected',
  'reserved',
  'paused',
  'completed',
];

export function StatusChips({
  statusCounts,
  value,
  onChange,
}: StatusChipsProps): ReactElement | null {
  const { t } = useTranslation();
  const getCount = (status: ListingStatus): number => statusCounts[status] ?? 0;
  const statuses = STATUSES.filter((status) => getCount(status) > 0 || status === value);
  const totalCount = statuses.reduce((sum, status) => sum + getCount(status), 0);

  if (statuses.length === 0) return null;

  return (
    <ChipRow className="-mx-4">
      <Chip
        role="radio"
        label={`${t('common.all')} ${totalCount}`}
        isSelected={value === undefined}
        onPress={() => onChange(undefined)}
      />
      {statuses.map((status) => (
        <Chip
          key={status}
          role="radio"
          label={`${t(`listing.statuses.${status}`)} ${getCount(status)}`}
          isSelected={value === status}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipRow>
  );
}
