export interface TokenStorage {
  /** Resolves to `null` when no session token is stored or the stored one is unreadable. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}
