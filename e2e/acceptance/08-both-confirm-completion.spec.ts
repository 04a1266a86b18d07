import { expect, test } from '../support/fixtures';
import { navigateTo } from '../support/navigation';
import { acceptOffer, createSwapOffer, getOffer, tapComplete } from '../support/offers';

test('8. A swap completes only when both confirm, and then both see the Review screen', async ({
  api,
  openApp,
  t,
}) => {
  const owner = await api.createUser({ displayName: 'Ada K.' });
  const sender = await api.createUser({ displayName: 'Bora T.' });
  const offer = await acceptOffer(owner, await createSwapOffer(sender, owner));
  const ownerPage = await openApp(owner);
  const senderPage = await openApp(sender);
  await navigateTo(ownerPage, 'Chat', { conversationId: offer.conversationId });
  await navigateTo(senderPage, 'Chat', { conversationId: offer.conversationId });

  await tapComplete(ownerPage, t);

  await expect(ownerPage.getByText('Waiting for Bora to confirm')).toBeVisible();
  await expect(senderPage.getByText('Ada confirmed. Your turn!')).toBeVisible();
  expect(await getOffer(owner, offer)).toMatchObject({ status: 'accepted' });

  await tapComplete(senderPage, t);

  await expect(ownerPage.getByRole('heading', { name: 'How was it with Bora?' })).toBeVisible();
  await expect(senderPage.getByRole('heading', { name: 'How was it with Ada?' })).toBeVisible();
  expect(await getOffer(owner, offer)).toMatchObject({ status: 'completed' });
});
