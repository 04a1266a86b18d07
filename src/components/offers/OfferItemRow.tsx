import type { ComponentProps, ReactElement } from 'react';

import { ListingRow } from '@/components/listings/ListingRow';
import { useTranslation } from '@/i18n/useTranslation';
import { getListingTitle } from '@/utils/listings';

/** A ListingRow for an item of an offer, whose title a moderator's removal can empty. */
export function OfferItemRow({
  listing,
  ...rowProps
}: ComponentProps<typeof ListingRow>): ReactElement {
  const { t } = useTranslation();

  return <ListingRow {...rowProps} listing={{ ...listing, title: getListingTitle(listing, t) }} />;
}
