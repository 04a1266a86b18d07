import { expect, test } from '../support/fixtures';
import { photographItem } from '../support/listingForm';

test('3. A failing AI service gives a toast and an empty, editable form', async ({
  api,
  openApp,
  t,
}) => {
  await api.request('PUT', '/dev/model/draft', { availability: 'failing' });
  const page = await openApp(await api.createUser());
  const titleField = page.getByRole('textbox', { name: 'Title' });

  await photographItem(page, t);

  await expect(page.getByText("We couldn't fill this in for you.")).toBeVisible();
  await expect(titleField).toHaveValue('');
  await expect(page.getByRole('textbox', { name: 'Description' })).toHaveValue('');
  await expect(page.getByRole('button', { name: 'Category: Choose a category' })).toBeVisible();

  await titleField.fill('Cookbook');

  await expect(titleField).toHaveValue('Cookbook');
});
