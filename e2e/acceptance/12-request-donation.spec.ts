import { expect, test } from '../support/fixtures';

test('12. Requesting a donation creates an offer without items and opens a chat', async ({
  api,
  openApp,
}) => {
  const owner = await api.createUser();
  await owner.createListing({ title: 'Wooden stool', mode: 'donation' });
  const page = await openApp(await api.createUser());

  await page.getByRole('button', { name: /^Wooden stool/ }).click();
  await page.getByRole('button', { name: 'Request item' }).click();
  await page.getByRole('textbox', { name: 'Message (optional)' }).fill('I can collect it today.');
  await page.getByRole('button', { name: 'Send request' }).click();

  await expect(page.getByRole('textbox', { name: 'Message', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Withdraw' })).toBeVisible();
  expect(await owner.request('GET', '/offers')).toMatchObject({
    items: [{ status: 'pending', offeredListingIds: [], message: 'I can collect it today.' }],
  });
});
