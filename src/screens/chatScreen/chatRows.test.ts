import type { MessagePublic } from '@/services/apis/schema.generated';
import { buildConversation, buildMessage, buildSystemMessage } from '@test/fixtures/chat';
import { PROFILE_ID } from '@test/fixtures/users';

import { buildChatRows } from './chatRows';

function buildTimedMessage(sequence: number, localTime: string): MessagePublic {
  return buildMessage({ sequence, sentAt: new Date(localTime).toISOString() });
}

function getRowKinds(messages: MessagePublic[]): string[] {
  return buildChatRows(buildConversation(), messages, []).map(({ kind }) => kind);
}

function getMessageRows(messages: MessagePublic[], conversation = buildConversation()) {
  return buildChatRows(conversation, messages, []).filter((row) => row.kind === 'message');
}

test('starts each local day with a separator', () => {
  const messages = [
    buildTimedMessage(1, '2026-03-14T23:58'),
    buildTimedMessage(2, '2026-03-14T23:59'),
    buildTimedMessage(3, '2026-03-15T00:01'),
  ];

  expect(getRowKinds(messages)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('shows the time only before a pause and on the last message', () => {
  const messages = [
    buildTimedMessage(1, '2026-03-14T09:00'),
    buildTimedMessage(2, '2026-03-14T09:01'),
    buildTimedMessage(3, '2026-03-14T12:00'),
  ];

  expect(getMessageRows(messages).map(({ showsTime }) => showsTime)).toEqual([false, true, true]);
});

test('counts as read what the neighbor read while the app was disconnected', () => {
  const messages = [1, 2].map((sequence) => buildMessage({ sequence, senderId: PROFILE_ID }));

  const rows = getMessageRows(messages, buildConversation({ counterpartReadSequence: 1 }));

  expect(rows.map(({ isRead }) => isRead)).toEqual([true, false]);
});

test('puts the meetup card after the latest message about the meetup', () => {
  const messages = [
    buildSystemMessage({ sequence: 1, systemCode: 'offer_accepted' }),
    buildSystemMessage({ sequence: 2, systemCode: 'meetup_proposed' }),
    buildMessage({ sequence: 3 }),
  ];

  expect(getRowKinds(messages)).toEqual(['day', 'system', 'system', 'meetup', 'message']);
});
