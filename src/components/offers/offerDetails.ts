import type { ListingSummary, OfferPublic } from '@/services/apis/schema.generated';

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
