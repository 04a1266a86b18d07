import { FakeSocketServer } from '@test/FakeSocketServer';
import { buildMessage, CONVERSATION_ID } from '@test/fixtures/chat';

import { realtimeClient } from './RealtimeClient';
import { SEND_TIMEOUT_MS, sendMessage } from './sendMessage';

const MESSAGE = { conversationId: CONVERSATION_ID, clientId: 'client-1', body: 'Hello' };

let server: FakeSocketServer;

beforeEach(() => {
  server = new FakeSocketServer();
  realtimeClient.start(server.createSocket);
  server.sendEvent({ type: 'ready' });
});
afterEach(() => realtimeClient.stop());

test('resolves when the message with its clientId arrives', async () => {
  const result = sendMessage(MESSAGE);

  server.sendEvent({ type: 'message.new', message: buildMessage({ clientId: 'client-1' }) });

  await expect(result).resolves.toBeUndefined();
});

test("rejects with the code of the server's refusal", async () => {
  const result = sendMessage(MESSAGE);

  server.sendEvent({ type: 'error', code: 'RATE_LIMITED', message: '', clientId: 'client-1' });

  await expect(result).rejects.toMatchObject({ code: 'RATE_LIMITED' });
});

test('times out when only other messages are confirmed', async () => {
  const result = sendMessage(MESSAGE);

  server.sendEvent({ type: 'message.new', message: buildMessage({ clientId: 'client-2' }) });
  jest.advanceTimersByTime(SEND_TIMEOUT_MS);

  await expect(result).rejects.toMatchObject({ code: 'TIMEOUT' });
});

test('rejects when the socket closes first', async () => {
  const result = sendMessage(MESSAGE);

  server.closeSocket();

  await expect(result).rejects.toMatchObject({ code: 'OFFLINE' });
});

test('rejects at once without a socket', async () => {
  realtimeClient.stop();

  await expect(sendMessage(MESSAGE)).rejects.toMatchObject({ code: 'OFFLINE' });
});
