import { Platform } from 'react-native';

import type { BuildSettings } from './buildSettings';
import { createNativeAdapters } from './createNativeAdapters';

let mockSettings: BuildSettings;

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { version: '1.2.3', extra: mockSettings };
  },
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('react-native-maps', () => ({}));
jest.mock('react-native-nitro-google-signin', () => ({}));

const apiUrl = 'https://api.example.com';

test('reads the configuration from the build', () => {
  mockSettings = { apiUrl, contactEmail: 'help@example.com' };

  expect(createNativeAdapters().config).toEqual({
    apiUrl,
    contactEmail: 'help@example.com',
    appVersion: '1.2.3',
  });
});

test('names API_URL when the build has no API address', () => {
  mockSettings = {};

  expect(() => createNativeAdapters()).toThrow('API_URL');
});

test('has a map when the build has an Android maps key', () => {
  mockSettings = { apiUrl, hasAndroidMapsKey: true };

  expect(createNativeAdapters().MapView).not.toBeNull();
});

test('has a map without a maps key on iOS only', () => {
  mockSettings = { apiUrl, hasAndroidMapsKey: false };

  expect(createNativeAdapters().MapView !== null).toBe(Platform.OS === 'ios');
});
