import type { Page } from '@playwright/test';

import type { Translate } from '@/i18n/translate';

import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { failRequests, goOffline, stallRequests } from '../support/network';

async function signInAsNewUser(page: Page, t: Translate): Promise<void> {
  await page.getByRole('button', { name: t('welcome.continueWithGoogle') }).click();
  await page.getByRole('button', { name: 'New user' }).click();
}

test('Welcome', async ({ openApp, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('welcome.subtitle'))).toBeVisible();
  await capture(page, 'welcome');

  await failRequests(page, '/auth/google', 'SIGN_IN_UNAVAILABLE', 503);
  await signInAsNewUser(page, t);
  await expect(page.getByText(t('errors.SIGN_IN_UNAVAILABLE'))).toBeVisible();
  await capture(page, 'welcome-error');

  await stallRequests(page, '/auth/google');
  await signInAsNewUser(page, t);
  await capture(page, 'welcome-loading');
});

test('Welcome offline', async ({ openApp, t }) => {
  const page = await openApp();
  await expect(page.getByText(t('welcome.subtitle'))).toBeVisible();
  await goOffline(page);
  await signInAsNewUser(page, t);
  await expect(page.getByText(t('welcome.offline'))).toBeVisible();
  await capture(page, 'welcome-offline');
});

test('loading the profile', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const loadingPage = await openApp(user, {
    beforeLoad: (page) => stallRequests(page, '/profile'),
  });
  await expect(loadingPage.getByRole('progressbar')).toBeVisible();
  await capture(loadingPage, 'startup-loading');

  const errorPage = await openApp(user, { beforeLoad: (page) => failRequests(page, '/profile') });
  await expect(errorPage.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(errorPage, 'startup-error');
});

test('Profile setup with location', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn());
  const nameField = page.getByLabel(t('profileSetup.displayName'));
  await nameField.fill('Deniz Ö.');
  await capture(page, 'profile-setup');

  await nameField.fill('D');
  await page.getByRole('button', { name: t('profileSetup.submit') }).click();
  await expect(page.getByText(t('profileSetup.areaRequired'))).toBeVisible();
  await capture(page, 'profile-setup-invalid');

  await nameField.fill('Deniz Ö.');
  await page.getByRole('button', { name: t('areas.home.useLocation') }).click();
  await page.getByRole('button', { name: 'Allow (Kadıköy)' }).click();
  await expect(page.getByRole('radio', { name: 'Kadıköy' })).toBeChecked();
  await capture(page, 'profile-setup-located');

  await nameField.fill('Abdurrahman Muzaffer Karaosmanoğlu-Yıldı');
  await goOffline(page);
  await page.getByRole('button', { name: t('profileSetup.submit') }).click();
  await expect(page.getByText(t('common.offline')).first()).toBeVisible();
  await capture(page, 'profile-setup-offline-longest');
});

test('Profile setup with location denied', async ({ api, openApp, t }) => {
  const page = await openApp(await api.signIn());
  await page.getByLabel(t('profileSetup.displayName')).fill('Deniz Ö.');
  await page.getByRole('button', { name: t('areas.home.useLocation') }).click();
  await page.getByRole('button', { name: 'Deny' }).click();
  await page.getByRole('searchbox').fill('zzz');
  await capture(page, 'profile-setup-denied-no-results');

  await page.getByRole('searchbox').fill('kadi');
  await page.getByRole('radio', { name: 'Kadıköy' }).click();
  await capture(page, 'profile-setup-denied');

  await page.getByRole('radio', { name: t('areas.pickOnMap') }).click();
  await capture(page, 'profile-setup-map');
});
