import { millisecondsInDay } from 'date-fns/constants';

import type { Translate } from '@/i18n/translate';
import type { ListingSummary, OfferPublic } from '@/services/apis/schema.generated';
import { hasTitle } from '@/utils/listings';
import { getFirstName } from '@/utils/users';

export function getAllItems(offer: OfferPublic): ListingSummary[] {
  return [offer.listing, ...offer.offeredListings];
}

export function getGivenItems(offer: OfferPublic): ListingSummary[] {
  return offer.direction === 'received' ? [offer.listing] : offer.offeredListings;
}

export function getReceivedItems(offer: OfferPublic): ListingSummary[] {
  return offer.direction === 'received' ? offer.offeredListings : [offer.listing];
}

export function areAllItemsActive(offer: OfferPublic): boolean {
  return getAllItems(offer).every((item) => item.status === 'active');
}

export function hasViewerConfirmed(offer: OfferPublic): boolean {
  return offer.direction === 'received' ? offer.completedByTo : offer.completedByFrom;
}

export function hasCounterpartConfirmed(offer: OfferPublic): boolean {
  return offer.direction === 'received' ? offer.completedByFrom : offer.completedByTo;
}

export function hasAnyoneConfirmed(offer: OfferPublic): boolean {
  return offer.completedByFrom || offer.completedByTo;
}

/** The first available title, followed by the number of further items. */
export function summarizeTitles(items: ListingSummary[], t: Translate): string {
  const title = items.find(hasTitle)?.title ?? t('offers.removedListing');
  return items.length > 1
    ? t('offers.summary.moreItems', { title, count: items.length - 1 })
    : title;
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
