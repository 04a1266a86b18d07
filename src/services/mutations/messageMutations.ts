import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getErrorTranslationKey, hasErrorCode } from '@/services/apis/apiError';
import { invalidateQueries } from '@/services/queries/queryClient';
import { queryKeys } from '@/services/queries/queryKeys';
import { sendMessage } from '@/services/realtime/sendMessage';
import { useChatStore, type OutgoingMessage } from '@/store/chatStore';

import { usePhotoUploadMutation } from './mediaMutations';

/** Makes one attempt to send a message of the chat store, and records the outcome there. */
export function useSendMessageMutation(): UseMutationResult<void, Error, OutgoingMessage> {
  const { mutateAsync: uploadPhoto } = usePhotoUploadMutation('message');
  const { updateOutgoingMessage, removeOutgoingMessage } = useChatStore.getState();

  async function send({ clientId, conversationId, content }: OutgoingMessage): Promise<void> {
    if (content.kind === 'text') {
      return sendMessage({ clientId, conversationId, body: content.body });
    }
    const imageUrl = content.imageUrl ?? (await uploadPhoto({ uri: content.photoUri }));
    updateOutgoingMessage(clientId, { content: { ...content, imageUrl } });
    return sendMessage({ clientId, conversationId, imageUrl });
  }

  return useMutation({
    mutationFn: send,
    onMutate: ({ clientId }) => updateOutgoingMessage(clientId, { status: 'sending' }),
    onSuccess: (_, { clientId }) => removeOutgoingMessage(clientId),
    onError: (error, { clientId, conversationId, content }) => {
      updateOutgoingMessage(clientId, {
        status: 'failed',
        errorKey: getErrorTranslationKey(error),
      });
      if (content.kind === 'image' && hasErrorCode(error, 'MEDIA_NOT_FOUND')) {
        // The server deletes an upload that stays unused, so the next attempt uploads again.
        updateOutgoingMessage(clientId, { content: { kind: 'image', photoUri: content.photoUri } });
      }
      if (hasErrorCode(error, 'USER_UNAVAILABLE', 'CONVERSATION_READ_ONLY')) {
        void invalidateQueries(queryKeys.conversations.detail(conversationId));
      }
    },
  });
}
