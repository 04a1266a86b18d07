import { waitForCachedText } from '../support/cache';
import { createChat, FIRST_MESSAGE, getComposer, openChat, typeAndSend } from '../support/chat';
import { expect, test } from '../support/fixtures';
import { goOffline } from '../support/network';

test('10. in airplane mode Discover shows cached cards and a message is not sent', async ({
  api,
  openApp,
  t,
}) => {
  const { requester, offer } = await createChat(api);
  const page = await openApp(requester);
  const card = page.getByRole('button', { name: /^Paperback novel, Books/ });
  await expect(card).toBeVisible();
  await openChat(page, offer);
  await waitForCachedText(page, FIRST_MESSAGE);

  await goOffline(page);
  await page.goto('/');

  await expect(card).toBeVisible();
  await expect(page.getByText(t('discover.offlineBanner'))).toBeVisible();

  await openChat(page, offer);
  await typeAndSend(page, t, 'I can come today.');

  await expect(page.getByRole('alert')).toContainText("You're offline");
  await expect(getComposer(page, t)).toHaveValue('I can come today.');
});
