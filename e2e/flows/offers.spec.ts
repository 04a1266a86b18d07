import { expect, test } from '../support/fixtures';
import { choosePhotoOption } from '../support/listingForm';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests } from '../support/network';
import { acceptOffer, createOffer, createSwapOffer } from '../support/offers';

test('a failed offer survives a restart, and is sent only on a tap', async ({ api, openApp }) => {
  const owner = await api.createUser();
  const stool = await owner.createListing({ title: 'Wooden stool', mode: 'donation' });
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'MakeOffer', { listingId: stool.id });
  await page.getByRole('textbox', { name: 'Message (optional)' }).fill('I can collect it today.');
  const restoreRequests = await failRequests(page, '/offers');
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByRole('alert')).toBeVisible();

  await restoreRequests();
  await page.reload();
  await openTab(page, 'Offers');
  await page.getByRole('radio', { name: 'Sent' }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  expect(await owner.request('GET', '/offers')).toMatchObject({ items: [] });
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect
    .poll(() => owner.request('GET', '/offers'))
    .toMatchObject({ items: [{ message: 'I can collect it today.' }] });
});

test('an item listed from Make offer can be offered after its review', async ({
  api,
  openApp,
  t,
}) => {
  const owner = await api.createUser();
  const chair = await owner.createListing({ title: 'Blue armchair' });
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'MakeOffer', { listingId: chair.id });
  await expect(page.getByText('Nothing to swap yet')).toBeVisible();

  await page.getByRole('button', { name: 'List an item' }).last().click();
  await page.getByRole('button', { name: t('device.photos.camera') }).click();
  await choosePhotoOption(page, 'book');
  await expect(page.getByRole('textbox', { name: 'Title' })).not.toBeEmpty();
  await page.getByRole('button', { name: 'Publish' }).click();
  await expect(page.getByRole('checkbox', { name: /Istanbul Stories/ })).toBeChecked();
  await page.getByRole('textbox', { name: 'Message (optional)' }).fill('Would a book do?');
  await page.getByRole('button', { name: 'Send offer' }).click();

  await expect
    .poll(() => owner.request('GET', '/offers'))
    .toMatchObject({ items: [{ message: 'Would a book do?' }] });
});

test('a counter-offer reaches the sender of the first offer', async ({ api, openApp }) => {
  const owner = await api.createUser();
  const sender = await api.createUser();
  await sender.createListing({ title: 'Film camera' });
  await createSwapOffer(sender, owner);
  const page = await openApp(owner);
  await openTab(page, 'Offers');

  await page.getByRole('button', { name: 'Ask for something else' }).click();
  await page.getByRole('radio', { name: 'Film camera' }).click();
  await page.getByRole('button', { name: 'Send counter-offer' }).click();

  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  expect(await sender.request('GET', '/offers')).toMatchObject({
    items: [
      { status: 'pending', listing: { title: 'Film camera' } },
      { status: 'declined', closeReason: 'countered' },
    ],
  });
});

test('after a cancellation, a declined neighbor asks again in one tap', async ({
  api,
  openApp,
}) => {
  const owner = await api.createUser();
  const declinedUser = await api.createUser();
  const stool = await owner.createListing({ mode: 'donation' });
  const declinedRequest = await createOffer(declinedUser, stool);
  const acceptedRequest = await acceptOffer(
    owner,
    await createOffer(await api.createUser(), stool),
  );
  const ownerPage = await openApp(owner);
  const declinedPage = await openApp(declinedUser);
  await navigateTo(ownerPage, 'Chat', { conversationId: acceptedRequest.conversationId });
  await navigateTo(declinedPage, 'Chat', { conversationId: declinedRequest.conversationId });

  await ownerPage.getByRole('button', { name: /The item is reserved/ }).click();
  await ownerPage.getByRole('button', { name: 'Cancel handover' }).click();
  await ownerPage.getByRole('button', { name: "They didn't show up" }).click();
  await ownerPage.getByRole('dialog').getByRole('button', { name: 'Cancel handover' }).click();
  await declinedPage.getByRole('button', { name: 'Ask again', exact: true }).click();

  await expect
    .poll(() => owner.request('GET', '/offers?status=pending'))
    .toMatchObject({ items: [{ fromUserId: declinedUser.id }] });
});
