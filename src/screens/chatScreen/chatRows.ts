import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ConversationPublic, MessagePublic } from '@/services/apis/schema.generated';
import type { OutgoingMessage } from '@/store/chatStore';

export type ChatRow = { key: string } & (
  | { kind: 'day'; date: string }
  | { kind: 'system'; message: MessagePublic }
  | { kind: 'meetup' }
  | { kind: 'outgoing'; message: OutgoingMessage }
  | {
      kind: 'message';
      message: MessagePublic;
      isOwn: boolean;
      isRead: boolean;
      isRemoved: boolean;
      showsTime: boolean;
    }
);

/** A message shows its time only if the next one comes at least this much later. */
const PAUSE_MINUTES = 10;
const MEETUP_ANCHOR_CODES = ['offer_accepted', 'meetup_proposed', 'meetup_confirmed'];

function isFollowedByPause(message: MessagePublic, next: MessagePublic | undefined): boolean {
  return !next || differenceInMinutes(next.sentAt, message.sentAt) >= PAUSE_MINUTES;
}

/** Returns the rows of a chat, oldest first. Both lists of messages belong to `conversation`. */
export function buildChatRows(
  conversation: ConversationPublic,
  messages: MessagePublic[],
  outgoingMessages: OutgoingMessage[],
): ChatRow[] {
  const isOwn = (message: MessagePublic): boolean =>
    message.kind !== 'system' && message.senderId !== conversation.counterpart.id;
  const lastOwnMessage = messages.findLast(isOwn);
  const meetupAnchor = messages.findLast(({ systemCode }) =>
    MEETUP_ANCHOR_CODES.includes(systemCode ?? ''),
  );

  const rows: ChatRow[] = [];
  let previousDate: string | undefined;

  function addDayRowIfNeeded(date: string): void {
    if (previousDate === undefined || !isSameDay(date, previousDate)) {
      rows.push({ kind: 'day', key: `day-${date}`, date });
    }
    previousDate = date;
  }

  messages.forEach((message, index) => {
    addDayRowIfNeeded(message.sentAt);
    if (message.kind === 'system') {
      rows.push({ kind: 'system', key: message.id, message });
    } else {
      rows.push({
        kind: 'message',
        // A confirmed message keeps its outgoing row's key, which anchors the scroll position.
        key: (isOwn(message) && message.clientId) || message.id,
        message,
        isOwn: isOwn(message),
        isRead: message.readAt !== null || message.sequence <= conversation.counterpartReadSequence,
        isRemoved: message.isRemoved || conversation.removedSequences.includes(message.sequence),
        showsTime: message === lastOwnMessage || isFollowedByPause(message, messages[index + 1]),
      });
    }
    if (message === meetupAnchor) rows.push({ kind: 'meetup', key: 'meetup' });
  });

  for (const message of outgoingMessages) {
    addDayRowIfNeeded(message.createdAt);
    rows.push({ kind: 'outgoing', key: message.clientId, message });
  }
  return rows;
}
