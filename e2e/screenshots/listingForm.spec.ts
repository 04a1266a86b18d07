import type { Page } from '@playwright/test';

import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { addPhoto, choosePhotoOption, photographItem } from '../support/listingForm';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';

const LONGEST_TITLE =
  'El yapımı ceviz ağacından, oymalı ve çekmeceli antika çalışma masası ve sandalye';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

test('create listing', async ({ api, openApp, t }) => {
  await api.request('PUT', '/dev/model/moderation', { availability: 'failing' });
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'CreateListing');
  await expect(page.getByText(t('listingForm.firstPhoto.title'))).toBeVisible();
  await capture(page, 'create-listing-first-photo');

  await pressButton(page, t('device.photos.gallery'));
  await choosePhotoOption(page, 'Deny permission');
  await expect(page.getByText(t('device.photos.galleryDenied.title'))).toBeVisible();
  await capture(page, 'create-listing-gallery-denied');
  await pressButton(page, t('common.notNow'));

  await pressButton(page, t('device.photos.camera'));
  await choosePhotoOption(page, 'instant-camera');
  await expect(page.getByText(t('listingForm.ai.badge'))).toBeVisible();
  await capture(page, 'create-listing-prefilled');

  await page.getByRole('button', { name: t('listingForm.desiredCategories.label') }).click();
  await page
    .getByRole('checkbox', { name: t('listing.categories.books') })
    .last()
    .click();
  await page
    .getByRole('checkbox', { name: t('listing.categories.sports') })
    .last()
    .click();
  await capture(page, 'create-listing-desired-categories');
  await pressButton(page, t('common.done'));
  await page.getByText(t('areas.home.privacy')).scrollIntoViewIfNeeded();
  await capture(page, 'create-listing-options');

  await pressButton(page, t('listingForm.create.publish'));
  await expect(page.getByText(t('listingForm.moderation.pending.message'))).toBeVisible();
  await capture(page, 'create-listing-under-review');

  await api.request('DELETE', '/dev/model');
  await pressButton(page, t('listingForm.published.listAnother'));
  await choosePhotoOption(page, 'cactus');
  await pressButton(page, t('listingForm.create.publish'));
  await expect(page.getByText(t('listingForm.moderation.passed.title'))).toBeVisible();
  await capture(page, 'create-listing-live');
});

test('create listing with the AI slow, then skipped', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await stallRequests(page, '/listings/ai-draft');
  await photographItem(page, t, 'instant-camera');
  await expect(page.getByText(t('listingForm.photos.cover'), { exact: true })).toBeVisible();
  await capture(page, 'create-listing-ai-filling');

  await pressButton(page, t('listingForm.ai.skip'));
  await pressButton(page, t('listingForm.create.publish'));
  await expect(page.getByText(t('listingForm.errors.category'))).toBeVisible();
  await expect(page.getByRole('textbox', { name: t('listingForm.fields.title') })).toBeFocused();
  await capture(page, 'create-listing-invalid');

  await page.getByRole('button', { name: `${t('listingForm.fields.category')}:` }).click();
  await capture(page, 'create-listing-categories');
  await page.getByRole('radio', { name: t('listing.categories.books') }).click();
  await page.getByRole('textbox', { name: t('listingForm.fields.title') }).fill(LONGEST_TITLE);
  await page
    .getByRole('textbox', { name: t('listingForm.fields.description') })
    .fill('0532 000 00 00');
  await pressButton(page, t('listingForm.create.publish'));
  await expect(page.getByText(t('listingForm.rejectionReasons.phone_number'))).toBeVisible();
  await capture(page, 'create-listing-rejected');
});

test('create listing with the AI failing', async ({ api, openApp, t }) => {
  await api.request('PUT', '/dev/model/draft', { availability: 'failing' });
  const page = await openApp(await api.createUser());
  await photographItem(page, t, 'instant-camera');
  await expect(page.getByText(t('errors.AI_UNAVAILABLE'))).toBeVisible();
  await capture(page, 'create-listing-ai-failed');

  await page.getByRole('button', { name: t('device.photos.add') }).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'create-listing-photo-source');
});

test('create listing on a bad network', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await photographItem(page, t, 'tent');
  await expect(page.getByText(t('listingForm.ai.badge'))).toBeVisible();
  await stallRequests(page, '/media');
  await addPhoto(page, t, 'suitcase');
  await expect(page.getByRole('progressbar', { name: /2/ })).toBeVisible();
  await capture(page, 'create-listing-uploading');

  await failRequests(page, '/media');
  await addPhoto(page, t, 'toolbox');
  await expect(page.getByText(t('listingForm.errors.upload'))).toBeVisible();
  await capture(page, 'create-listing-upload-failed');

  await goOffline(page);
  await expect(page.getByText(t('listingForm.create.offline'))).toBeVisible();
  await capture(page, 'create-listing-offline');

  await pressButton(page, t('listingForm.drafts.discard.label'));
  await capture(page, 'create-listing-discard');
  await pressButton(page, t('common.cancel'));

  await openTab(page, 'MyProfile');
  await expect(page.getByText(t('listingForm.drafts.continue'))).toBeVisible();
  await expect(page.getByText(t('listingForm.create.title'), { exact: true })).toHaveCount(0);
  await capture(page, 'my-profile-drafts');
});

test('edit listing', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const photoNames = ['desk', 'black-chair', 'white-chair', 'stool', 'bedside-table', 'armchair'];
  const listing = await user.createListing({
    title: LONGEST_TITLE,
    description: 'Sağlam ve bakımlı. '.repeat(60).slice(0, 1000),
    category: 'home_garden',
    photoUrls: await Promise.all(photoNames.map((name) => user.uploadPhoto(name))),
  });
  const path = `/listings/${listing.id}`;
  const page = await openApp(user);

  async function reopenScreen(): Promise<void> {
    await openTab(page, 'Discover');
    await expect(page.getByText(t('listingForm.edit.title'))).toBeHidden();
    await navigateTo(page, 'EditListing', { listingId: listing.id });
  }

  await failRequests(page, path, 'FORBIDDEN', 403);
  await reopenScreen();
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'edit-listing-error');

  await stubResponse(page, path, listing);
  await pressButton(page, t('common.retry'));
  await expect(page.getByText(t('listingForm.photos.coverHint'))).toBeVisible();
  await capture(page, 'edit-listing-longest');

  await stubResponse(page, path, { ...listing, status: 'rejected', moderationReason: 'link' });
  await reopenScreen();
  await expect(page.getByText(t('listingForm.rejectionReasons.link'))).toBeVisible();
  await capture(page, 'edit-listing-rejected');

  await stubResponse(page, path, { ...listing, status: 'reserved' });
  await reopenScreen();
  await expect(page.getByText(t('listingForm.edit.locked.title'))).toBeVisible();
  await capture(page, 'edit-listing-locked');
});

test('edit listing offline, with unsaved changes', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const listing = await user.createListing();
  const page = await openApp(user);
  await navigateTo(page, 'EditListing', { listingId: listing.id });
  await page.getByRole('textbox', { name: t('listingForm.fields.title') }).fill('Istanbul Stories');
  await goOffline(page);
  await expect(page.getByText(t('common.offlineForm'))).toBeVisible();
  await capture(page, 'edit-listing-offline');

  await pressButton(page, t('common.back'));
  await expect(page.getByRole('dialog')).toBeVisible();
  await capture(page, 'edit-listing-unsaved');
});

test('edit listing while it loads', async ({ api, openApp }) => {
  const user = await api.createUser();
  const listing = await user.createListing();
  const page = await openApp(user);
  await stallRequests(page, `/listings/${listing.id}`);

  await navigateTo(page, 'EditListing', { listingId: listing.id });

  await expect(page.getByRole('progressbar').last()).toBeVisible();
  await capture(page, 'edit-listing-loading');
});
