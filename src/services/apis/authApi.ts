import { apiClient } from './apiClient';
import type { SignInResponse } from './schema.generated';

export async function signInWithGoogle(idToken: string): Promise<SignInResponse> {
  const { data } = await apiClient.post<SignInResponse>('/auth/google', { idToken });
  return data;
}

export async function revokeSession(): Promise<void> {
  await apiClient.post('/auth/sign-out');
}
