import { millisecondsInDay } from 'date-fns/constants';

import type { Translate } from '@/i18n/translate';
import type { ListingSummary, OfferPublic } from '@/services/apis/schema.generated';
import { hasTitle } from '@/utils/listings';
import { getFirstName } from '@/utils/users';

import {
  areAllItemsActive,
  getAllItems,
  getGivenItems,
  getReceivedItems,
  hasCounterpartConfirmed,
  hasViewerConfirmed,
} from './offerDetails';

type ItemSection = { title: string; items: ListingSummary[] };
type ItemsText = { headline: string; detail?: string };

/** "You get" and "You give" with their items. A donation has only one of the two. */
export function getItemSections(offer: OfferPublic, t: Translate): ItemSection[] {
  return [
    { title: t('offers.youGet'), items: getReceivedItems(offer) },
    { title: t('offers.youGive'), items: getGivenItems(offer) },
  ].filter(({ items }) => items.length > 0);
}

/** The first available title, followed by the number of further items. */
export function summarizeTitles(items: ListingSummary[], t: Translate): string {
  const title = items.find(hasTitle)?.title ?? t('offers.removedListing');
  return items.length > 1
    ? t('offers.summary.moreItems', { title, count: items.length - 1 })
    : title;
}

export function describeSwap(offer: OfferPublic, t: Translate): ItemsText {
  const givenItems = getGivenItems(offer);
  return {
    headline: summarizeTitles(getReceivedItems(offer), t),
    detail: givenItems.some(hasTitle)
      ? t('offers.summary.forYour', { title: summarizeTitles(givenItems, t) })
      : t('offers.summary.forRemoved'),
  };
}

export function describeRequest(
  { listing, direction, message }: OfferPublic,
  t: Translate,
): ItemsText {
  return {
    headline: hasTitle(listing)
      ? t(`offers.summary.${direction}Request`, { title: listing.title })
      : t('offers.removedListing'),
    detail: message ? t('offers.summary.quotedMessage', { message }) : undefined,
  };
}

function describePendingOffer(offer: OfferPublic, t: Translate): string {
  if (!areAllItemsActive(offer)) return t('offers.progress.itemOnHold');
  const remainingDays = Math.round((Date.parse(offer.expiresAt) - Date.now()) / millisecondsInDay);
  return t('offers.progress.daysLeft', { count: Math.max(remainingDays, 1) });
}

function describeAcceptedOffer(offer: OfferPublic, t: Translate): string {
  const name = getFirstName(offer.counterpart, t);
  if (hasViewerConfirmed(offer)) return t('offers.progress.waitingForCounterpart', { name });
  if (hasCounterpartConfirmed(offer)) return t('offers.progress.waitingForYou', { name });
  if (offer.isHandoverOverdue) return t('offers.progress.overdue');
  const count = getAllItems(offer).length;
  return count === 2 ? t('offers.progress.bothReserved') : t('offers.progress.reserved', { count });
}

/** One line on where the offer stands. */
export function describeProgress(offer: OfferPublic, t: Translate): string {
  if (offer.canAskAgain) return t('offers.progress.availableAgain');
  if (offer.closeReason) return t(`offers.closeReasons.${offer.closeReason}`);
  if (offer.status === 'pending') return describePendingOffer(offer, t);
  if (offer.status === 'accepted') return describeAcceptedOffer(offer, t);
  return t('offers.progress.keptInUse', { count: getAllItems(offer).length });
}
