import { FakeSocketServer } from '@test/FakeSocketServer';

import {
  FIRST_RETRY_DELAY_MS,
  getRetryDelay,
  MAX_RETRY_DELAY_MS,
  PING_INTERVAL_MS,
  RealtimeClient,
  RESPONSE_TIMEOUT_MS,
} from './RealtimeClient';

function startClient() {
  const server = new FakeSocketServer();
  const client = new RealtimeClient();
  client.start(server.createSocket);
  return { client, server };
}

function startConnectedClient() {
  const { client, server } = startClient();
  server.sendEvent({ type: 'ready' });
  return { client, server };
}

afterEach(() => jest.clearAllTimers());

describe('getRetryDelay', () => {
  afterEach(() => jest.mocked(Math.random).mockRestore());

  test('doubles with each failure, up to the maximum', () => {
    jest.spyOn(Math, 'random').mockReturnValue(1);

    expect([0, 1, 2, 20].map(getRetryDelay)).toEqual([500, 1000, 2000, MAX_RETRY_DELAY_MS]);
  });

  test('is shortened by at most half through jitter', () => {
    jest.spyOn(Math, 'random').mockReturnValue(0);

    expect(getRetryDelay(2)).toBe(1000);
  });
});

test('sends nothing before the server is ready', () => {
  const { client, server } = startClient();

  expect(client.send({ type: 'ping' })).toBe(false);
  expect(server.commands).toEqual([]);
});

test('is connected once the server is ready', () => {
  expect(startConnectedClient().client.isConnected()).toBe(true);
});

test('reports a disconnection with its close code', () => {
  const { client, server } = startConnectedClient();
  const listener = jest.fn();
  client.subscribe(listener);

  server.closeSocket(4403);

  expect(listener).toHaveBeenCalledWith({ type: 'disconnected', closeCode: 4403 });
});

test('reconnects after the socket closes', () => {
  const { server } = startConnectedClient();

  server.closeSocket();
  jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

  expect(server.sockets).toHaveLength(2);
});

describe('after three failed attempts', () => {
  function startFailingClient() {
    const { client, server } = startClient();
    for (let attempt = 0; attempt < 3; attempt++) {
      server.closeSocket();
      jest.advanceTimersToNextTimer();
    }
    server.createSocket.mockClear();
    return { client, server };
  }

  test('waits longer than the first delay', () => {
    const { server } = startFailingClient();

    server.closeSocket();
    jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    expect(server.createSocket).not.toHaveBeenCalled();
  });

  test('returns to the first delay once connected', () => {
    const { server } = startFailingClient();
    server.sendEvent({ type: 'ready' });

    server.closeSocket();
    jest.advanceTimersByTime(FIRST_RETRY_DELAY_MS);

    expect(server.createSocket).toHaveBeenCalledTimes(1);
  });

  test('skips the wait when asked to check the connection', () => {
    const { client, server } = startFailingClient();
    server.closeSocket();

    client.checkConnection();

    expect(server.createSocket).toHaveBeenCalledTimes(1);
  });
});

test('replaces a socket that never becomes ready', () => {
  const { server } = startClient();

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS + FIRST_RETRY_DELAY_MS);

  expect(server.sockets[0]?.close).toHaveBeenCalled();
  expect(server.sockets).toHaveLength(2);
});

test('drops a socket that does not answer a ping', () => {
  const { client } = startConnectedClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(client.isConnected()).toBe(false);
});

test('keeps a socket that answers a ping', () => {
  const { client, server } = startConnectedClient();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  server.sendEvent({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(client.isConnected()).toBe(true);
});

test('does not reconnect after stop', () => {
  const { client, server } = startConnectedClient();

  client.stop();
  client.checkConnection();
  jest.runAllTimers();

  expect(server.sockets).toHaveLength(1);
});
