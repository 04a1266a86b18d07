import Handshake from 'lucide-react-native/icons/handshake';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { useConfirmedOfferAction } from './useConfirmedOfferAction';

export function CompleteButton({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { confirmAndSend, isPending } = useConfirmedOfferAction(offer.id);

  function confirmCompletion(): void {
    void confirmAndSend(
      { name: 'complete' },
      {
        title: t(`offers.complete.title.${offer.mode}`),
        message: t('offers.complete.message'),
        confirmLabel: t('offers.complete.action'),
        cancelLabel: t('common.notNow'),
        icon: Handshake,
      },
    );
  }

  return (
    <Button
      label={t(`offers.actions.complete.${offer.mode}`)}
      size="medium"
      isLoading={isPending}
      onPress={confirmCompletion}
    />
  );
}
