type GoogleSignInFailureReason = 'play_services_missing' | 'network' | 'unknown';

export type GoogleSignInResult =
  | { status: 'success'; idToken: string }
  | { status: 'cancelled' }
  | { status: 'failed'; reason: GoogleSignInFailureReason };

/** No method rejects. */
export interface GoogleSignInService {
  signIn(): Promise<GoogleSignInResult>;
  /** Clears the selected account, so that the next `signIn` shows the account chooser. */
  signOut(): Promise<void>;
}
