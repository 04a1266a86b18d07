import {
  createChat,
  FIRST_MESSAGE,
  getComposer,
  getMessageList,
  longPressMessage,
  openChat,
  sendTexts,
  SocketProxy,
  typeAndSend,
} from '../support/chat';
import { expect, test } from '../support/fixtures';
import { openTab } from '../support/navigation';
import { goOffline } from '../support/network';
import { acceptOffer } from '../support/offers';

test('two neighbors chat live, and a message goes from sent to read', async ({
  api,
  openApp,
  t,
}) => {
  const { owner, requester, offer } = await createChat(api);
  const [ownerPage, requesterPage] = await Promise.all([openApp(owner), openApp(requester)]);
  await openChat(requesterPage, offer);
  await expect(getMessageList(requesterPage)).toContainText(t('chat.status.sent'));

  await openChat(ownerPage, offer);
  await expect(getMessageList(requesterPage)).toContainText(t('chat.status.read'));
  await typeAndSend(ownerPage, t, 'Yes, come by at six 🌱');

  await expect(getMessageList(requesterPage)).toContainText('Yes, come by at six 🌱');
  await expect(getMessageList(ownerPage)).toContainText(t('chat.status.read'));
});

test("a sent photo appears on the neighbor's phone", async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const [ownerPage, requesterPage] = await Promise.all([openApp(owner), openApp(requester)]);
  await Promise.all([openChat(ownerPage, offer), openChat(requesterPage, offer)]);

  await ownerPage.getByRole('button', { name: t('chat.composer.addPhoto') }).click();
  await ownerPage.getByRole('button', { name: /gallery/ }).click();
  await ownerPage.getByRole('button', { name: 'book', exact: true }).click();

  const photo = getMessageList(requesterPage).locator('img');
  await expect
    .poll(() => photo.evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(0);
});

test('a long press copies the text of a message', async ({ api, openApp, t }) => {
  const { owner, offer } = await createChat(api);
  const page = await openApp(owner);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await openChat(page, offer);

  await longPressMessage(page, FIRST_MESSAGE);
  await page.getByRole('button', { name: t('chat.messageMenu.copy') }).click();

  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(FIRST_MESSAGE);
});

test("the neighbor's acceptance appears in the open chat", async ({ api, openApp }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(requester);
  await openChat(page, offer);

  await acceptOffer(owner, offer);

  await expect(getMessageList(page)).toContainText('Deniz accepted your request');
});

test('the tab badge counts a message that arrives', async ({ api, openApp }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(owner);
  const chatsTab = page.getByRole('tab', { name: /Chats/ });
  await expect(chatsTab).toContainText('1');

  await sendTexts(requester, offer, ['Hello again']);

  await expect(chatsTab).toContainText('2');
});

test('reading a chat opened from a push clears the tab and icon badges', async ({
  api,
  openApp,
  t,
}) => {
  const { owner, offer } = await createChat(api);
  const page = await openApp(owner);
  const getIconBadgeCount = () => page.evaluate('window.fakePushService?.badgeCount');
  await expect.poll(getIconBadgeCount).toBe(1);

  const pushData = { screen: 'chat', conversationId: offer.conversationId };
  await page.evaluate(`window.fakePushService.tap(${JSON.stringify(pushData)})`);

  await expect.poll(getIconBadgeCount).toBe(0);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await expect(page.getByRole('tab', { name: /Chats/ })).toHaveText('Chats');
});

test('messages missed while disconnected appear once each after reconnecting', async ({
  api,
  openApp,
}) => {
  const { owner, requester, offer } = await createChat(api);
  const proxy = new SocketProxy();
  const page = await openApp(owner, { beforeLoad: proxy.install });
  await openChat(page, offer);

  await proxy.disconnect();
  await sendTexts(requester, offer, ['Missed 1', 'Missed 2', 'Missed 3']);
  proxy.restore();

  await expect(getMessageList(page).getByText(/^Missed/)).toHaveText([
    'Missed 3',
    'Missed 2',
    'Missed 1',
  ]);
});

test('a cached chat catches up when it is reopened', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const proxy = new SocketProxy();
  const page = await openApp(owner, { beforeLoad: proxy.install });
  await openChat(page, offer);
  await page.getByRole('button', { name: t('common.back'), exact: true }).click();
  await proxy.disconnect();
  await sendTexts(requester, offer, ['Missed 1', 'Missed 2', 'Missed 3']);

  await openTab(page, 'Chats');
  await page.getByRole('button', { name: /Elif A\./ }).click();

  await expect(getMessageList(page).getByText(/^Missed/)).toHaveCount(3);
});

test('text typed offline is kept, and is sent once back online', async ({ api, openApp, t }) => {
  const { owner, offer } = await createChat(api);
  const page = await openApp(owner);
  await openChat(page, offer);
  const goOnline = await goOffline(page);

  await typeAndSend(page, t, 'See you at six');
  await expect(page.getByRole('alert')).toContainText(t('errors.OFFLINE'));
  await expect(getComposer(page, t)).toHaveValue('See you at six');
  await goOnline();

  await expect(async () => {
    await page.getByRole('button', { name: t('chat.composer.send'), exact: true }).click();
    expect(await getComposer(page, t).inputValue()).toBe('');
  }).toPass();
  await expect(getMessageList(page)).toContainText(t('chat.status.sent'));
});

test('a message whose confirmation was lost is not doubled', async ({ api, openApp, t }) => {
  const { owner, requester, offer } = await createChat(api);
  const proxy = new SocketProxy();
  const page = await openApp(owner, { beforeLoad: proxy.install });
  await openChat(page, offer);
  await sendTexts(requester, offer, ['Connected?']);
  await expect(getMessageList(page)).toContainText('Connected?');
  proxy.dropEvents();
  await typeAndSend(page, t, 'Only once');
  await expect
    .poll(() => requester.request('GET', '/profile/unread-counts'))
    .toMatchObject({ unreadMessageCount: 1 });
  await proxy.disconnect();
  await expect(getMessageList(page)).toContainText(t('chat.status.failed'));

  proxy.restore();

  await expect(getMessageList(page)).toContainText(t('chat.status.sent'));
  await expect(getMessageList(page).getByText('Only once')).toHaveCount(1);
});

test('scrolling up loads the earlier messages', async ({ api, openApp }) => {
  const { owner, requester, offer } = await createChat(api);
  await sendTexts(
    requester,
    offer,
    Array.from({ length: 55 }, (_, index) => `Line ${index}`),
  );
  const page = await openApp(owner);
  await openChat(page, offer);

  await expect(async () => {
    await getMessageList(page).evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(getMessageList(page).getByText(FIRST_MESSAGE)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('the app returns to Welcome when its session ends on the server', async ({ api, openApp }) => {
  const { owner, requester, offer } = await createChat(api);
  const page = await openApp(owner);
  await openChat(page, offer);
  await sendTexts(requester, offer, ['Connected?']);
  await expect(getMessageList(page)).toContainText('Connected?');

  await owner.request('POST', '/auth/sign-out');

  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeVisible();
});
