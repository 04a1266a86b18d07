import { capture } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { navigateTo } from '../support/navigation';
import { failRequests, goOffline, stallRequests, stubResponse } from '../support/network';
import { setPreset } from '../support/presets';

const BAN_RESPONSE = { code: 'USER_BANNED', message: 'Forced by a test', banReason: 'scam' };

test('Settings and account deletion', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'Settings');
  await capture(page, 'settings');

  const deletionRow = page.getByRole('button', { name: t('settings.deletion.title') });
  await deletionRow.scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');

  await page.getByRole('button', { name: t('settings.signOut.action') }).click();
  await capture(page, 'settings-sign-out');

  await page.getByRole('button', { name: t('common.cancel') }).click();
  await deletionRow.click();
  await capture(page, 'account-deletion');

  await page.getByRole('button', { name: t('settings.deletion.action') }).click();
  await capture(page, 'account-deletion-confirm');
});

test('Help, Terms, Privacy and About', async ({ api, openApp }) => {
  const page = await openApp(await api.createUser());

  for (const routeName of ['Help', 'Terms', 'Privacy', 'About'] as const) {
    await navigateTo(page, routeName);
    await capture(page, routeName.toLowerCase());
  }
});

test('Help with an open topic', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'Help');
  await page.getByRole('button', { name: t('legal.help.meeting.title') }).click();
  await capture(page, 'help-topic');
});

test('Settings with notifications denied', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser(), {
    beforeLoad: (newPage) => setPreset(newPage, 'pushPermission', 'denied'),
  });
  await navigateTo(page, 'Settings');
  await expect(page.getByRole('button', { name: t('common.openSettings') })).toBeVisible();
  await capture(page, 'settings-notifications-denied');
});

test('Settings offline', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await navigateTo(page, 'Settings');
  await goOffline(page);
  await page.getByRole('switch', { name: t('settings.notifications.pushOffers') }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'settings-offline');
});

test('Blocked people', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const neighbor = await api.createUser({
    displayName: 'Abdurrahman Muzaffer Karaosmanoğlu-Yıldı',
  });
  await user.request('PUT', `/users/${neighbor.id}/block`);
  const page = await openApp(user);

  const restoreFailures = await failRequests(page, '/profile/blocked-users');
  await navigateTo(page, 'BlockedUsers');
  await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
  await capture(page, 'blocked-users-error');

  await restoreFailures();
  await page.getByRole('button', { name: t('common.retry') }).click();
  await expect(page.getByText(neighbor.displayName)).toBeVisible();
  await capture(page, 'blocked-users');

  await page.getByRole('button', { name: t('profile.unblock.action') }).click();
  await page.getByRole('button', { name: t('profile.unblock.action'), exact: true }).click();
  await expect(page.getByText(t('settings.blocked.emptyTitle'))).toBeVisible();
  await capture(page, 'blocked-users-empty');
});

test('Blocked people while loading and offline', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await stallRequests(page, '/profile/blocked-users');
  await navigateTo(page, 'BlockedUsers');
  await capture(page, 'blocked-users-loading');

  await goOffline(page);
  await expect(page.getByText(t('common.offlineMessage'))).toBeVisible();
  await capture(page, 'blocked-users-offline');
});

test('Banned while signed in', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser(), {
    beforeLoad: (newPage) => stubResponse(newPage, '/profile', BAN_RESPONSE, 403),
  });
  await expect(page.getByText(t('settings.banned.title'))).toBeVisible();
  await capture(page, 'banned');
});

test('Banned at sign-in', async ({ openApp, t }) => {
  const page = await openApp();
  await stubResponse(page, '/auth/google', BAN_RESPONSE, 403);
  await page.getByRole('button', { name: t('welcome.continueWithGoogle') }).click();
  await page.getByRole('button', { name: 'New user' }).click();
  await expect(page.getByText(t('settings.banned.title'))).toBeVisible();
  await capture(page, 'banned-signed-out');
});
