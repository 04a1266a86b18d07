import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { getFirstName } from '@/utils/users';

import { useConfirmedOfferAction } from './useConfirmedOfferAction';

type CloseOfferButtonProps = { offer: OfferPublic; className?: string };

/** Declines a received pending offer, or withdraws a sent one. */
export function CloseOfferButton({ offer, className }: CloseOfferButtonProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAndSend, isPending } = useConfirmedOfferAction(offer.id);
  const actionName = offer.direction === 'received' ? 'decline' : 'withdraw';
  const label = t(`offers.actions.${actionName}`);

  function closeOffer(): void {
    void confirmAndSend(
      { name: actionName },
      {
        title: t(`offers.${actionName}.title.${offer.mode}`),
        message: t(`offers.${actionName}.message`, { name: getFirstName(offer.counterpart, t) }),
        confirmLabel: label,
        cancelLabel: t('common.notNow'),
        isDestructive: true,
      },
    );
  }

  return (
    <Button
      label={label}
      variant="secondary"
      size="medium"
      isLoading={isPending}
      onPress={closeOffer}
      className={className}
    />
  );
}
