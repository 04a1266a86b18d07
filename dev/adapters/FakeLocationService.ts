import type { LocationOptions, LocationResult, LocationService } from '@/services/device';

import { showChooser } from './chooser';

const KADIKOY = { lat: 40.9903, lng: 29.029 };

export class FakeLocationService implements LocationService {
  async getCurrentLocation({ canPrompt = true }: LocationOptions = {}): Promise<LocationResult> {
    if (!canPrompt) return { status: 'success', coordinates: KADIKOY };

    const result = await showChooser<LocationResult>('Allow Komshu to use your location?', [
      { label: 'Allow (Kadıköy)', value: { status: 'success', coordinates: KADIKOY } },
      { label: 'Deny', value: { status: 'denied' } },
    ]);
    return result ?? { status: 'unavailable' };
  }
}
