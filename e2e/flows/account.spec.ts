import type { Locator, Page } from '@playwright/test';

import { expect, test } from '../support/fixtures';
import { navigateTo, openTab } from '../support/navigation';

function getSignInButton(page: Page): Locator {
  return page.getByRole('button', { name: 'Continue with Google' });
}

test('signing out revokes the session and returns to Welcome', async ({ api, openApp }) => {
  const user = await api.createUser();
  const page = await openApp(user);
  await navigateTo(page, 'Settings');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(getSignInButton(page)).toBeVisible();
  expect((await user.send('GET', '/profile')).status).toBe(401);
});

test('deleting the account returns to Welcome', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'Settings');

  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();

  await expect(getSignInButton(page)).toBeVisible();
});

test('a listing link opens the listing after the sign-in', async ({ api, openApp }) => {
  const owner = await api.createUser();
  const listing = await owner.createListing({ title: 'Atlas of Anatolia' });
  await api.createUser({ accountName: 'deniz' });
  const page = await openApp(null, { path: `/listings/${listing.id}` });

  await getSignInButton(page).click();
  await page.getByRole('button', { name: 'Deniz' }).click();

  await expect(page.getByRole('heading', { name: 'Atlas of Anatolia' })).toBeVisible();
});

test('an edited name and avatar show on My profile', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());
  await openTab(page, 'MyProfile');
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await page.getByLabel('Display name').fill('Ada Kaya');
  await page.getByRole('button', { name: 'Add a profile photo' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'book', exact: true }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Ada Kaya' })).toBeVisible();
  await expect(page.locator('img[src*="/media/"]').first()).toBeVisible();
});

test("blocking a neighbor removes the neighbor's listings from Discover", async ({
  api,
  openApp,
}) => {
  const neighbor = await api.createUser({ displayName: 'Elif A.' });
  await neighbor.createListing({ title: 'Atlas of Anatolia' });
  const page = await openApp(await api.createUser());
  await expect(page.getByText('Atlas of Anatolia')).toBeVisible();

  await navigateTo(page, 'NeighborProfile', { userId: neighbor.id });
  await page.getByRole('button', { name: 'More' }).click();
  await page.getByRole('button', { name: 'Block' }).click();
  await page
    .getByRole('dialog', { name: 'Block Elif A.?' })
    .getByRole('button', { name: 'Block' })
    .click();
  await openTab(page, 'Discover');

  await expect(page.getByText('No items within 10 km')).toBeVisible();
});

test('two tabs of the preview keep separate data', async ({ api, openApp }) => {
  const firstTab = await openApp(await api.createUser());
  await navigateTo(firstTab, 'Settings');
  await firstTab.getByRole('radio', { name: 'Türkçe' }).click();

  const secondTab = await firstTab.context().newPage();
  await secondTab.goto('/');
  await navigateTo(secondTab, 'Settings');

  await expect(secondTab.getByRole('radio', { name: 'English' })).toBeChecked();
});
