import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { revokeSession, signInWithGoogle } from '@/services/apis/authApi';
import { deleteOwnAccount } from '@/services/apis/profileApi';
import { useAdapters, type GoogleSignInResult } from '@/services/device';
import { closeSession, openSession } from '@/services/session/sessionLifecycle';

/** Resolves to Google's result, which may be a cancellation or a failure; rejects for the API's. */
export function useSignInMutation(): UseMutationResult<GoogleSignInResult, Error, void> {
  const adapters = useAdapters();

  return useMutation({
    mutationFn: async () => {
      const googleResult = await adapters.googleSignIn.signIn();
      if (googleResult.status === 'success') {
        await openSession(adapters, await signInWithGoogle(googleResult.idToken));
      }
      return googleResult;
    },
  });
}

/** Ends the session on this device even when the server cannot be reached. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();

  return useMutation({
    mutationFn: () => adapters.push.unregister().finally(revokeSession),
    onSettled: () => closeSession(adapters),
  });
}

export function useAccountDeletionMutation(): UseMutationResult<void, Error, void> {
  const adapters = useAdapters();

  return useMutation({ mutationFn: deleteOwnAccount, onSuccess: () => closeSession(adapters) });
}
