import { Platform } from 'react-native';

import type { Adapters, AppConfig } from '@/services/device';

import { getAppConfig, getBuildSettings } from './buildSettings';
import { createNativeSocket } from './createNativeSocket';
import { createNativeClipboardService } from './nativeClipboardService';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { createNativeGoogleSignInService } from './nativeGoogleSignInService';
import { nativeLocationService } from './nativeLocationService';
import { NativeMapView } from './NativeMapView';
import { nativePhotoService } from './nativePhotoService';
import { createNativePushService } from './nativePushService';
import { nativeShareService } from './nativeShareService';
import { nativeSystemService } from './nativeSystemService';
import { nativeTokenStorage } from './nativeTokenStorage';

export function createNativeAdapters(config: AppConfig = getAppConfig()): Adapters {
  const settings = getBuildSettings();
  // Mounting a Google map without an API key crashes the app. iOS uses Apple Maps, which needs none.
  const canDrawMap = Platform.OS === 'ios' || settings.hasAndroidMapsKey;

  return {
    config,
    googleSignIn: createNativeGoogleSignInService({
      webClientId: settings.googleWebClientId,
      iosClientId: settings.googleIosClientId,
    }),
    tokenStorage: nativeTokenStorage,
    location: nativeLocationService,
    photos: nativePhotoService,
    push: createNativePushService(settings.eas?.projectId),
    share: nativeShareService,
    clipboard: createNativeClipboardService(),
    system: nativeSystemService,
    createSocket: createNativeSocket,
    MapView: canDrawMap ? NativeMapView : null,
    DateTimePicker: NativeDateTimePicker,
  };
}
