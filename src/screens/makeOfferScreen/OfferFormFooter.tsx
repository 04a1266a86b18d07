import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FieldError } from '@/components/inputs/FieldError';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';

import type { OfferFormState } from './useOfferForm';

type OfferFormFooterProps = { listing: ListingPublic; form: OfferFormState };

/** Send, with whatever prevents sending. It stays in view however far the form is scrolled. */
export function OfferFormFooter({ listing, form }: OfferFormFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { mode, viewerOffer } = listing;
  const isAvailable = listing.status === 'active';

  if (viewerOffer && !form.isSubmitting) {
    return (
      <>
        <Notice icon={Info} message={t(`offers.make.alreadySent.${mode}`)} />
        <Button
          label={t('offers.make.openChat')}
          onPress={() => navigation.replace('Chat', { conversationId: viewerOffer.conversationId })}
        />
      </>
    );
  }
  return (
    <>
      {isAvailable ? (
        <OfflineBanner message={t('offers.make.offline')} />
      ) : (
        <Notice tone="warning" icon={Info} message={t('offers.make.unavailable')} />
      )}
      <FieldError message={form.selectionError} />
      <Button
        label={t(`offers.make.send.${mode}`)}
        isLoading={form.isSubmitting}
        isDisabled={!isAvailable}
        onPress={form.submit}
      />
    </>
  );
}
