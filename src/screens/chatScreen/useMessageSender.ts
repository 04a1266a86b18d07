import { randomUUID } from 'expo-crypto';
import { AccessibilityInfo } from 'react-native';

import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { PickedPhoto } from '@/services/device';
import { useSendMessageMutation } from '@/services/mutations/messageMutations';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { realtimeClient } from '@/services/realtime/RealtimeClient';
import { useChatStore, type MessageContent, type OutgoingMessage } from '@/store/chatStore';
import { playErrorHaptic } from '@/utils/haptics';

type MessageSender = {
  /** Sends the composer's text and clears it. While disconnected, it keeps the text and says so. */
  sendDraft: () => void;
  sendPhoto: (photo: PickedPhoto) => void;
  retryMessage: (message: OutgoingMessage) => void;
};

export function useMessageSender(conversationId: string): MessageSender {
  const { t } = useTranslation();
  const { showError } = useToast();
  const promptForPushPermission = usePushPermissionPrompt();
  const { mutateAsync } = useSendMessageMutation();

  // The message's row shows the failure, because a toast would cover its Retry button.
  function announceFailure(): void {
    playErrorHaptic();
    AccessibilityInfo.announceForAccessibility(t('chat.status.failed'));
  }

  function attemptSend(message: OutgoingMessage): void {
    mutateAsync(message).then(promptForPushPermission, announceFailure);
  }

  function sendContent(content: MessageContent): void {
    const message: OutgoingMessage = {
      clientId: randomUUID(),
      conversationId,
      content,
      status: 'sending',
      createdAt: new Date().toISOString(),
    };
    useChatStore.getState().addOutgoingMessage(message);
    attemptSend(message);
  }

  function sendDraft(): void {
    const { drafts, setDraft } = useChatStore.getState();
    const body = drafts[conversationId]?.trim();
    if (!body) return;
    if (!realtimeClient.isConnected()) {
      realtimeClient.checkConnection();
      showError(t('errors.OFFLINE'));
      return;
    }
    setDraft(conversationId, '');
    sendContent({ kind: 'text', body });
  }

  return {
    sendDraft,
    sendPhoto: (photo) => sendContent({ kind: 'image', photoUri: photo.uri }),
    retryMessage: attemptSend,
  };
}
