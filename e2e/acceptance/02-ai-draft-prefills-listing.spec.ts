import { expect, test } from '../support/fixtures';
import { photographItem } from '../support/listingForm';

test('2. A photographed book is prefilled, and shows "Under review" after submission', async ({
  api,
  openApp,
  t,
}) => {
  // Without a verdict, the listing stays under review for as long as the test looks.
  await api.request('PUT', '/dev/model/moderation', { availability: 'failing' });
  const page = await openApp(await api.createUser());

  await photographItem(page, t, 'book');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(/Istanbul Stories/);
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue(/Short stories/);
  await expect(page.getByRole('button', { name: 'Category: Books' })).toBeVisible();

  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByRole('heading', { name: 'Under review' })).toBeVisible();
});
