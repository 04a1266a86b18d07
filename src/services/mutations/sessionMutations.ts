import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession, signInWithGoogle } from '@/services/apis/authApi';
import { deleteAccount } from '@/services/apis/profileApi';
import { useAdapters, type GoogleSignInResult } from '@/services/device';
import { clearUserData } from '@/services/session/clearUserData';
import { useSessionStore } from '@/store/sessionStore';

/** Resolves to Google's result, which may be a cancellation or a failure; rejects for the API's. */
export function useSignInMutation(): UseMutationResult<GoogleSignInResult, Error, void> {
  const { googleSignIn, tokenStorage } = useAdapters();
  const startSession = useSessionStore((state) => state.startSession);

  return useMutation({
    mutationFn: async () => {
      const googleResult = await googleSignIn.signIn();
      if (googleResult.status === 'success') {
        const { token } = await signInWithGoogle(googleResult.idToken);
        // Data remains when the previous session's token was lost instead of signed out.
        await clearUserData();
        await tokenStorage.setToken(token);
        startSession(token);
      }
      return googleResult;
    },
  });
}

/** Ends the session on this device even when the server cannot be reached. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const { push } = useAdapters();
  const endSession = useSessionStore((state) => state.endSession);

  return useMutation({
    mutationFn: () => push.unregister().finally(revokeSession),
    onSettled: endSession,
  });
}

export function useDeleteAccountMutation(): UseMutationResult<void, Error, void> {
  const endSession = useSessionStore((state) => state.endSession);

  return useMutation({ mutationFn: deleteAccount, onSuccess: endSession });
}
