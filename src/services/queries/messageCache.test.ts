import { apiMock, buildPage } from '@test/apiMock';
import { buildMessage, buildMessages, CONVERSATION_ID } from '@test/fixtures/chat';

import {
  fetchMissedMessages,
  fetchOlderMessages,
  getCachedMessages,
  RETAINED_MESSAGE_COUNT,
  trimCachedMessages,
} from './messageCache';
import { queryClient } from './queryClient';
import { queryKeys } from './queryKeys';

const PATH = `/conversations/${CONVERSATION_ID}/messages`;

function cacheMessages(messages: ReturnType<typeof buildMessages>): void {
  queryClient.setQueryData(queryKeys.messages.list(CONVERSATION_ID), messages);
}

describe('fetchMissedMessages', () => {
  test('adds the messages that were missed, once each', async () => {
    cacheMessages(buildMessages(1, 2));
    apiMock
      .onGet(PATH, { params: { afterSequence: 2 } })
      .reply(200, buildPage(buildMessages(3, 5)));

    expect(await fetchMissedMessages(CONVERSATION_ID)).toEqual(buildMessages(1, 5));
  });

  test('fetches from the last contiguous sequence, not from the highest', async () => {
    cacheMessages([...buildMessages(1, 2), buildMessage({ sequence: 5 })]);
    apiMock
      .onGet(PATH, { params: { afterSequence: 2 } })
      .reply(200, buildPage(buildMessages(3, 5)));

    expect(await fetchMissedMessages(CONVERSATION_ID)).toEqual(buildMessages(1, 5));
  });

  test('keeps a message that arrives during the request', async () => {
    cacheMessages(buildMessages(1, 1));
    apiMock.onGet(PATH).reply(() => {
      cacheMessages([buildMessage(), buildMessage({ sequence: 3 })]);
      return [200, buildPage(buildMessages(2, 2))];
    });

    expect(await fetchMissedMessages(CONVERSATION_ID)).toEqual(buildMessages(1, 3));
  });

  test('starts over from the latest page when more than a page was missed', async () => {
    cacheMessages(buildMessages(1, 2));
    apiMock.onGet(PATH).replyOnce(200, buildPage(buildMessages(3, 52), true));
    apiMock.onGet(PATH).replyOnce(200, buildPage(buildMessages(951, 1000), true));

    expect(await fetchMissedMessages(CONVERSATION_ID)).toEqual(buildMessages(951, 1000));
  });
});

describe('fetchOlderMessages', () => {
  test('prepends the previous page', async () => {
    cacheMessages(buildMessages(4, 5));
    apiMock
      .onGet(PATH, { params: { beforeSequence: 4 } })
      .reply(200, buildPage(buildMessages(1, 3)));

    await fetchOlderMessages(CONVERSATION_ID);

    expect(getCachedMessages(CONVERSATION_ID)).toEqual(buildMessages(1, 5));
  });

  test('discards a page that no longer adjoins the list', async () => {
    cacheMessages(buildMessages(4, 5));
    apiMock.onGet(PATH).reply(() => {
      cacheMessages(buildMessages(90, 91));
      return [200, buildPage(buildMessages(1, 3))];
    });

    await fetchOlderMessages(CONVERSATION_ID);

    expect(getCachedMessages(CONVERSATION_ID)).toEqual(buildMessages(90, 91));
  });
});

test('trimCachedMessages keeps the latest messages', () => {
  cacheMessages(buildMessages(1, RETAINED_MESSAGE_COUNT + 20));

  trimCachedMessages(CONVERSATION_ID);

  expect(getCachedMessages(CONVERSATION_ID)).toEqual(
    buildMessages(21, RETAINED_MESSAGE_COUNT + 20),
  );
});
