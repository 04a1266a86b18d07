import type { Adapters } from '@/services/device';
import { useSessionStore } from '@/store/sessionStore';

import { clearUserData } from './clearUserData';

export async function restoreSession({ tokenStorage }: Adapters): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token !== null) {
    useSessionStore.getState().startSession(token);
  }
}

/**
 * Cleans up whenever the session ends: by sign-out, account deletion or a 401 response.
 * Returns the function that unsubscribes.
 */
export function connectSession(adapters: Adapters): () => void {
  return useSessionStore.subscribe((state, previousState) => {
    // A sign-in that was refused for a ban has no token, but has selected a Google account.
    const hadSession = previousState.token !== null || previousState.ban !== null;
    const hasSession = state.token !== null || state.ban !== null;
    if (!hadSession || hasSession) return;

    // The steps are independent: a failure of one must not skip the others.
    void Promise.allSettled([
      adapters.tokenStorage.deleteToken(),
      adapters.googleSignIn.signOut(),
      adapters.push.setBadgeCount(0),
      clearUserData(),
    ]);
    adapters.photos.deleteAllPhotos();
  });
}
