import { create } from 'zustand';

import type { ModerationReason } from '@/services/apis/schema.generated';

type Ban = { reason: ModerationReason | null };

type SessionState = {
  token: string | null;
  /** Set by a `USER_BANNED` response. `token` is `null` when the sign-in itself was refused. */
  ban: Ban | null;
  startSession: (token: string) => void;
  endSession: () => void;
  setBan: (ban: Ban | null) => void;
};

/** Selects the navigator. `services/session` stores the token and cleans up after a session. */
export const useSessionStore = create<SessionState>()((set) => ({
  token: null,
  ban: null,
  startSession: (token) => set({ token, ban: null }),
  endSession: () => set({ token: null, ban: null }),
  setBan: (ban) => set({ ban }),
}));
