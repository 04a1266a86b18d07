import type { Adapters } from '@/services/device';
import { clearQueryCache } from '@/services/queries/queryPersistence';
import { useSessionStore } from '@/store/sessionStore';
import { useUserDataStore } from '@/store/userDataStore';

import { clearUserData } from './clearUserData';

type Session = { token: string; userId: string };

function removeUserFromDevice({ photos }: Adapters): void {
  clearUserData();
  photos.deleteAllPhotos();
}

export async function restoreSession({ tokenStorage }: Adapters): Promise<void> {
  const token = await tokenStorage.getToken();
  if (token !== null) {
    useSessionStore.getState().startSession(token);
  }
}

/** Starts the session of a sign-in. The drafts on the device stay only if they are this user's. */
export async function openSession(adapters: Adapters, { token, userId }: Session): Promise<void> {
  if (useUserDataStore.getState().ownerId !== userId) {
    // The cache remains when the previous session's token was lost instead of rejected.
    await clearQueryCache();
    removeUserFromDevice(adapters);
    useUserDataStore.setState({ ownerId: userId });
  }
  await adapters.tokenStorage.setToken(token);
  useSessionStore.getState().startSession(token);
}

/** Ends the session at the user's request, which also deletes their drafts. */
export function closeSession(adapters: Adapters): void {
  useSessionStore.getState().endSession();
  removeUserFromDevice(adapters);
}

/**
 * Removes the credentials and the server's data whenever a session ends, also by a 401 response.
 * Returns the function that unsubscribes.
 */
export function subscribeToSessionEnd(adapters: Adapters): () => void {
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
      adapters.share.deleteSharedFiles(),
      clearQueryCache(),
    ]);
  });
}
