import type { OwnListingPage } from '@/services/apis/schema.generated';

import { expect, test } from '../support/fixtures';
import { photographItem } from '../support/listingForm';

test('4. A listing whose description has a phone number is rejected with a reason', async ({
  api,
  openApp,
  t,
}) => {
  const user = await api.createUser();
  const page = await openApp(user);
  await photographItem(page, t);

  await page.getByRole('textbox', { name: 'Description' }).fill('Call me on 0532 000 00 00');
  await page.getByRole('button', { name: 'Publish' }).click();

  await expect(page.getByText('It contains a phone number.')).toBeVisible();
  const { items } = await user.request<OwnListingPage>('GET', '/profile/listings');
  expect(items).toMatchObject([{ status: 'rejected', moderationReason: 'phone_number' }]);
});
