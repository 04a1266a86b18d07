import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { TranslationKey } from '@/i18n/translate';

export type MessageContent =
  | { kind: 'text'; body: string }
  /** `imageUrl` is set once the photo at `photoUri` is uploaded. */
  | { kind: 'image'; photoUri: string; imageUrl?: string };

/** A message that the server has not confirmed. Every attempt sends the same `clientId`. */
export type OutgoingMessage = {
  clientId: string;
  conversationId: string;
  content: MessageContent;
  status: 'sending' | 'failed';
  /** The cause of the last failed attempt. */
  errorKey?: TranslationKey;
  createdAt: string;
};

type ChatState = {
  /** The composer's text by conversation id. */
  drafts: Record<string, string>;
  outgoingMessages: OutgoingMessage[];
  setDraft: (conversationId: string, text: string) => void;
  addOutgoingMessage: (message: OutgoingMessage) => void;
  updateOutgoingMessage: (clientId: string, changes: Partial<OutgoingMessage>) => void;
  removeOutgoingMessage: (clientId: string) => void;
};

export const useChatStore = create<ChatState>()(
  persist(
    (set) => ({
      drafts: {},
      outgoingMessages: [],
      setDraft: (conversationId, text) =>
        set(({ drafts }) => ({ drafts: { ...drafts, [conversationId]: text } })),
      addOutgoingMessage: (message) =>
        set(({ outgoingMessages }) => ({ outgoingMessages: [...outgoingMessages, message] })),
      updateOutgoingMessage: (clientId, changes) =>
        set(({ outgoingMessages }) => ({
          outgoingMessages: outgoingMessages.map((message) =>
            message.clientId === clientId ? { ...message, ...changes } : message,
          ),
        })),
      removeOutgoingMessage: (clientId) =>
        set(({ outgoingMessages }) => ({
          outgoingMessages: outgoingMessages.filter((message) => message.clientId !== clientId),
        })),
    }),
    {
      name: 'komshu.chat',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ drafts, outgoingMessages }) => ({
        drafts: Object.fromEntries(Object.entries(drafts).filter(([, text]) => text !== '')),
        // After a restart no attempt is running, and the next one is the user's decision.
        outgoingMessages: outgoingMessages.map((message) => ({
          ...message,
          status: 'failed',
          errorKey: undefined,
        })),
      }),
    },
  ),
);
