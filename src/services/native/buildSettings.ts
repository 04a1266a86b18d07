import Constants from 'expo-constants';

import type { AppConfig } from '@/services/device';

/** The values that app.config.ts copies from the environment into the build. */
export interface BuildSettings {
  apiUrl?: string;
  contactEmail?: string;
  googleWebClientId?: string;
  googleIosClientId?: string;
  hasAndroidMapsKey?: boolean;
  eas?: { projectId?: string };
}

export function getBuildSettings(): BuildSettings {
  return Constants.expoConfig?.extra ?? {};
}

export function getAppConfig(): AppConfig {
  const { apiUrl, contactEmail } = getBuildSettings();
  if (!apiUrl) {
    throw new Error('extra.apiUrl is missing from the app config; build with API_URL set');
  }
  return {
    apiUrl,
    contactEmail: contactEmail ?? `support@${new URL(apiUrl).hostname}`,
    appVersion: Constants.expoConfig?.version ?? '',
  };
}
