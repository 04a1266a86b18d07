import { capture } from '../support/capture';
import { createChat } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/locators';
import { navigateTo } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';
import { acceptOffer, completeOffer, createSwapOffer, getOffer } from '../support/offers';

test('Review of a swap', async ({ api, openApp, t }) => {
  const owner = await api.createUser({ displayName: 'Elif A.' });
  const sender = await api.createUser();
  const offer = await acceptOffer(owner, await createSwapOffer(sender, owner));
  await completeOffer([owner, sender], offer);
  const page = await openApp(sender);

  await getButton(page, t('reviews.send')).click();
  await expect(page.getByText(t('reviews.starsRequired'))).toBeVisible();
  await capture(page, 'review-invalid');

  await page.getByRole('radio', { name: t('common.starCount', { count: 4 }) }).click();
  await capture(page, 'review-filled');

  await sender.request('POST', '/reviews', { offerId: offer.id, stars: 4 });
  await expect(getButton(page, t('common.done'))).toBeVisible();
  await capture(page, 'review-sent');

  const closedOffer = { ...(await getOffer(sender, offer)), ownReviewStars: null };
  await stubResponse(page, '/offers/closed', closedOffer);
  await navigateTo(page, 'Review', { offerId: 'closed' });
  await expect(page.getByText(t('reviews.closed'))).toBeVisible();
  await capture(page, 'review-closed');

  await stallRequests(page, /stalled/);
  await navigateTo(page, 'Review', { offerId: 'stalled' });
  await capture(page, 'review-loading');

  await failRequests(page, /failed/);
  await navigateTo(page, 'Review', { offerId: 'failed' });
  await expect(getButton(page, t('common.retry'))).toBeVisible();
  await capture(page, 'review-error');
});

test('Review of a donation, offline and refused', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  await completeOffer([owner, requester], await acceptOffer(owner, offer));
  const page = await openApp(owner);
  await page.getByRole('radio', { name: t('common.starCount', { count: 5 }) }).click();
  await capture(page, 'review-donation');

  const goOnline = await goOffline(page);
  await expect(page.getByText(t('offers.offlineForm'))).toBeVisible();
  await capture(page, 'review-offline');

  await goOnline();
  await expect(page.getByText(t('offers.offlineForm'))).toBeHidden();
  await page.getByLabel(t('reviews.commentLabel')).fill('Write to elif@example.com');
  await getButton(page, t('reviews.send')).click();
  await expect(page.getByText(t('errors.CONTACT_DETAILS_NOT_ALLOWED')).first()).toBeVisible();
  await capture(page, 'review-contact-details');
});
