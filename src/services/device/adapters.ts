import type { ComponentType } from 'react';

import type { ClipboardService } from './clipboardService';
import type { DateTimePickerProps } from './dateTimePicker';
import type { GoogleSignInService } from './googleSignInService';
import type { LocationService } from './locationService';
import type { MapViewProps } from './mapView';
import type { PhotoService } from './photoService';
import type { PushService } from './pushService';
import type { ShareService } from './shareService';
import type { SocketFactory } from './socketFactory';
import type { SystemService } from './systemService';
import type { TokenStorage } from './tokenStorage';

export interface AppConfig {
  /** Origin of the API without a trailing slash, such as `https://api.example.com`. */
  apiUrl: string;
  contactEmail: string;
  appVersion: string;
}

/** Everything that depends on the device or the build. An entry point creates it and passes it to `App`. */
export interface Adapters {
  config: AppConfig;
  googleSignIn: GoogleSignInService;
  tokenStorage: TokenStorage;
  location: LocationService;
  photos: PhotoService;
  push: PushService;
  share: ShareService;
  clipboard: ClipboardService;
  system: SystemService;
  createSocket: SocketFactory;
  /** `null` when the build cannot draw a map: Android without a maps key. */
  MapView: ComponentType<MapViewProps> | null;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
