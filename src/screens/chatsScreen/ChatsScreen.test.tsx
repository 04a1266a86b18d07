import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';

import type { ConversationPublic, MessagePublic } from '@/services/apis/schema.generated';
import { useChatStore } from '@/store/chatStore';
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

describe('unsent text', () => {
  function addFailedMessage(): void {
    useChatStore.getState().addOutgoingMessage({
      clientId: 'client-1',
      conversationId: CONVERSATION_ID,
      content: { kind: 'text', body: 'On my way' },
      status: 'failed',
      createdAt: '2026-03-14T09:31:00Z',
    });
  }

  test('previews a draft', async () => {
    useChatStore.getState().setDraft(CONVERSATION_ID, 'Saturday?');

    await renderChats([buildConversation()]);

    expect(await screen.findByText('Draft: Saturday?')).toBeOnTheScreen();
  });

  test('previews a failed message', async () => {
    addFailedMessage();

    await renderChats([buildConversation()]);

    expect(await screen.findByText('Not sent: On my way')).toBeOnTheScreen();
  });

  test.each<[string, Partial<ConversationPublic>]>([
    ['the last message is unread', { unreadCount: 1 }],
    ['the chat is read-only', { readOnlyReason: 'listing_removed' }],
    ['the server stored the message', { lastMessage: buildMessage({ clientId: 'client-1' }) }],
  ])('previews the last message when %s', async (_name, overrides) => {
    addFailedMessage();

    await renderChats([buildConversation(overrides)]);

    expect(await screen.findByText('Message 1')).toBeOnTheScreen();
  });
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
