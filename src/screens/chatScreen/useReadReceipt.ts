import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import type { MessagePublic } from '@/services/apis/schema.generated';
import { getLastContiguousSequence } from '@/services/queries/messageCache';
import { useProfile } from '@/services/queries/profileQueries';
import { realtimeClient } from '@/services/realtime/RealtimeClient';

/** Marks the received messages as read while the chat is on screen and the app in the foreground. */
export function useReadReceipt(conversationId: string, messages: MessagePublic[]): void {
  const userId = useProfile().id;
  const isScreenFocused = useIsFocused();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isConnected = useSyncExternalStore(realtimeClient.subscribe, realtimeClient.isConnected);

  // A receipt covers every earlier message, so it must not pass one that is still missing.
  const contiguousSequence = getLastContiguousSequence(messages) ?? 0;
  const sequence = messages.findLast(
    (message) =>
      message.sequence <= contiguousSequence &&
      message.senderId !== userId &&
      message.readAt === null,
  )?.sequence;

  useEffect(() => {
    if (sequence !== undefined && isScreenFocused && isAppActive && isConnected) {
      realtimeClient.send({ type: 'message.read', conversationId, sequence });
    }
  }, [conversationId, sequence, isScreenFocused, isAppActive, isConnected]);
}
