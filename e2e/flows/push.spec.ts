import { expect, test } from '../support/fixtures';
import { photographItem } from '../support/listingForm';
import { setPreset } from '../support/presets';

test('the device registers for push after the first listing', async ({ api, openApp, t }) => {
  const page = await openApp(await api.createUser());
  await photographItem(page, t);
  const registration = page.waitForResponse(
    (response) =>
      response.url().endsWith('/device-tokens') && response.request().method() === 'PUT',
  );

  await page.getByRole('button', { name: 'Publish' }).click();

  expect((await registration).status()).toBe(204);
});

test('the notification that launched the app opens its listing', async ({ api, openApp }) => {
  const owner = await api.createUser();
  const listing = await owner.createListing({ description: 'Opened from a notification.' });
  const launchData = JSON.stringify({ screen: 'listing', listingId: listing.id });

  const page = await openApp(await api.createUser(), {
    beforeLoad: (newPage) => setPreset(newPage, 'launchPushData', launchData),
  });

  await expect(page.getByText('Opened from a notification.')).toBeVisible();
});
