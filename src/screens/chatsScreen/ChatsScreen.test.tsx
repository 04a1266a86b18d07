import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import type { ConversationPublic, MessagePublic } from '@/services/apis/schema.generated';
import { apiMock, buildErrorResponse, buildPage, replyNever } from '@test/apiMock';
import {
  buildConversation,
  buildMessage,
  buildSystemMessage,
  CONVERSATION_ID,
} from '@test/fixtures/chat';
import { REMOVED_LISTING } from '@test/fixtures/offers';
import { buildUserSummary, PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { getCurrentRoute, renderWithProviders } from '@test/render';

import { ChatsScreen } from './ChatsScreen';

async function renderChats(conversations: ConversationPublic[]): Promise<void> {
  apiMock.onGet('/conversations').reply(200, buildPage(conversations));
  await renderWithProviders(<ChatsScreen />);
}

test('shows a skeleton while loading', async () => {
  apiMock.onGet('/conversations').reply(replyNever);

  await renderWithProviders(<ChatsScreen />);

  expect(await screen.findByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
});

test('leads from the empty state to Discover', async () => {
  await renderChats([]);

  await pressButton("See what's nearby");

  expect(getCurrentRoute()).toEqual({ name: 'Tabs', params: { screen: 'Discover' } });
});

test('loads the chats on Retry after an error', async () => {
  apiMock.onGet('/conversations').replyOnce(500, buildErrorResponse('INTERNAL_ERROR'));
  await renderChats([buildConversation()]);

  await pressButton('Retry');

  expect(await screen.findByText('Elif A.')).toBeOnTheScreen();
});

test('keeps the chats under a banner while offline', async () => {
  await renderChats([buildConversation()]);
  await screen.findByText('Elif A.');

  await act(() => onlineManager.setOnline(false));

  expect(screen.getByText(/No connection/)).toBeOnTheScreen();
  expect(screen.getByText('Elif A.')).toBeOnTheScreen();
});

test("shows the item and the offer's status", async () => {
  await renderChats([buildConversation({ offerStatus: 'accepted' })]);

  expect(await screen.findByRole('button', { name: /Reading chair.*Accepted/ })).toBeOnTheScreen();
});

test('names a listing that a moderator removed', async () => {
  await renderChats([buildConversation({ listing: REMOVED_LISTING })]);

  expect(await screen.findByText('Removed listing')).toBeOnTheScreen();
});

test('announces the unread count', async () => {
  await renderChats([buildConversation({ unreadCount: 3 })]);

  expect(await screen.findByHintText('3 unread messages')).toBeOnTheScreen();
});

test.each<[string, MessagePublic]>([
  ['See you 👨‍👩‍👧', buildMessage({ body: 'See you 👨‍👩‍👧' })],
  ['You: Hello', buildMessage({ body: 'Hello', senderId: PROFILE_ID })],
  ['Photo', buildMessage({ kind: 'image', body: '' })],
  ['Removed by a moderator', buildMessage({ isRemoved: true, body: '' })],
  ['Elif accepted your offer', buildSystemMessage({ systemCode: 'offer_accepted' })],
])('previews the last message as "%s"', async (expectedText, lastMessage) => {
  await renderChats([buildConversation({ lastMessage })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('names a deleted account "Deleted user"', async () => {
  const counterpart = buildUserSummary({ displayName: null, isDeleted: true });

  await renderChats([buildConversation({ counterpart })]);

  expect(await screen.findByText('Deleted user')).toBeOnTheScreen();
});

test('opens a chat', async () => {
  await renderChats([buildConversation()]);

  await pressButton(/Elif A\./);

  expect(getCurrentRoute()).toEqual({ name: 'Chat', params: { conversationId: CONVERSATION_ID } });
});
