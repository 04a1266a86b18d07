import { randomUUID } from 'node:crypto';

import { KADIKOY } from '../support/api';
import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo, openTab } from '../support/navigation';
import { failRequests, goOffline, stallRequests } from '../support/network';

const LONGEST_NAME = 'Abdurrahman Muzaffer Karaosmanoğlu-Yıldı';
const LONGEST_TITLE =
  'Hand-carved walnut bookshelf with five adjustable shelves and two glazed doors';

test('My profile and Edit profile', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn('deniz'));
  await openTab(page, 'MyProfile');
  await expect(page.getByRole('radio', { name: t('listing.statuses.active') })).toBeVisible();
  await capture(page, 'my-profile');

  await page.getByRole('radio', { name: t('profile.sections.reviews') }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'my-profile-reviews');

  await page.getByRole('button', { name: t('profile.edit') }).click();
  await capture(page, 'edit-profile');

  await page.getByLabel(t('profileSetup.displayName')).fill(LONGEST_NAME);
  const goOnline = await goOffline(page);
  await expect(page.getByText(t('common.offlineForm'))).toBeVisible();
  await capture(page, 'edit-profile-offline');

  await goOnline();
  await page.getByRole('button', { name: t('common.back') }).click();
  await capture(page, 'edit-profile-discard');

  await page.getByRole('button', { name: t('common.unsavedChanges.discard') }).click();
  await page.getByRole('radio', { name: t('profile.sections.listings') }).click();
  await goOffline(page);
  await expect(page.getByText(t('common.offlineBanner')).last()).toBeVisible();
  await capture(page, 'my-profile-offline');
});

test('Edit profile with an invalid name, then saved', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser({ home: KADIKOY }));
  await openTab(page, 'MyProfile');
  await page.getByRole('radio', { name: t('profile.sections.reviews') }).click();
  await expect(page.getByText(t('profile.noReviewsTitle'))).toBeVisible();
  await capture(page, 'my-profile-no-reviews');

  await page.getByRole('button', { name: t('profile.edit') }).click();
  const nameField = page.getByLabel(t('profileSetup.displayName'));
  const saveButton = page.getByRole('button', { name: t('common.save'), exact: true });
  await nameField.fill('A');
  await saveButton.click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'edit-profile-invalid');

  await nameField.fill('Ada Kaya');
  await saveButton.click();
  await expect(page.getByText(t('profile.saved'))).toBeVisible();
  await capture(page, 'my-profile-saved');
});

test('My profile without data', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const restoreFailures = await failRequests(page, '/profile/listings');
  await stallRequests(page, /\/reviews$/);
  await openTab(page, 'MyProfile');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'my-profile-error');

  await restoreFailures();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(t('profile.own.noListingsTitle'))).toBeVisible();
  await capture(page, 'my-profile-empty');

  await page.getByRole('radio', { name: t('profile.sections.reviews') }).click();
  await capture(page, 'my-profile-loading');
});

test('My profile with the longest text', async ({ api, openApp }) => {
  const user = await api.createUser({ displayName: LONGEST_NAME, areaName: 'Mustafakemalpaşa' });
  await user.createListing({
    title: LONGEST_TITLE,
    description: 'Call 0532 123 45 67',
    status: 'rejected',
  });
  const page = await openApp(user);
  await openTab(page, 'MyProfile');
  await expect(page.getByRole('button', { name: 'Hand-carved' })).toBeVisible();
  await capture(page, 'my-profile-longest');
});

test("a neighbor's profile", async ({ api, openApp, t }) => {
  const neighbor = await api.signIn('elif');
  const page = await openApp(await api.createUser({ home: KADIKOY }));
  await navigateTo(page, 'NeighborProfile', { userId: neighbor.id });
  await expect(page.getByRole('radio', { name: t('profile.sections.reviews') })).toBeVisible();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'neighbor-profile');

  await page.getByRole('radio', { name: t('profile.sections.reviews') }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await capture(page, 'neighbor-profile-reviews');

  await page.getByRole('button', { name: t('common.more'), exact: true }).click();
  await capture(page, 'neighbor-profile-actions');

  const blockButton = page.getByRole('button', { name: t('profile.block.action'), exact: true });
  await blockButton.click();
  await expect(page.getByText(t('profile.block.message'))).toBeVisible();
  await capture(page, 'neighbor-profile-block');

  await blockButton.click();
  await expect(page.getByText(t('profile.neighbor.blockedTitle'))).toBeVisible();
  await capture(page, 'neighbor-profile-blocked');
});

test("a neighbor's profile without data", async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  const neighbor = await api.createUser({ displayName: LONGEST_NAME });
  await navigateTo(page, 'NeighborProfile', { userId: neighbor.id });
  await expect(page.getByText(t('profile.neighbor.noListingsTitle'))).toBeVisible();
  await capture(page, 'neighbor-profile-empty');

  await navigateTo(page, 'NeighborProfile', { userId: randomUUID() });
  await expect(page.getByText(t('profile.neighbor.unavailableTitle'))).toBeVisible();
  await capture(page, 'neighbor-profile-unavailable');

  await failRequests(page, /^\/users\//);
  await navigateTo(page, 'NeighborProfile', { userId: randomUUID() });
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'neighbor-profile-error');

  await stallRequests(page, /^\/users\//);
  await navigateTo(page, 'NeighborProfile', { userId: randomUUID() });
  await capture(page, 'neighbor-profile-loading');

  await goOffline(page);
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(page, 'neighbor-profile-offline');
});
