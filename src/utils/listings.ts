import type { Translate } from '@/i18n/translate';

/** The API sends an empty title for a listing that a moderator removed. */
export function hasTitle(listing: { title: string }): boolean {
  return listing.title !== '';
}

export function getListingTitle(listing: { title: string }, t: Translate): string {
  return hasTitle(listing) ? listing.title : t('offers.removedListing');
}
