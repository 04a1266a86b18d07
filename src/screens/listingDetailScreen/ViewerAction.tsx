import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { MODE_ICONS } from '@/constants/listings';
import type { TranslationKey } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { canMakeOffer } from '@/utils/viewerOffer';

import { OfferChatButton } from './OfferChatButton';

function getChatLabelKey({ mode, viewerOffer }: ListingPublic): TranslationKey {
  if (viewerOffer?.isOfferedToViewer) return 'listing.detail.viewReceivedOffer';
  return mode === 'donation' ? 'listing.detail.viewRequest' : 'listing.detail.viewOffer';
}

/** What someone other than the owner can do with the listing, or why they cannot. */
export function ViewerAction({ listing }: { listing: ListingPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { status, viewerOffer } = listing;
  const isDonation = listing.mode === 'donation';
  const isReservedForViewer = status === 'reserved' && viewerOffer !== null;

  return (
    <>
      {isReservedForViewer && (
        <Notice icon={Info} message={t('listing.detail.reservedForViewer')} />
      )}
      {status !== 'active' && !isReservedForViewer && (
        <Notice tone="warning" icon={Info} message={t(`listing.detail.unavailable.${status}`)} />
      )}
      {viewerOffer && (
        <OfferChatButton
          label={t(getChatLabelKey(listing))}
          conversationId={viewerOffer.conversationId}
        />
      )}
      {canMakeOffer(listing) && (
        <Button
          variant={viewerOffer ? 'secondary' : 'primary'}
          label={t(isDonation ? 'listing.detail.requestItem' : 'listing.detail.makeOffer')}
          icon={MODE_ICONS[listing.mode]}
          onPress={() => navigation.navigate('MakeOffer', { listingId: listing.id })}
        />
      )}
    </>
  );
}
