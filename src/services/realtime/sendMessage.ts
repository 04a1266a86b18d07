import { ApiError } from '@/services/apis/apiError';
import type { MessageSendCommand } from '@/services/apis/schema.generated';

import { realtimeClient } from './RealtimeClient';

export const SEND_TIMEOUT_MS = 15_000;

/**
 * Resolves when the server confirms the message, and otherwise rejects with an `ApiError`. The
 * message may have been stored all the same, so a retry must repeat `clientId`.
 */
export function sendMessage(message: Omit<MessageSendCommand, 'type'>): Promise<void> {
  const { clientId } = message;

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      settle(new ApiError('TIMEOUT', `No response to clientId=${clientId}`));
      realtimeClient.checkConnection();
    }, SEND_TIMEOUT_MS);

    const unsubscribe = realtimeClient.subscribe((event) => {
      if (event.type === 'message.new' && event.message.clientId === clientId) {
        settle();
      } else if (event.type === 'error' && event.clientId === clientId) {
        settle(new ApiError(event.code, event.message));
      } else if (event.type === 'disconnected') {
        settle(new ApiError('OFFLINE', `The socket closed before confirming clientId=${clientId}`));
      }
    });

    function settle(error?: ApiError): void {
      clearTimeout(timer);
      unsubscribe();
      if (error) reject(error);
      else resolve();
    }

    if (!realtimeClient.send({ type: 'message.send', ...message })) {
      settle(new ApiError('OFFLINE', `clientId=${clientId} was not sent: no socket`));
    }
  });
}
