import { randomUUID } from 'node:crypto';

import type { ListingCard, ListingPublic } from '@/services/apis/schema.generated';

import { KADIKOY } from '../support/api';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';

const LONGEST_TITLE =
  'Mid-century solid oak reading chair with washable blue covers and spare cushions';
const LONGEST_DESCRIPTION = 'Firm, comfortable and from a smoke-free home. '.repeat(21);

test("a neighbor's listing", async ({ api, openApp, t }) => {
  const viewer = await api.signIn('deniz');
  const { items } = await viewer.request<{ items: ListingCard[] }>(
    'GET',
    `/listings?lat=${KADIKOY.lat}&lng=${KADIKOY.lng}&mode=swap`,
  );
  const cards = items.filter(({ ownerId }) => ownerId !== viewer.id);
  const listings = await Promise.all(cards.map(({ id }) => viewer.getListing(id)));
  const listing = listings.find(({ viewerOffer }) => viewerOffer === null) as ListingPublic;
  const page = await openApp(viewer);

  async function openVariant(changes: Partial<ListingPublic>): Promise<void> {
    const id = randomUUID();
    await stubResponse(page, `/listings/${id}`, { ...listing, ...changes, id });
    await navigateTo(page, 'ListingDetail', { listingId: id });
  }

  await openVariant({
    desiredCategories: ['sports', 'books'],
    photoUrls: listings.slice(0, 4).flatMap(({ photoUrls }) => photoUrls.slice(0, 1)),
  });
  await expect(page.getByRole('button', { name: t('listing.detail.makeOffer') })).toBeVisible();
  await capture(page, 'listing-detail');

  await page.getByLabel(t('listing.detail.photo', { position: 1, total: 4 })).click();
  await expect(page.getByRole('button', { name: t('common.close') })).toBeVisible();
  await capture(page, 'photo-viewer');
  await page.getByRole('button', { name: t('common.close') }).click();

  await openVariant({ title: LONGEST_TITLE, description: LONGEST_DESCRIPTION, mode: 'donation' });
  await expect(page.getByRole('heading', { name: LONGEST_TITLE })).toBeVisible();
  await capture(page, 'listing-detail-longest');
  await page.getByText(listing.owner.displayName ?? '').scrollIntoViewIfNeeded();
  await capture(page, 'listing-detail-scrolled');

  await navigateTo(page, 'PhotoViewer', { photoUrls: ['/media/missing.jpg'], initialIndex: 0 });
  await expect(page.getByText(t('listing.detail.photoError'))).toBeVisible();
  await capture(page, 'photo-viewer-error');
  await page.getByRole('button', { name: t('common.close') }).click();

  await openVariant({ status: 'reserved' });
  await expect(page.getByText(t('listing.detail.unavailable.reserved'))).toBeVisible();
  await capture(page, 'listing-detail-reserved');

  const viewerOffer = { id: randomUUID(), conversationId: randomUUID(), isOfferedToViewer: false };
  await openVariant({ status: 'reserved', viewerOffer });
  await expect(page.getByText(t('listing.detail.reservedForViewer'))).toBeVisible();
  await capture(page, 'listing-detail-reserved-for-viewer');

  await openVariant({ isOwn: true, status: 'reserved', viewerOffer });
  await expect(page.getByText(t('listing.detail.reservedByOwner'))).toBeVisible();
  await capture(page, 'listing-detail-own-reserved');

  await openVariant({ isOwn: true, status: 'rejected', moderationReason: 'link', canAppeal: true });
  await expect(page.getByText(t('listingForm.rejectionReasons.link'))).toBeVisible();
  await capture(page, 'listing-detail-own-rejected');

  await openVariant({ isOwn: true, status: 'pending_review', isWaitingForModerator: true });
  await expect(page.getByText(t('listingForm.moderation.waiting.message'))).toBeVisible();
  await capture(page, 'listing-detail-own-waiting');

  await openVariant({ isOwn: true, status: 'paused', pendingOfferCount: 3 });
  await expect(page.getByText(t('listingForm.owner.resume.label'))).toBeVisible();
  await capture(page, 'listing-detail-own-paused');
  await page.getByRole('button', { name: t('common.delete') }).click();
  await capture(page, 'listing-detail-own-delete');
  await page.getByRole('button', { name: t('common.cancel') }).click();

  await openVariant({ viewerOffer: { ...viewerOffer, isOfferedToViewer: true } });
  await expect(page.getByText(t('listing.detail.viewReceivedOffer'))).toBeVisible();
  await capture(page, 'listing-detail-offered-to-viewer');

  await openVariant({ viewerOffer });
  await expect(page.getByRole('button', { name: t('listing.detail.viewOffer') })).toBeVisible();
  await goOffline(page);
  await capture(page, 'listing-detail-offer-offline');
});

test('an own listing, and the states without a listing', async ({ api, openApp, t }) => {
  const owner = await api.createUser();
  const listing = await owner.createListing();
  const page = await openApp(owner);

  await navigateTo(page, 'ListingDetail', { listingId: listing.id });
  await expect(page.getByRole('heading', { name: listing.title })).toBeVisible();
  await capture(page, 'listing-detail-own');

  await navigateTo(page, 'ListingDetail', { listingId: randomUUID() });
  await expect(page.getByText(t('listing.detail.gone.title'))).toBeVisible();
  await capture(page, 'listing-detail-gone');

  await failRequests(page, /^\/listings\//, 'LISTING_HIDDEN', 404);
  await navigateTo(page, 'ListingDetail', { listingId: randomUUID() });
  await expect(page.getByText(t('listing.detail.hidden.title'))).toBeVisible();
  await capture(page, 'listing-detail-hidden');

  await failRequests(page, /^\/listings\//);
  await navigateTo(page, 'ListingDetail', { listingId: randomUUID() });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'listing-detail-error');

  await stallRequests(page, /^\/listings\//);
  await navigateTo(page, 'ListingDetail', { listingId: randomUUID() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'listing-detail-loading');

  await goOffline(page);
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(page, 'listing-detail-offline-uncached');
});
