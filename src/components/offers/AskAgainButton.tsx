import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useCreateOfferMutation } from '@/services/mutations/offerMutations';

import { areAllItemsActive, getAllItems } from './offerDetails';

/** Sends the same offer again, or opens Make offer when its items no longer fit. */
export function AskAgainButton({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showSuccess, showApiError } = useToast();
  const mutation = useCreateOfferMutation();
  const [clientId] = useState(randomUUID);
  const { listingId, offeredListingIds } = offer;

  async function askAgain(): Promise<void> {
    if (!areAllItemsActive(offer) || getAllItems(offer).some(({ mode }) => mode !== offer.mode)) {
      return navigation.navigate('MakeOffer', { listingId, offeredListingIds });
    }
    try {
      // The first message is left out, because it may name a day that has passed.
      const newOffer = await mutation.mutateAsync({ clientId, listingId, offeredListingIds });
      showSuccess(t(`offers.make.success.${offer.mode}`));
      navigation.push('Chat', { conversationId: newOffer.conversationId });
    } catch (error) {
      showApiError(error);
    }
  }

  return (
    <Button
      label={t('offers.actions.askAgain')}
      size="medium"
      isLoading={mutation.isPending}
      onPress={askAgain}
    />
  );
}
