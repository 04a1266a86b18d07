import type { Adapters, AppConfig } from '@/services/device';

import { createFakeSocket } from './createFakeSocket';
import { FakeClipboardService } from './FakeClipboardService';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeGoogleSignInService } from './FakeGoogleSignInService';
import { FakeLocationService } from './FakeLocationService';
import { FakePhotoService } from './FakePhotoService';
import { FakePushService } from './FakePushService';
import { FakeShareService } from './FakeShareService';
import { FakeSystemService } from './FakeSystemService';
import { FakeTokenStorage } from './FakeTokenStorage';
import { FakeMapView } from './map/FakeMapView';

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    fakePushService: FakePushService;
  }
}

/** Reads a value that a Playwright test stored before the app started. */
function getPreset(name: 'idToken' | 'pushPermission' | 'launchPushData'): string | null {
  return sessionStorage.getItem(`komshu.dev.${name}`);
}

function createFakePushService(): FakePushService {
  const permission = getPreset('pushPermission');
  const launchData = getPreset('launchPushData');
  return new FakePushService({
    permissionStatus: permission === 'granted' || permission === 'denied' ? permission : undefined,
    launchData: launchData ? JSON.parse(launchData) : undefined,
  });
}

export function createBrowserAdapters(config: AppConfig): Adapters {
  window.fakePushService = createFakePushService();

  return {
    config,
    googleSignIn: new FakeGoogleSignInService(() => getPreset('idToken')),
    tokenStorage: new FakeTokenStorage(),
    location: new FakeLocationService(),
    photos: new FakePhotoService(config.apiUrl),
    push: window.fakePushService,
    share: new FakeShareService(),
    clipboard: new FakeClipboardService(),
    system: new FakeSystemService(),
    createSocket: createFakeSocket,
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
  };
}
