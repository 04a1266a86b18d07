import { useChatStore } from './chatStore';

test('restores a message that was being sent as failed', async () => {
  useChatStore.getState().addOutgoingMessage({
    clientId: 'client-1',
    conversationId: 'conversation-1',
    content: { kind: 'text', body: 'Hello' },
    status: 'sending',
    createdAt: '2026-03-14T09:30:00Z',
  });

  await useChatStore.persist.rehydrate();

  expect(useChatStore.getState().outgoingMessages).toMatchObject([{ status: 'failed' }]);
});

test('stores only the drafts that have text', async () => {
  useChatStore.getState().setDraft('conversation-1', 'See you');
  useChatStore.getState().setDraft('conversation-2', '');

  await useChatStore.persist.rehydrate();

  expect(useChatStore.getState().drafts).toEqual({ 'conversation-1': 'See you' });
});
