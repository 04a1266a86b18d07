import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type { Adapters } from '@/services/device';

import { createBrowserAdapters } from './createBrowserAdapters';
import { FakeGoogleSignInService } from './FakeGoogleSignInService';
import { FakePushService } from './FakePushService';

type NativeAdaptersModule = typeof import('@/services/native/createNativeAdapters');

/** On a phone, only the adapters that need credentials are stand-ins. In a browser, all are. */
export function createDevAdapters(apiUrl: string): Adapters {
  const config = {
    apiUrl,
    contactEmail: 'support@example.com',
    appVersion: Constants.expoConfig?.version ?? '',
  };
  if (Platform.OS === 'web') {
    return createBrowserAdapters(config);
  }

  // eslint-disable-next-line @typescript-eslint/no-require-imports -- a browser throws on importing it
  const nativeModule: NativeAdaptersModule = require('@/services/native/createNativeAdapters');
  return {
    ...nativeModule.createNativeAdapters(config),
    googleSignIn: new FakeGoogleSignInService(),
    push: new FakePushService(),
  };
}
