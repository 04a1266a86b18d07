import { expect, test } from '../support/fixtures';

test('6. an own active listing has no Make offer button', async ({ api, openApp }) => {
  const owner = await api.createUser();
  await owner.createListing({ title: 'Paperback novel' });
  const page = await openApp(owner);

  await page.getByRole('button', { name: /^Paperback novel.*Yours/ }).click();

  await expect(page.getByRole('heading', { name: 'Paperback novel' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Edit' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Make offer' })).toHaveCount(0);
});
