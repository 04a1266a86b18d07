import { useEffect, useMemo } from 'react';

import type { MessagePublic } from '@/services/apis/schema.generated';
import { useChatStore, type OutgoingMessage } from '@/store/chatStore';

/**
 * The conversation's unconfirmed messages. An attempt can fail after the server has stored the
 * message, so one that turns up in `messages` is dropped instead of shown twice.
 */
export function useOutgoingMessages(
  conversationId: string,
  messages: MessagePublic[],
): OutgoingMessage[] {
  const outgoingMessages = useChatStore((state) => state.outgoingMessages);
  const removeOutgoingMessage = useChatStore((state) => state.removeOutgoingMessage);
  const storedClientIds = useMemo(
    () => new Set(messages.map(({ clientId }) => clientId)),
    [messages],
  );

  useEffect(() => {
    for (const { clientId } of outgoingMessages) {
      if (storedClientIds.has(clientId)) removeOutgoingMessage(clientId);
    }
  }, [outgoingMessages, storedClientIds, removeOutgoingMessage]);

  return useMemo(
    () =>
      outgoingMessages.filter(
        (message) =>
          message.conversationId === conversationId && !storedClientIds.has(message.clientId),
      ),
    [outgoingMessages, conversationId, storedClientIds],
  );
}
