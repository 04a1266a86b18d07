import { expect, test } from '../support/fixtures';
import { addPhoto, choosePhotoOption, photographItem } from '../support/listingForm';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests } from '../support/network';

test('a published listing goes live without a refresh', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await photographItem(page, t);

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'Your listing is live' })).toBeVisible();
});

test('"List another" reopens the camera and keeps the mode', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await photographItem(page, t);
  await page.getByRole('radio', { name: 'Give away' }).click();
  await page.getByRole('button', { name: 'Publish' }).click();

  await page.getByRole('button', { name: 'List another' }).click();
  await choosePhotoOption(page, 'book');

  await expect(page.getByRole('radio', { name: 'Give away' })).toBeChecked();
});

test('a draft whose upload failed is published after a restart', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const restoreUploads = await failRequests(page, '/media');
  await photographItem(page, t);
  await page.getByRole('textbox', { name: 'Title' }).fill('My own title');

  await restoreUploads();
  await page.reload();
  await openTab(page, 'MyProfile');
  await page.getByRole('button', { name: /My own title/ }).click();
  await expect(page.getByRole('button', { name: 'Category: Books' })).toBeVisible();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();

  await expect(page.getByRole('button', { name: 'List another' })).toBeVisible();
  await expect(page.getByText('My own title').last()).toBeVisible();
});

test('a new cover photo is saved first in an edited listing', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const listing = await user.createListing();
  const page = await openApp(user);
  await navigateTo(page, 'EditListing', { listingId: listing.id });

  await addPhoto(page, t, 'book');
  await page.getByRole('button', { name: 'Make photo 2 the cover' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(async () => (await user.getListing(listing.id)).photoUrls)
    .toEqual([expect.any(String), ...listing.photoUrls]);
});

test('changing only the condition keeps a listing active', async ({ api, openApp }) => {
  const user = await api.createUser();
  const listing = await user.createListing();
  const page = await openApp(user);
  await navigateTo(page, 'EditListing', { listingId: listing.id });

  await page.getByRole('radio', { name: 'Fair' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('Changes saved.', { exact: true })).toBeVisible();
  expect(await user.getListing(listing.id)).toMatchObject({ condition: 'fair', status: 'active' });
});

test('the owner of a rejected listing asks a person to review it', async ({ api, openApp }) => {
  await api.request('PUT', '/dev/model/moderation', { decision: 'reject', reason: 'weapons' });
  const user = await api.createUser();
  const listing = await user.createListing({ title: 'Hot glue gun', status: 'rejected' });
  const page = await openApp(user);
  await navigateTo(page, 'ListingDetail', { listingId: listing.id });

  await page.getByRole('button', { name: 'Ask a person to review' }).click();

  await expect(page.getByText('Waiting for a moderator').first()).toBeVisible();
});

test('an item listed from Make offer returns to the kept offer', async ({ api, openApp, t }) => {
  const owner = await api.createUser();
  const listing = await owner.createListing();
  const sender = await api.createUser();
  await sender.createListing();
  await api.request('PUT', '/dev/model/moderation', { availability: 'failing' });
  const page = await openApp(sender);
  const messageField = page.getByRole('textbox', { name: 'Message (optional)' });
  await navigateTo(page, 'MakeOffer', { listingId: listing.id });
  await messageField.fill('Would a book do?');

  await photographItem(page, t);
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('Under review')).toBeVisible();
  await expect(messageField).toHaveValue('Would a book do?');
});
