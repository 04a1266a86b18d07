import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import type { ConfirmOptions } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { MODE_ICONS } from '@/constants/listings';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useOfferReloadMutation } from '@/services/mutations/offerMutations';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { getFirstName } from '@/utils/users';

import { areAllItemsActive, getAllItems } from './offerDetails';
import { OfferTerms } from './OfferTerms';
import { useConfirmedOfferAction } from './useConfirmedOfferAction';

type AcceptButtonProps = { offerId: string; onAccepted?: () => void };

/** `competingOfferCount` covers only the viewer's listing, but a swap closes offers on every item. */
function describeOtherOffers(
  { mode, competingOfferCount: count }: OfferPublic,
  t: Translate,
): string {
  if (mode === 'donation') return count > 0 ? t('offers.accept.otherRequests', { count }) : '';
  return count > 0
    ? t('offers.accept.otherOffersWithCount', { count })
    : t('offers.accept.otherOffers');
}

function buildDialog(offer: OfferPublic, t: Translate): ConfirmOptions {
  const { mode } = offer;
  const reservation = t(`offers.accept.message.${mode}`, { title: offer.listing.title });

  return {
    title: t(`offers.accept.title.${mode}`, { name: getFirstName(offer.counterpart, t) }),
    message: `${reservation} ${describeOtherOffers(offer, t)}`.trim(),
    details: mode === 'swap' && <OfferTerms offer={offer} />,
    confirmLabel: t(`offers.accept.action.${mode}`),
    cancelLabel: t('common.notNow'),
    icon: MODE_ICONS[mode],
  };
}

/** Reloads the offer first, so that the user confirms its items as they are now. */
export function AcceptButton({ offerId, onAccepted }: AcceptButtonProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showError, showApiError } = useToast();
  const promptForPushPermission = usePushPermissionPrompt();
  const reloadMutation = useOfferReloadMutation(offerId);
  const { confirmAndSend, isPending } = useConfirmedOfferAction(offerId);

  async function acceptOffer(offer: OfferPublic): Promise<void> {
    if (offer.status !== 'pending') return showError(t('errors.INVALID_OFFER_STATUS'));
    if (!areAllItemsActive(offer)) return showError(t('errors.LISTING_UNAVAILABLE'));

    const listingVersions = Object.fromEntries(
      getAllItems(offer).map((item) => [item.id, item.version]),
    );
    if (
      await confirmAndSend({ name: 'accept', body: { listingVersions } }, buildDialog(offer, t))
    ) {
      showSuccess(t('offers.accept.success'));
      onAccepted?.();
      void promptForPushPermission();
    }
  }

  return (
    <Button
      label={t('offers.actions.accept')}
      size="medium"
      isLoading={reloadMutation.isPending || isPending}
      onPress={() => reloadMutation.mutateAsync().then(acceptOffer, showApiError)}
      className="flex-1"
    />
  );
}
