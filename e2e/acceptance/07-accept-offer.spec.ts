import { randomUUID } from 'node:crypto';

import { expect, test } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { createOffer, createSwapOffer, getOffer } from '../support/offers';

test('7. Accepting an offer reserves both listings, declines the others and sends a push', async ({
  api,
  openApp,
}) => {
  const owner = await api.createUser({ displayName: 'Ada K.' });
  const sender = await api.createUser({ displayName: 'Bora T.' });
  const rival = await api.createUser({ displayName: 'Cem Y.' });
  const token = `ExponentPushToken[${randomUUID()}]`;
  await sender.request('PUT', '/device-tokens', { token, platform: 'ios' });
  const offer = await createSwapOffer(sender, owner);
  const rivalOffer = await createOffer(rival, offer.listing, {
    offeredListings: [await rival.createListing()],
  });

  const page = await openApp(owner);
  await openTab(page, 'Offers');
  await page.getByRole('button', { name: /Metal toolbox.*2 offers/ }).click();
  // The newest offer is first, so the sender's is last.
  await page.getByRole('button', { name: 'Accept', exact: true }).last().click();
  const dialog = page.getByRole('dialog', { name: 'Swap with Bora?' });
  await expect(dialog).toContainText('will close, including 1 you received.');
  await dialog.getByRole('button', { name: 'Accept offer' }).click();

  await page
    .getByRole('button', { name: /Both items are reserved/ })
    .last()
    .click();
  await expect(page.getByRole('button', { name: /Metal toolbox.*Reserved/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Jazz records.*Reserved/ })).toBeVisible();
  expect(await getOffer(rival, rivalOffer)).toMatchObject({ status: 'declined' });
  await expect
    .poll(() => api.request('GET', `/dev/pushes?token=${encodeURIComponent(token)}`))
    .toMatchObject([{ title: 'Metal toolbox', body: expect.stringContaining('accepted') }]);
});
