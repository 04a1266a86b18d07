import type { LucideIcon } from 'lucide-react-native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import PackageCheck from 'lucide-react-native/icons/package-check';
import PackageX from 'lucide-react-native/icons/package-x';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useTranslation } from '@/i18n/useTranslation';
import type { CancelReason, OfferPublic } from '@/services/apis/schema.generated';
import { getFirstName } from '@/utils/users';

import { getGivenItems, hasCounterpartConfirmed } from './offerDetails';
import { useConfirmedOfferAction } from './useConfirmedOfferAction';

type ReasonOption = { reason: CancelReason; icon: LucideIcon; pausesOwnItems: boolean };

const REASON_OPTIONS: ReasonOption[] = [
  { reason: 'changed_mind', icon: Undo2, pausesOwnItems: false },
  { reason: 'no_show', icon: CalendarX, pausesOwnItems: false },
  { reason: 'stopped_replying', icon: MessageCircleOff, pausesOwnItems: false },
  { reason: 'item_unavailable', icon: PackageX, pausesOwnItems: true },
  { reason: 'already_handed_over', icon: PackageCheck, pausesOwnItems: true },
];

type CancelReasonSheetProps = { offer: OfferPublic; isVisible: boolean; onClose: () => void };

/** Asks why an accepted offer is being canceled, then confirms the consequence and cancels it. */
export function CancelReasonSheet({ offer, ...sheetProps }: CancelReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const { confirmAndSend } = useConfirmedOfferAction(offer.id);
  const options = REASON_OPTIONS.filter(
    ({ reason }) => reason !== 'already_handed_over' || !hasCounterpartConfirmed(offer),
  );

  function cancelOffer({ reason, pausesOwnItems }: ReasonOption): void {
    const willPause = pausesOwnItems && getGivenItems(offer).length > 0;
    void confirmAndSend(
      { name: 'cancel', body: { reason } },
      {
        title: t(`offers.cancel.title.${offer.mode}`),
        message: t(willPause ? 'offers.cancel.pauseMessage' : 'offers.cancel.releaseMessage', {
          name: getFirstName(offer.counterpart, t),
        }),
        confirmLabel: t(`offers.actions.cancel.${offer.mode}`),
        cancelLabel: t('offers.cancel.keep'),
        isDestructive: true,
      },
    );
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={t('offers.cancel.reasonTitle')}
      actions={options.map((option) => ({
        label: t(`offers.cancel.reasons.${option.reason}`),
        icon: option.icon,
        onPress: () => cancelOffer(option),
      }))}
    />
  );
}
