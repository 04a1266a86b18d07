import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

import { version } from './package.json';
import type { BuildSettings } from './src/services/native/buildSettings';

const APPLICATION_ID = 'app.komshu';
const BRAND_COLOR = '#2E8862';

const PURPOSE_STRINGS = {
  en: {
    NSCameraUsageDescription: 'Komshu uses the camera for photos of your items, profile and chats.',
    NSLocationWhenInUseUsageDescription:
      'Komshu uses your approximate location to show items near you.',
    NSPhotoLibraryUsageDescription:
      'Komshu uses only the photos that you choose for your items, profile and chats.',
  },
  tr: {
    NSCameraUsageDescription:
      'Komshu, eşyalarının, profilinin ve sohbetlerinin fotoğrafları için kamerayı kullanır.',
    NSLocationWhenInUseUsageDescription:
      'Komshu, yakınındaki eşyaları göstermek için yaklaşık konumunu kullanır.',
    NSPhotoLibraryUsageDescription:
      'Komshu, yalnızca eşyaların, profilin ve sohbetlerin için seçtiğin fotoğrafları kullanır.',
  },
};

/** Permissions that libraries or the project template declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
];

function getVariable(name: string): string | undefined {
  return process.env[name]?.trim() || undefined;
}

/** Expo CLI sets NODE_ENV to production whenever it bundles a release. */
function getApiUrl(): string | undefined {
  const apiUrl = getVariable('API_URL');
  if (apiUrl === undefined && process.env.NODE_ENV === 'production') {
    throw new Error('API_URL is required for a release build, such as https://api.example.com');
  }
  if (apiUrl !== undefined && !/^https?:\/\/[^/\s]+\/?$/.test(apiUrl)) {
    throw new Error(`API_URL=${apiUrl} is not an origin, such as https://api.example.com`);
  }
  return apiUrl?.replace(/\/$/, '');
}

/** The sign-in plugin requires a scheme even in a development client, which has no client ID. */
function getGoogleUrlScheme(iosClientId = 'unset.apps.googleusercontent.com'): string {
  return iosClientId.split('.').reverse().join('.');
}

/** expo-image-picker needs WRITE_EXTERNAL_STORAGE to open the camera, but only before Android 10. */
const withLegacyCameraStorage: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(attributes, {
          'android:maxSdkVersion': '28',
          'tools:replace': 'android:maxSdkVersion',
        });
      }
    }
    return modConfig;
  });

export default function createConfig(): ExpoConfig {
  const androidGoogleMapsApiKey = getVariable('ANDROID_MAPS_API_KEY');
  const settings = {
    apiUrl: getApiUrl(),
    contactEmail: getVariable('CONTACT_EMAIL'),
    googleWebClientId: getVariable('GOOGLE_WEB_CLIENT_ID'),
    googleIosClientId: getVariable('GOOGLE_IOS_CLIENT_ID'),
    hasAndroidMapsKey: androidGoogleMapsApiKey !== undefined,
    eas: { projectId: getVariable('EAS_PROJECT_ID') },
  } satisfies BuildSettings;

  return withLegacyCameraStorage({
    name: 'Komshu',
    slug: 'komshu',
    scheme: 'komshu',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/images/icon.png',
    locales: { en: { ios: PURPOSE_STRINGS.en }, tr: { ios: PURPOSE_STRINGS.tr } },
    ios: {
      bundleIdentifier: APPLICATION_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APPLICATION_ID,
      googleServicesFile: getVariable('GOOGLE_SERVICES_FILE'),
      blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: './assets/images/adaptive-icon.png',
        monochromeImage: './assets/images/adaptive-icon-monochrome.png',
        backgroundColor: BRAND_COLOR,
      },
    },
    plugins: [
      [
        'expo-image-picker',
        {
          cameraPermission: PURPOSE_STRINGS.en.NSCameraUsageDescription,
          microphonePermission: false,
          // No prompt shows it, but the App Store rejects a build that links PhotoKit without it.
          photosPermission: PURPOSE_STRINGS.en.NSPhotoLibraryUsageDescription,
        },
      ],
      ['expo-localization', { supportedLocales: Object.keys(PURPOSE_STRINGS) }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PURPOSE_STRINGS.en.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          locationFullAccuracyPermission: false,
          motionUsagePermission: false,
          isIosReducedAccuracyByDefault: true,
        },
      ],
      ['expo-notifications', { icon: './assets/images/notification-icon.png', color: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/images/splash-icon.png',
          imageWidth: 120,
          backgroundColor: '#FBFDF3',
          dark: { image: './assets/images/splash-icon.png', backgroundColor: '#0E140F' },
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey }],
      [
        'react-native-nitro-google-signin',
        { iosUrlScheme: getGoogleUrlScheme(settings.googleIosClientId) },
      ],
    ],
    extra: settings,
  });
}
