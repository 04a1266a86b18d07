export interface Coordinates {
  lat: number;
  lng: number;
}

export type LocationResult =
  | { status: 'success'; coordinates: Coordinates }
  | { status: 'denied' }
  /** Location services are switched off, or no position arrived before the timeout. */
  | { status: 'unavailable' };

export type LocationOptions = { canPrompt?: boolean };

export interface LocationService {
  /**
   * Shows the system's permission prompt when needed. With `canPrompt: false`, a missing permission
   * gives `denied` instead. Never rejects.
   */
  getCurrentLocation(options?: LocationOptions): Promise<LocationResult>;
}
