import type { SystemService } from '@/services/device';

import { showChooser } from './chooser';

export class FakeSystemService implements SystemService {
  async openSettings(): Promise<void> {
    await showChooser('A phone opens its system settings here', []);
  }

  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void {
    document.documentElement.style.colorScheme =
      colorScheme === 'system' ? 'light dark' : colorScheme;
  }
}
