import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { AcceptButton } from './AcceptButton';
import { AskAgainButton } from './AskAgainButton';
import { CloseOfferButton } from './CloseOfferButton';
import { CompleteButton } from './CompleteButton';
import { hasViewerConfirmed } from './offerDetails';

type OfferActionsProps = { offer: OfferPublic; onAccepted?: () => void };

/** The viewer's next step with the offer, if there is one. */
export function OfferActions({ offer, onAccepted }: OfferActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { id: offerId, status, counterOfferConversationId } = offer;

  if (status === 'pending' && offer.direction === 'received') {
    return (
      <View className={offer.mode === 'swap' ? '-mb-2' : 'mb-0'}>
        <View className="flex-row gap-2">
          <CloseOfferButton offer={offer} className="flex-1" />
          <AcceptButton offerId={offerId} onAccepted={onAccepted} />
        </View>
        {offer.mode === 'swap' && (
          <Button
            label={t('offers.actions.counter')}
            variant="ghost"
            size="medium"
            onPress={() => navigation.navigate('CounterOffer', { offerId })}
          />
        )}
      </View>
    );
  }
  if (status === 'pending') return <CloseOfferButton offer={offer} />;
  if (status === 'accepted' && !hasViewerConfirmed(offer)) return <CompleteButton offer={offer} />;
  if (offer.canAskAgain) return <AskAgainButton offer={offer} />;
  if (offer.canReview) {
    return (
      <Button
        label={t('offers.actions.review')}
        size="medium"
        onPress={() => navigation.navigate('Review', { offerId })}
      />
    );
  }
  if (counterOfferConversationId) {
    return (
      <Button
        label={t('offers.actions.viewCounterOffer')}
        variant="tonal"
        size="medium"
        onPress={() => navigation.push('Chat', { conversationId: counterOfferConversationId })}
      />
    );
  }
  return null;
}
