import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';
import type { ListingMode, OfferPublic } from '@/services/apis/schema.generated';

import type { TestUser } from './api';

type Identified = { id: string };

type OfferOptions = { offeredListings?: Identified[]; message?: string };

export function createOffer(
  sender: TestUser,
  listing: Identified,
  { offeredListings = [], message }: OfferOptions = {},
): Promise<OfferPublic> {
  return sender.request('POST', '/offers', {
    clientId: randomUUID(),
    listingId: listing.id,
    offeredListingIds: offeredListings.map(({ id }) => id),
    message,
  });
}

/** Lists a toolbox for `owner` and records for `sender`, who offers the records for the toolbox. */
export async function createSwapOffer(sender: TestUser, owner: TestUser): Promise<OfferPublic> {
  const [toolbox, records] = await Promise.all([
    owner.createListing({ title: 'Metal toolbox', photoName: 'toolbox' }),
    sender.createListing({ title: 'Jazz records', photoName: 'vinyl-records' }),
  ]);
  return createOffer(sender, toolbox, { offeredListings: [records] });
}

export function getOffer(user: TestUser, offer: Identified): Promise<OfferPublic> {
  return user.request('GET', `/offers/${offer.id}`);
}

export function acceptOffer(owner: TestUser, offer: Identified): Promise<OfferPublic> {
  return owner.request('POST', `/offers/${offer.id}/accept`);
}

/** Confirms an accepted offer as each of `users`. */
export async function completeOffer(users: TestUser[], offer: Identified): Promise<void> {
  for (const user of users) {
    await user.request('POST', `/offers/${offer.id}/complete`);
  }
}

async function tapAndConfirm(page: Page, label: string, confirmLabel: string): Promise<void> {
  await page.getByRole('button', { name: label, exact: true }).click();
  await page.getByRole('dialog').getByRole('button', { name: confirmLabel }).click();
}

export function tapAccept(page: Page, t: Translate, mode: ListingMode = 'swap'): Promise<void> {
  return tapAndConfirm(page, t('offers.actions.accept'), t(`offers.accept.action.${mode}`));
}

export function tapComplete(page: Page, t: Translate, mode: ListingMode = 'swap'): Promise<void> {
  return tapAndConfirm(page, t(`offers.actions.complete.${mode}`), t('offers.complete.action'));
}

export async function sendReview(page: Page, t: Translate, starCount: number): Promise<void> {
  await page.getByRole('radio', { name: t('common.starCount', { count: starCount }) }).click();
  await page.getByRole('button', { name: t('reviews.send') }).click();
}
