import NetInfo from '@react-native-community/netinfo';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import type { GoogleSignInResult, GoogleSignInService } from '@/services/device';

type GoogleClientIds = {
  /** The audience of the ID token on both platforms. */
  webClientId?: string;
  iosClientId?: string;
};

async function hasPlayServices(): Promise<boolean> {
  try {
    await GoogleOneTapSignIn.checkPlayServices();
    return true;
  } catch {
    return false;
  }
}

/** The library has no error code for a network failure, so the message and the connection decide. */
async function isNetworkFailure(error: unknown): Promise<boolean> {
  if (/network|offline|timed out/i.test(String(error))) {
    return true;
  }
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false;
}

async function requestIdToken(): Promise<GoogleSignInResult> {
  const response = await GoogleOneTapSignIn.presentExplicitSignIn();
  if (response.type === 'cancelled') {
    return { status: 'cancelled' };
  }
  const idToken = response.data?.idToken;
  return idToken ? { status: 'success', idToken } : { status: 'failed', reason: 'unknown' };
}

export function createNativeGoogleSignInService({
  webClientId,
  iosClientId,
}: GoogleClientIds): GoogleSignInService {
  return {
    async signIn() {
      if (!webClientId) {
        return { status: 'failed', reason: 'unknown' };
      }
      if (!(await hasPlayServices())) {
        return { status: 'failed', reason: 'play_services_missing' };
      }
      try {
        GoogleOneTapSignIn.configure({ webClientId, iosClientId });
        return await requestIdToken();
      } catch (error) {
        const reason = (await isNetworkFailure(error)) ? 'network' : 'unknown';
        return { status: 'failed', reason };
      }
    },

    async signOut() {
      // The app's own session ends whether or not Google clears its selected account.
      await GoogleOneTapSignIn.signOut().catch(() => undefined);
    },
  };
}
