import { expect, test } from '../support/fixtures';
import { acceptOffer, completeOffer, createSwapOffer, sendReview } from '../support/offers';

test('9. A review raises the rating count by 1, and a second one is refused', async ({
  api,
  openApp,
  t,
}) => {
  const owner = await api.createUser({ displayName: 'Ada K.' });
  const sender = await api.createUser({ displayName: 'Bora T.' });
  const offer = await acceptOffer(owner, await createSwapOffer(sender, owner));
  await completeOffer([owner, sender], offer);

  const page = await openApp(sender);
  await sendReview(page, t, 4);
  await expect(page.getByText('Thanks for your review!')).toBeVisible();
  const secondResponse = await sender.send('POST', '/reviews', { offerId: offer.id, stars: 1 });

  expect(await secondResponse.json()).toMatchObject({ code: 'REVIEW_EXISTS' });
  expect(await owner.request('GET', '/profile')).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
});
