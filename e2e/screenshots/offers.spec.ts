import { randomUUID } from 'node:crypto';

import { capture } from '../support/capture';
import { createChat, openChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';
import { acceptOffer, completeOffer, createOffer } from '../support/offers';

const LONG_NAME = 'Muhammed Abdurrahman Küçükkaraosmanoğlu';
const LONG_TITLE =
  'Solid walnut extendable dining table with six hand-carved chairs and one cushion';

test('Offers with the seeded offers', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await openTab(page, 'Offers');
  await expect(getButton(page, t('offers.actions.accept'))).toBeVisible();
  await capture(page, 'offers-received');

  await getButton(page, t('offers.actions.accept')).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'offer-accept');

  await getButton(page, t('common.notNow')).click();
  await getButton(page, t('offers.actions.decline')).click();
  await capture(page, 'offer-decline');
  await getButton(page, t('common.notNow')).click();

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

  await getButton(page, t('common.notNow')).click();
  await goOffline(page);
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await capture(page, 'listing-offers-offline');

  await openTab(page, 'Offers');
  await page.getByText(t('common.offlineBanner')).first().scrollIntoViewIfNeeded();
  await capture(page, 'offers-offline');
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

test("a listing's requests without data", async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await stallRequests(page, '/offers');
  await navigateTo(page, 'ListingOffers', { listingId: randomUUID() });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await capture(page, 'listing-offers-loading');

  await failRequests(page, '/offers');
  await navigateTo(page, 'ListingOffers', { listingId: randomUUID() });
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'listing-offers-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await getButton(page, t('common.retry')).click();
  await expect(page.getByText(t('offers.listingOffers.emptyTitle'))).toBeVisible();
  await capture(page, 'listing-offers-empty');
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

  await getButton(page, t('offers.actions.accept')).last().click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'offer-accept-longest-text');

  await getButton(page, t('offers.accept.action.swap')).click();
  await page
    .getByRole('button', { name: t('offers.progress.reserved', { count: 6 }) })
    .last()
    .click();
  await expect(page.getByRole('alert')).toBeHidden();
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

  await getButton(page, t('offers.actions.complete.swap')).last().click();
  await capture(page, 'offer-complete');

  await getButton(page, t('offers.complete.action')).click();
  await expect(getButton(page, t('reviews.send'))).toBeVisible();
  await capture(page, 'review-longest-text');
});

test('the offer banner of a request for an item that comes back', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const otherRequest = await createOffer(await api.createUser(), offer.listing);
  await acceptOffer(owner, otherRequest);
  const page = await openApp(requester);
  await openChat(page, offer);
  await expect(page.getByText(t('offers.statuses.declined'))).toBeVisible();
  await capture(page, 'offer-banner-declined');

  await owner.request('POST', `/offers/${otherRequest.id}/cancel`, { reason: 'no_show' });
  await expect(getButton(page, t('offers.actions.askAgain'))).toBeVisible();
  await capture(page, 'offer-banner-available-again');
});
