import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '@/services/device';

const TOKEN_KEY = 'komshu.sessionToken';
// The iOS keychain survives a reinstall and AsyncStorage does not, so a token without this
// marker belongs to an earlier installation.
const INSTALLATION_MARKER_KEY = 'komshu.installationMarker';

export const nativeTokenStorage: TokenStorage = {
  async getToken() {
    try {
      if ((await AsyncStorage.getItem(INSTALLATION_MARKER_KEY)) === null) {
        await SecureStore.deleteItemAsync(TOKEN_KEY);
        return null;
      }
      return await SecureStore.getItemAsync(TOKEN_KEY);
    } catch {
      // Android fails to decrypt the value after its keystore is reset.
      return null;
    }
  },

  async setToken(token) {
    await SecureStore.setItemAsync(TOKEN_KEY, token);
    await AsyncStorage.setItem(INSTALLATION_MARKER_KEY, 'true');
  },

  deleteToken() {
    return SecureStore.deleteItemAsync(TOKEN_KEY);
  },
};
