import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingMode, MessagePublic } from '@/services/apis/schema.generated';

/** What a system message's wording depends on, besides the message. */
export type SystemMessageContext = {
  counterpartId: string;
  counterpartName: string;
  mode: ListingMode;
};

/** Words a system message for its reader. Returns `null` for other kinds of message. */
export function useSystemMessageText(
  { systemCode: code, systemParameters, senderId }: MessagePublic,
  { counterpartId, counterpartName: name, mode }: SystemMessageContext,
): string | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const actor = senderId === counterpartId ? 'counterpart' : 'own';
  const meetupTime = systemParameters?.meetupTime;

  if (code === 'offer_declined' && systemParameters?.closeReason === 'countered') {
    return t(`chat.system.countered.${actor}`, { name });
  }
  // Deleting a listing also cancels its pending offers, which had no swap or handover to cancel.
  if (code === 'offer_cancelled' && systemParameters?.closeReason === 'listing_removed') {
    return t(`chat.system.${mode}.closedAutomatically`);
  }
  switch (code) {
    case null:
      return null;
    case 'item_available_again':
      return t(`chat.system.${code}`);
    case 'item_edited':
    case 'meetup_proposed':
    case 'meetup_confirmed':
      return t(`chat.system.${code}.${actor}`, {
        name,
        time: meetupTime ? formatDateTime(meetupTime) : '',
      });
    case 'offer_completed':
    case 'offer_expired':
      return t(`chat.system.${mode}.${code}`);
    default:
      return senderId === null
        ? t(`chat.system.${mode}.closedAutomatically`)
        : t(`chat.system.${mode}.${code}.${actor}`, { name });
  }
}
