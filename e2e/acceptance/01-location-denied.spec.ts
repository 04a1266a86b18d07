import { expect, test } from '../support/fixtures';

test('1. a new user who denies location picks a city and sees an empty Discover', async ({
  openApp,
}) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Continue with Google' }).click();
  await page.getByRole('button', { name: 'New user' }).click();

  await page.getByLabel('Display name').fill('Deniz Ö.');
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('button', { name: 'Deny' }).click();

  await expect(page.getByText('Location is off. Choose your area instead.')).toBeVisible();
  await page.getByRole('searchbox', { name: 'City or district' }).fill('izmir ');
  await page.getByRole('radio', { name: 'İzmir', exact: true }).click();
  await page.getByRole('button', { name: 'Start exploring' }).click();

  await expect(page.getByRole('button', { name: 'İzmir' })).toBeVisible();
  await expect(page.getByText('No items within 10 km')).toBeVisible();
});
