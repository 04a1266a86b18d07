import { execFileSync } from 'node:child_process';

import type { ExpoConfig } from 'expo/config';

import createConfig from '../app.config';

const RELEASE_ENVIRONMENT = {
  NODE_ENV: 'production',
  // Without it, `expo config` resets NODE_ENV to development.
  EAS_BUILD: 'true',
  API_URL: 'https://api.example.com/',
  CONTACT_EMAIL: 'help@example.com',
  GOOGLE_WEB_CLIENT_ID: '1-web.apps.googleusercontent.com',
  GOOGLE_IOS_CLIENT_ID: '1-ios.apps.googleusercontent.com',
  ANDROID_MAPS_API_KEY: 'maps-key',
  EAS_PROJECT_ID: 'project-id',
} as const;

type ManifestElement = { $: Record<string, string> };

/** Returns the config of a release build, with the native files that its plugins write. */
function introspectConfig(): ExpoConfig {
  const cliPath = require.resolve('expo/bin/cli');
  const output = execFileSync(
    process.execPath,
    [cliPath, 'config', '--type', 'introspect', '--json'],
    {
      env: { ...RELEASE_ENVIRONMENT, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1' },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}

describe('a release build', () => {
  const config = introspectConfig();
  const { infoPlist } = config._internal?.modResults.ios;
  const { manifest } = config._internal?.modResults.android.manifest;
  const permissions = (manifest['uses-permission'] as ManifestElement[]).map(({ $ }) => $);

  function getPermissionNames({ isRemoved }: { isRemoved: boolean }): string[] {
    return permissions
      .filter((permission) => (permission['tools:node'] === 'remove') === isRemoved)
      .map((permission) => permission['android:name']?.replace('android.permission.', '') ?? '')
      .sort();
  }

  test('takes its settings from the environment', () => {
    expect(config.extra).toEqual({
      apiUrl: 'https://api.example.com',
      contactEmail: 'help@example.com',
      googleWebClientId: '1-web.apps.googleusercontent.com',
      googleIosClientId: '1-ios.apps.googleusercontent.com',
      hasAndroidMapsKey: true,
      eas: { projectId: 'project-id' },
    });
  });

  test('registers the URL scheme of the Google iOS client', () => {
    expect(infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['com.googleusercontent.apps.1-ios'],
    });
  });

  test('writes the maps key to the Android manifest', () => {
    expect(manifest.application[0]['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'maps-key' },
    });
  });

  // The camera and notification permissions come from the manifests of their libraries.
  test('adds only the minimum Android permissions', () => {
    expect(getPermissionNames({ isRemoved: false })).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('removes the Android permissions for microphone, precise location and media library', () => {
    expect(getPermissionNames({ isRemoved: true })).toEqual(
      expect.arrayContaining(['RECORD_AUDIO', 'ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE']),
    );
  });

  test('limits the storage permission to Android 9, whose camera needs it', () => {
    expect(permissions).toContainEqual(
      expect.objectContaining({
        'android:name': 'android.permission.WRITE_EXTERNAL_STORAGE',
        'android:maxSdkVersion': '28',
      }),
    );
  });

  // expo-dev-client adds the local network string, and strips it when Xcode builds a release.
  const purposeKeys = Object.keys(infoPlist)
    .filter((key) => key.includes('UsageDescription') && key !== 'NSLocalNetworkUsageDescription')
    .sort();

  test('declares iOS purposes for the camera, foreground location and photos only', () => {
    expect(purposeKeys).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test('declares no iOS background mode', () => {
    expect(infoPlist.UIBackgroundModes).toBeUndefined();
  });

  test.each(['en', 'tr'])('has every iOS purpose string in the locale %s', (locale) => {
    const strings = config.locales?.[locale] as { ios: Record<string, string> };

    expect(Object.keys(strings.ios).sort()).toEqual(purposeKeys);
  });
});

test.each([
  ['', 'API_URL is required for a release build'],
  ['api.example.com', 'API_URL=api.example.com is not an origin'],
])('a release build with API_URL="%s" fails and names the variable', (apiUrl, expectedMessage) => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'production', API_URL: apiUrl });

  expect(createConfig).toThrow(expectedMessage);
});

test('a development client needs no API address', () => {
  jest.replaceProperty(process, 'env', { NODE_ENV: 'development' });

  expect(createConfig).not.toThrow();
});
