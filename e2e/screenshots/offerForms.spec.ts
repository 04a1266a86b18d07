import type { ListingPublic } from '@/services/apis/schema.generated';

import type { TestApi, TestUser } from '../support/api';
import { capture } from '../support/capture';
import { createChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { acceptOffer, createOffer, createSwapOffer } from '../support/offers';

const LONG_MESSAGE = 'I have been looking for exactly this for months. '.repeat(10);

/** An armchair whose owner has saved the sender's tent and would swap for books. */
async function createMatchingListings(
  api: TestApi,
): Promise<{ owner: TestUser; sender: TestUser; chair: ListingPublic; tent: ListingPublic }> {
  const owner = await api.createUser({ displayName: 'Elif A.' });
  const sender = await api.createUser({ displayName: 'Deniz Ö.' });
  const [chair, tent] = await Promise.all([
    owner.createListing({
      title: 'Blue armchair',
      photoName: 'armchair',
      desiredCategories: ['books'],
    }),
    sender.createListing({ title: 'Two-person tent', photoName: 'tent', category: 'sports' }),
    sender.createListing({ title: 'Istanbul Stories' }),
    sender.createListing({ title: 'Bonsai', photoName: 'bonsai', category: 'home_garden' }),
    sender.createListing({ title: 'Tablet', photoName: 'tablet', category: 'electronics' }),
  ]);
  await owner.request('PUT', `/favorites/${tent.id}`);
  return { owner, sender, chair, tent };
}

test('Make offer', async ({ api, openApp, t }) => {
  const { sender, chair } = await createMatchingListings(api);
  const title = `Camera ${sender.id.slice(0, 4)}`;
  await api.request('PUT', '/dev/model/moderation', { title, decision: 'needs_review' });
  await sender.createListing({
    title,
    photoName: 'instant-camera',
    category: 'other',
    status: 'pending_review',
  });
  const page = await openApp(sender);
  await navigateTo(page, 'MakeOffer', { listingId: chair.id });

  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await getButton(page, t('offers.make.send.swap')).click();
  await expect(page.getByText(t('errors.OFFER_ITEMS_REQUIRED'))).toBeVisible();
  await capture(page, 'make-offer-invalid');

  await page.getByRole('checkbox', { name: 'Two-person tent' }).click();
  await page
    .getByLabel(t('offers.messageLabel'))
    .fill('Hi! Used twice. I could meet Saturday morning.');
  await page.getByText(t('offers.youGet')).scrollIntoViewIfNeeded();
  await capture(page, 'make-offer-filled');

  await goOffline(page);
  await expect(page.getByText(t('offers.make.offline'))).toBeVisible();
  await capture(page, 'make-offer-offline');
});

test('Make offer without items, and a request', async ({ api, openApp, t }) => {
  const owner = await api.createUser({ displayName: 'Elif A.' });
  const chair = await owner.createListing({ title: 'Blue armchair', photoName: 'armchair' });
  const stool = await owner.createListing({
    title: 'Wooden stool',
    photoName: 'stool',
    mode: 'donation',
  });
  const page = await openApp(await api.createUser());

  await stallRequests(page, '/listings/stalled');
  await navigateTo(page, 'MakeOffer', { listingId: 'stalled' });
  await expect(page.getByText(t('offers.make.title.swap'))).toBeVisible();
  await capture(page, 'make-offer-loading');

  await failRequests(page, '/listings/failed');
  await navigateTo(page, 'MakeOffer', { listingId: 'failed' });
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'make-offer-error');

  await navigateTo(page, 'MakeOffer', { listingId: chair.id });
  await expect(page.getByText(t('offers.make.noItems.title'))).toBeVisible();
  await capture(page, 'make-offer-no-items');

  await navigateTo(page, 'MakeOffer', { listingId: stool.id });
  await expect(page.getByText(t('offers.make.freeHint'))).toBeVisible();
  await page.getByLabel(t('offers.messageLabel')).fill(LONG_MESSAGE);
  await capture(page, 'make-offer-request');

  await openTab(page, 'Offers');
  await page.getByRole('radio', { name: t('offers.directions.sent') }).click();
  await expect(page.getByText(t('offers.drafts.label'))).toBeVisible();
  await capture(page, 'offers-draft');
});

test('Make offer when no offer can be sent', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(requester);
  await navigateTo(page, 'MakeOffer', { listingId: offer.listingId });
  await expect(getButton(page, t('offers.make.openOffer.action'))).toBeVisible();
  await capture(page, 'make-offer-already-sent');

  const reservedOffer = await acceptOffer(
    owner,
    await createSwapOffer(await api.createUser(), owner),
  );
  await navigateTo(page, 'MakeOffer', { listingId: reservedOffer.listingId });
  await expect(page.getByText(t('offers.make.unavailable.title'))).toBeVisible();
  await capture(page, 'make-offer-unavailable');
});

test('Counter-offer', async ({ api, openApp, t }) => {
  const { owner, sender, chair, tent } = await createMatchingListings(api);
  const offer = await createOffer(sender, chair, { offeredListings: [tent] });
  const offerWithoutChoice = await createSwapOffer(await api.createUser(), owner);
  const page = await openApp(owner);

  await navigateTo(page, 'CounterOffer', { offerId: offer.id });
  await getButton(page, t('offers.counter.send')).click();
  await expect(page.getByText(t('offers.counter.chooseRequired'))).toBeVisible();
  await capture(page, 'counter-offer-invalid');

  await page.getByRole('radio', { name: 'Bonsai' }).click();
  await capture(page, 'counter-offer');

  const goOnline = await goOffline(page);
  await expect(page.getByText(t('offers.offlineForm'))).toBeVisible();
  await capture(page, 'counter-offer-offline');
  await goOnline();

  await navigateTo(page, 'CounterOffer', { offerId: offerWithoutChoice.id });
  await expect(page.getByText(t('offers.counter.emptyTitle'))).toBeVisible();
  await capture(page, 'counter-offer-empty');

  await stallRequests(page, /stalled/);
  await navigateTo(page, 'CounterOffer', { offerId: 'stalled' });
  await capture(page, 'counter-offer-loading');

  await failRequests(page, /failed/);
  await navigateTo(page, 'CounterOffer', { offerId: 'failed' });
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'counter-offer-error');
});
