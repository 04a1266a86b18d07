import { randomUUID } from 'expo-crypto';

import type { GoogleSignInResult, GoogleSignInService } from '@/services/device';

import { showChooser } from './chooser';

function chooseIdToken(): Promise<string | null> {
  return showChooser('Choose a demo account', [
    { label: 'Deniz', description: 'Has listings, offers and chats', value: 'dev:deniz' },
    { label: 'Elif', description: 'Swaps with Deniz', value: 'dev:elif' },
    { label: 'Moderator', description: 'Sees the admin queue', value: 'dev:moderator' },
    {
      label: 'New user',
      description: 'Starts at profile setup',
      value: `dev:neighbor-${randomUUID().slice(0, 8)}`,
    },
  ]);
}

export class FakeGoogleSignInService implements GoogleSignInService {
  /** `getPresetIdToken` lets a test sign in as any account without the chooser. */
  constructor(private readonly getPresetIdToken: () => string | null = () => null) {}

  async signIn(): Promise<GoogleSignInResult> {
    const idToken = this.getPresetIdToken() ?? (await chooseIdToken());
    return idToken === null ? { status: 'cancelled' } : { status: 'success', idToken };
  }

  async signOut(): Promise<void> {}
}
