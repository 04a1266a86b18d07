import { expect, test } from '../support/fixtures';
import { banUser } from '../support/moderation';
import { navigateTo, openTab } from '../support/navigation';

test('a reported listing is removed by a moderator', async ({ api, openApp }) => {
  const owner = await api.createUser({ displayName: 'Burak S.' });
  const reporter = await api.createUser();
  const listing = await owner.createListing({ title: 'Suspicious laptop' });
  const reporterPage = await openApp(reporter);

  await reporterPage.getByRole('button', { name: /Suspicious laptop/ }).click();
  await reporterPage.getByRole('button', { name: 'Report listing' }).click();
  await reporterPage.getByRole('radio', { name: /Scam/ }).click();
  await reporterPage.getByLabel('Note (optional)').fill('He asked for a deposit.');
  await reporterPage.getByRole('button', { name: 'Send report' }).click();
  await expect(reporterPage.getByText('Thank you. A moderator will take a look.')).toBeVisible();

  const moderatorPage = await openApp(await api.signIn('moderator'));
  await openTab(moderatorPage, 'MyProfile');
  await moderatorPage.getByRole('button', { name: /Admin queue/ }).click();
  await expect(moderatorPage.getByText('He asked for a deposit.')).toBeVisible();
  await moderatorPage.getByRole('button', { name: 'Remove' }).click();
  const sheet = moderatorPage.getByRole('dialog', { name: 'Remove this listing?' });
  await sheet.getByRole('radio', { name: 'Scam' }).click();
  await sheet.getByRole('button', { name: 'Remove' }).click();

  await expect(moderatorPage.getByText('No open reports')).toBeVisible();
  expect((await reporter.send('GET', `/listings/${listing.id}`)).status).toBe(404);
});

test("a moderator's approval reaches the waiting owner without a refresh", async ({
  api,
  openApp,
}) => {
  const title = 'Boxing gloves with a worn logo';
  await api.request('PUT', '/dev/model/moderation', { title, decision: 'needs_review' });
  const owner = await api.createUser();
  const listing = await owner.createListing({ title, status: 'pending_review' });
  const ownerPage = await openApp(owner);
  await navigateTo(ownerPage, 'ListingDetail', { listingId: listing.id });
  await expect(ownerPage.getByText('Waiting for a moderator').first()).toBeVisible();

  const moderatorPage = await openApp(await api.signIn('moderator'));
  await navigateTo(moderatorPage, 'AdminQueue');
  await moderatorPage.getByRole('radio', { name: /Flagged/ }).click();
  // The queue is oldest first, and other tests may have left listings in it.
  await moderatorPage.getByRole('button', { name: 'Approve' }).last().click();

  await expect(ownerPage.getByRole('button', { name: 'Pause' })).toBeVisible();
});

test('a ban takes effect on an open app at once', async ({ api, openApp, t }) => {
  const user = await api.createUser();
  const page = await openApp(user);
  await expect(page.getByRole('tab').first()).toBeVisible();

  await banUser(api, user, 'spam');

  await expect(page.getByText(t('admin.reasons.spam'))).toBeVisible();
});

test('a ban is lifted from the history', async ({ api, openApp }) => {
  const user = await api.createUser({ displayName: 'Tolga R.' });
  await banUser(api, user);
  const page = await openApp(await api.signIn('moderator'));
  await navigateTo(page, 'AdminQueue');

  await page.getByRole('button', { name: 'Moderation history' }).click();
  await page.getByRole('button', { name: 'Lift ban, Tolga R.' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Lift ban' }).click();

  await expect(page.getByText('Lifted a ban')).toBeVisible();
  expect((await user.send('GET', '/profile')).status).toBe(200);
});
