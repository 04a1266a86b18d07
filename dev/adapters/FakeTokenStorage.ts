import type { TokenStorage } from '@/services/device';

const TOKEN_KEY = 'komshu.sessionToken';

/** Uses sessionStorage, so that each browser tab can sign in as a different user. */
export class FakeTokenStorage implements TokenStorage {
  async getToken(): Promise<string | null> {
    return sessionStorage.getItem(TOKEN_KEY);
  }

  async setToken(token: string): Promise<void> {
    sessionStorage.setItem(TOKEN_KEY, token);
  }

  async deleteToken(): Promise<void> {
    sessionStorage.removeItem(TOKEN_KEY);
  }
}
