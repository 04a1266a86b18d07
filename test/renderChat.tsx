import { act, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { useRealtimeConnection } from '@/hooks/useRealtimeConnection';
import type { RootScreenProps } from '@/navigation/types';
import { ChatScreen } from '@/screens/chatScreen/ChatScreen';
import type {
  ConversationPublic,
  MessagePublic,
  ServerEvent,
} from '@/services/apis/schema.generated';
import type { Adapters } from '@/services/device';

import { apiMock, buildPage } from './apiMock';
import { createTestAdapters } from './createTestAdapters';
import { FakeSocketServer } from './FakeSocketServer';
import { buildConversation, buildMessage, CONVERSATION_ID } from './fixtures/chat';
import { buildOffer } from './fixtures/offers';
import { renderScreen } from './render';

type ChatData = { conversation?: Partial<ConversationPublic>; messages?: MessagePublic[] };

export const CONVERSATION_PATH = `/conversations/${CONVERSATION_ID}`;
export const MESSAGES_PATH = `${CONVERSATION_PATH}/messages`;

function ConnectedChatScreen(props: RootScreenProps<'Chat'>): ReactElement {
  useRealtimeConnection();
  return <ChatScreen {...props} />;
}

export function mockChat({ conversation, messages = [buildMessage()] }: ChatData = {}): void {
  const status = conversation?.offerStatus ?? 'pending';
  apiMock.onGet('/offers/offer-1').reply(200, buildOffer({ id: 'offer-1', status }));
  apiMock.onGet(CONVERSATION_PATH).reply(200, buildConversation(conversation));
  apiMock.onGet(MESSAGES_PATH).reply(200, buildPage(messages));
}

/** Renders the Chat screen with a socket that is not ready yet. */
export async function renderChat(adapters: Partial<Adapters> = {}): Promise<FakeSocketServer> {
  const server = new FakeSocketServer();
  await renderScreen('Chat', ConnectedChatScreen, {
    params: { conversationId: CONVERSATION_ID },
    adapters: createTestAdapters({ ...adapters, createSocket: server.createSocket }),
  });
  return server;
}

export async function receiveEvent(server: FakeSocketServer, event: ServerEvent): Promise<void> {
  await act(async () => server.sendEvent(event));
}

/** Renders the Chat screen, connects it, and waits for its messages. */
export async function openChat(
  data?: ChatData,
  adapters?: Partial<Adapters>,
): Promise<FakeSocketServer> {
  mockChat(data);
  const server = await renderChat(adapters);
  await receiveEvent(server, { type: 'ready' });
  await screen.findByTestId('message-list');
  return server;
}
