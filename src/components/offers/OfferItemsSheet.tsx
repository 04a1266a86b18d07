import type { ReactElement, ReactNode } from 'react';

import { ListingStatusBadge } from '@/components/listings/ListingStatusBadge';
import { ListGroup } from '@/components/lists/ListGroup';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingSummary, OfferPublic } from '@/services/apis/schema.generated';

import { OfferItemRow } from './OfferItemRow';
import { getItemSections } from './offerTexts';

type OfferItemsSheetProps = {
  offer: OfferPublic;
  isVisible: boolean;
  onClose: () => void;
  footer?: ReactNode;
};

export function OfferItemsSheet({ offer, ...sheetProps }: OfferItemsSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function openListing(item: ListingSummary): void {
    sheetProps.onClose();
    navigation.push('ListingDetail', { listingId: item.id });
  }

  return (
    <BottomSheet {...sheetProps} title={t(`offers.details.title.${offer.mode}`)}>
      {getItemSections(offer, t).map(({ title, items }) => (
        <ListGroup key={title} title={title}>
          {items.map((item) => (
            <OfferItemRow
              key={item.id}
              listing={item}
              onPress={item.status === 'removed' ? undefined : () => openListing(item)}
            >
              <ListingStatusBadge status={item.status} />
            </OfferItemRow>
          ))}
        </ListGroup>
      ))}
    </BottomSheet>
  );
}
