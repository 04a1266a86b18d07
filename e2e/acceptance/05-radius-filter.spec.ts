import { moveNorth } from '../support/api';
import { expect, test } from '../support/fixtures';

test('5. a 5 km radius shows the item 2 km away, not the one 8 km away, in list and map', async ({
  api,
  openApp,
}) => {
  const nearOwner = await api.createUser({ home: moveNorth(api.home, 2) });
  const farOwner = await api.createUser({ home: moveNorth(api.home, 8) });
  await Promise.all([
    nearOwner.createListing({ title: 'Near novel' }),
    farOwner.createListing({ title: 'Far novel' }),
  ]);
  const page = await openApp(await api.createUser());
  const nearListing = page.getByRole('button', { name: 'Near novel' });
  const farListing = page.getByRole('button', { name: 'Far novel' });
  await expect(farListing).toBeVisible();

  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await page.getByRole('button', { name: 'Show items' }).click();

  await expect(nearListing).toBeVisible();
  await expect(farListing).toHaveCount(0);

  const mapResponse = page.waitForResponse((response) => response.url().includes('/listings/map'));
  await page.getByRole('radio', { name: 'Map' }).click();
  await mapResponse;

  await expect(page.getByLabel('Map of nearby items')).toBeVisible();
  await expect(nearListing).toBeVisible();
  await expect(farListing).toHaveCount(0);
});
