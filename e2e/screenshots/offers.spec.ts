import type { Locator, Page } from '@playwright/test';

import type { ListingPublic } from '@/services/apis/schema.generated';

import type { TestApi, TestUser } from '../support/api';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { acceptOffer, completeOffer, createOffer, createSwapOffer } from '../support/offers';

const LONG_NAME = 'Muhammed Abdurrahman Küçükkaraosmanoğlu';
const LONG_TITLE =
  'Solid walnut extendable dining table with six hand-carved chairs and one cushion';
const LONG_MESSAGE = 'I have been looking for exactly this for months. '.repeat(10);

function getButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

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

test('Offers with the seeded offers', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await openTab(page, 'Offers');
  await expect(getButton(page, t('offers.actions.accept'))).toBeVisible();
  await capture(page, 'offers-received');

  await page.getByRole('radio', { name: t('offers.directions.sent') }).click();
  await expect(getButton(page, t('offers.actions.withdraw'))).toBeVisible();
  await capture(page, 'offers-sent');

  await page.getByRole('radio', { name: t('offers.directions.received') }).click();
  await page.getByText(t('offers.summary.pendingCount.donation', { count: 6 })).click();
  await expect(page.getByText('Just moved in.')).toBeVisible();
  await capture(page, 'listing-offers');

  await getButton(page, t('offers.actions.accept')).first().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'listing-offers-accept');
});

test('Offers without data', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const resumeRequests = await stallRequests(page, '/offers');
  await openTab(page, 'Offers');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'offers-loading');

  await resumeRequests();
  const restoreRequests = await failRequests(page, '/offers');
  await page.getByRole('radio', { name: t('offers.directions.sent') }).click();
  await expect(page.getByText(t('common.loadErrorTitle'))).toBeVisible();
  await capture(page, 'offers-error');

  await restoreRequests();
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('offers.empty.sent.title'))).toBeVisible();
  await capture(page, 'offers-sent-empty');

  await page.reload();
  await openTab(page, 'Offers');
  await expect(page.getByText(t('offers.empty.received.title'))).toBeVisible();
  await capture(page, 'offers-received-empty');
});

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

  await navigateTo(page, 'MakeOffer', { listingId: chair.id });
  await expect(page.getByText(t('offers.make.noItems'))).toBeVisible();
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

test('Counter-offer', async ({ api, openApp, t }) => {
  const { owner, sender, chair, tent } = await createMatchingListings(api);
  const offer = await createOffer(sender, chair, { offeredListings: [tent] });
  const offerWithoutChoice = await createSwapOffer(await api.createUser(), owner);
  const page = await openApp(owner);

  await navigateTo(page, 'CounterOffer', { offerId: offer.id });
  await page.getByRole('radio', { name: 'Bonsai' }).click();
  await capture(page, 'counter-offer');

  await navigateTo(page, 'CounterOffer', { offerId: offerWithoutChoice.id });
  await expect(page.getByText(t('offers.counter.emptyTitle'))).toBeVisible();
  await capture(page, 'counter-offer-empty');
});

test('the offer banner from pending to reviewed, with the longest text', async ({
  api,
  openApp,
  t,
}) => {
  const owner = await api.createUser();
  const sender = await api.createUser({ displayName: LONG_NAME });
  const [table, ...offeredListings] = await Promise.all([
    owner.createListing({ title: LONG_TITLE, photoName: 'desk' }),
    ...['tent', 'bonsai', 'tablet', 'skateboard', 'keyboard'].map((photoName) =>
      sender.createListing({ title: LONG_TITLE, photoName }),
    ),
  ]);
  const offer = await createOffer(sender, table, {
    offeredListings,
    message: 'All five for the table?',
  });
  const page = await openApp(owner);
  await openTab(page, 'Offers');
  await expect(getButton(page, t('offers.actions.accept'))).toBeVisible();
  await capture(page, 'offers-longest-text');

  await navigateTo(page, 'Chat', { conversationId: offer.conversationId });
  await expect(page.getByText('All five for the table?')).toBeVisible();
  await capture(page, 'offer-banner-pending');

  await acceptOffer(owner, offer);
  await page
    .getByRole('button', { name: t('offers.progress.reserved', { count: 6 }) })
    .last()
    .click();
  await capture(page, 'offer-items');

  await getButton(page, t('offers.actions.cancel.swap')).click();
  await expect(page.getByRole('dialog', { name: t('offers.cancel.reasonTitle') })).toBeVisible();
  await capture(page, 'offer-cancel-reasons');

  await getButton(page, t('offers.cancel.reasons.item_unavailable')).click();
  await expect(getButton(page, t('offers.cancel.keep'))).toBeVisible();
  await capture(page, 'offer-cancel-confirmation');

  await getButton(page, t('offers.cancel.keep')).click();
  await completeOffer([sender], offer);
  await expect(getButton(page, t('offers.actions.report'))).toBeVisible();
  await capture(page, 'offer-banner-waiting');

  await completeOffer([owner], offer);
  await expect(getButton(page, t('reviews.send'))).toBeVisible();
  await capture(page, 'review-longest-text');
});

test('Review', async ({ api, openApp, t }) => {
  const owner = await api.createUser({ displayName: 'Elif A.' });
  const sender = await api.createUser();
  const offer = await acceptOffer(owner, await createSwapOffer(sender, owner));
  await completeOffer([owner, sender], offer);
  const page = await openApp(sender);

  await page.getByRole('radio', { name: t('common.starCount', { count: 4 }) }).click();
  await capture(page, 'review-filled');

  await sender.request('POST', '/reviews', { offerId: offer.id, stars: 4 });
  await expect(getButton(page, t('common.done'))).toBeVisible();
  await capture(page, 'review-sent');
});
