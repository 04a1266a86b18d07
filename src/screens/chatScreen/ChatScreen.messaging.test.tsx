import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';

import { en } from '@/i18n/en';
import { apiMock, buildPage } from '@test/apiMock';
import { createTestAdapters } from '@test/createTestAdapters';
import type { FakeSocketServer } from '@test/FakeSocketServer';
import {
  buildConversation,
  buildMessage,
  buildMessages,
  CONVERSATION_ID,
} from '@test/fixtures/chat';
import { NEIGHBOR_ID, PROFILE_ID } from '@test/fixtures/users';
import { pressButton } from '@test/interactions';
import { CONVERSATION_PATH, MESSAGES_PATH, openChat, receiveEvent } from '@test/renderChat';

import * as bubbles from './Bubble';

async function typeDraft(text: string): Promise<void> {
  await fireEvent.changeText(screen.getByLabelText('Message'), text);
}

/** Sends "Hello" and returns its clientId. */
async function sendText(server: FakeSocketServer): Promise<string> {
  await typeDraft('Hello');
  await pressButton('Send');
  return getLastClientId(server);
}

function getLastClientId(server: FakeSocketServer): string {
  return server.getCommands('message.send').at(-1)?.clientId ?? '';
}

function buildSentMessage(clientId: string) {
  return buildMessage({ sequence: 2, senderId: PROFILE_ID, clientId, body: 'Hello' });
}

async function refuseMessage(server: FakeSocketServer, code: 'RATE_LIMITED' | 'USER_UNAVAILABLE') {
  await receiveEvent(server, {
    type: 'error',
    code,
    message: '',
    clientId: getLastClientId(server),
  });
}

async function reconnect(server: FakeSocketServer): Promise<void> {
  await act(async () => server.closeSocket());
  await waitFor(() => expect(server.sockets).toHaveLength(2));
  await receiveEvent(server, { type: 'ready' });
}

afterEach(async () => {
  await act(() => focusManager.setFocused(undefined));
});

describe('sending', () => {
  test('shows the message at once as sending', async () => {
    await sendText(await openChat());

    expect(screen.getByText('Hello')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  test('clears the composer', async () => {
    await sendText(await openChat());

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  test('shows a confirmed message once, as sent', async () => {
    const server = await openChat();
    const clientId = await sendText(server);

    await receiveEvent(server, { type: 'message.new', message: buildSentMessage(clientId) });

    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test("shows a message as read after the neighbor's receipt", async () => {
    const server = await openChat({ messages: [buildMessage({ senderId: PROFILE_ID })] });

    await receiveEvent(server, {
      type: 'message.read',
      conversationId: CONVERSATION_ID,
      readerId: NEIGHBOR_ID,
      sequence: 1,
      readAt: '2026-03-14T10:00:00Z',
    });

    expect(await screen.findByText(/Read$/)).toBeOnTheScreen();
  });

  test('a confirmed message leads to the notification prompt', async () => {
    const { push } = createTestAdapters();
    jest.mocked(push.getPermissionStatus).mockResolvedValue('undetermined');
    const server = await openChat({}, { push });
    const clientId = await sendText(server);

    await receiveEvent(server, { type: 'message.new', message: buildSentMessage(clientId) });

    await waitFor(() => expect(push.requestPermission).toHaveBeenCalled());
  });

  test('disables Send for a blank text', async () => {
    await openChat();

    await typeDraft('  \n');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('says "You\'re offline" and keeps the text while disconnected', async () => {
    const server = await openChat();
    await act(async () => server.closeSocket());

    await sendText(server);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Hello');
  });

  test('renders no message again on a keystroke', async () => {
    const renderBubble = jest.spyOn(bubbles, 'TextBubble');
    await openChat({ messages: buildMessages(1, 10) });
    expect(renderBubble).toHaveBeenCalled();
    renderBubble.mockClear();

    await typeDraft('H');

    expect(renderBubble).not.toHaveBeenCalled();
  });

  test('uploads a photo and sends its URL', async () => {
    apiMock.onPost('/media').reply(201, { url: '/media/a.jpg' });
    const server = await openChat();

    await pressButton('Send a photo');
    await pressButton(/gallery/);

    await waitFor(() =>
      expect(server.getCommands('message.send')).toMatchObject([{ imageUrl: '/media/a.jpg' }]),
    );
  });
});

describe('a failed message', () => {
  test('is retried with the same clientId', async () => {
    const server = await openChat();
    const clientId = await sendText(server);
    await refuseMessage(server, 'RATE_LIMITED');

    await pressButton('Retry');

    expect(server.getCommands('message.send')).toMatchObject([{ clientId }, { clientId }]);
  });

  test('shows the cause', async () => {
    const server = await openChat();
    await sendText(server);

    await refuseMessage(server, 'RATE_LIMITED');

    expect(
      await within(screen.getByTestId('message-list')).findByText(en.errors.RATE_LIMITED),
    ).toBeOnTheScreen();
  });

  test('stops saying "You\'re offline" once back online', async () => {
    await sendText(await openChat());
    await act(async () => onlineManager.setOnline(false));
    await screen.findByText("You're offline");

    await act(async () => onlineManager.setOnline(true));

    expect(screen.queryByText("You're offline")).not.toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    const server = await openChat();
    await sendText(server);
    await refuseMessage(server, 'RATE_LIMITED');

    await pressButton('Delete');

    expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
  });

  test('is not doubled when the server had stored it', async () => {
    const server = await openChat();
    const storedMessage = buildSentMessage(await sendText(server));
    apiMock.onGet(MESSAGES_PATH).reply(200, buildPage([storedMessage]));

    await reconnect(server);

    expect(await screen.findByText(/Sent$/)).toBeOnTheScreen();
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  test('makes the chat read-only when the neighbor is unavailable', async () => {
    const server = await openChat();
    await sendText(server);
    apiMock
      .onGet(CONVERSATION_PATH)
      .reply(200, buildConversation({ readOnlyReason: 'user_unavailable' }));

    await refuseMessage(server, 'USER_UNAVAILABLE');

    expect(await screen.findByText(en.chat.readOnly.user_unavailable)).toBeOnTheScreen();
  });

  test('keeps a photo whose upload failed', async () => {
    apiMock.onPost('/media').networkError();
    await openChat();

    await pressButton('Send a photo');
    await pressButton(/gallery/);

    expect(await screen.findByText('Not sent')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  function getReadSequences(server: FakeSocketServer): number[] {
    return server.getCommands('message.read').map(({ sequence }) => sequence);
  }

  test('shows a new message', async () => {
    const server = await openChat();

    await receiveEvent(server, { type: 'message.new', message: buildMessage({ sequence: 2 }) });

    expect(await screen.findByText('Message 2')).toBeOnTheScreen();
  });

  test('shows the three messages missed while disconnected, once each', async () => {
    const server = await openChat();
    apiMock.onGet(MESSAGES_PATH).reply(200, buildPage(buildMessages(2, 4)));

    await reconnect(server);

    await waitFor(() => expect(screen.getAllByText(/^Message \d$/)).toHaveLength(4));
  });

  test('marks the messages as read on opening', async () => {
    const server = await openChat({ messages: buildMessages(1, 3) });

    expect(getReadSequences(server)).toEqual([3]);
  });

  test('marks nothing as read in the background', async () => {
    const server = await openChat();
    await act(() => focusManager.setFocused(false));

    await receiveEvent(server, { type: 'message.new', message: buildMessage({ sequence: 2 }) });
    await screen.findByText('Message 2');

    expect(getReadSequences(server)).toEqual([1]);
  });
});
