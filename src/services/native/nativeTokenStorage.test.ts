import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './nativeTokenStorage';

const mockKeychain = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => void mockKeychain.delete(key)),
}));

beforeEach(() => nativeTokenStorage.setToken('session-token'));

test('returns the stored token', async () => {
  expect(await nativeTokenStorage.getToken()).toBe('session-token');
});

test('returns null after the token is deleted', async () => {
  await nativeTokenStorage.deleteToken();

  expect(await nativeTokenStorage.getToken()).toBeNull();
});

test('discards a token that survived a reinstall in the keychain', async () => {
  await AsyncStorage.clear();

  expect(await nativeTokenStorage.getToken()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('returns null when the token cannot be decrypted', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('Could not decrypt'));

  expect(await nativeTokenStorage.getToken()).toBeNull();
});

test('rejects when the token cannot be written', async () => {
  jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error('Keystore is locked'));

  await expect(nativeTokenStorage.setToken('other-token')).rejects.toThrow('Keystore is locked');
});
