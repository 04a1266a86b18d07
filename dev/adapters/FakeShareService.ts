import type { ShareService } from '@/services/device';

import { showChooser } from './chooser';

export class FakeShareService implements ShareService {
  async shareLink({ url, message }: { url: string; message: string }): Promise<void> {
    const action = await showChooser<() => unknown>(message, [
      { label: 'Open link', description: url, value: () => window.open(url) },
      { label: 'Copy link', value: () => navigator.clipboard.writeText(url) },
    ]);
    await action?.();
  }

  async shareJsonFile({ fileName, content }: { fileName: string; content: string }): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  }

  async deleteSharedFiles(): Promise<void> {}
}
