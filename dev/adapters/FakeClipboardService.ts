import type { ClipboardService } from '@/services/device';

export class FakeClipboardService implements ClipboardService {
  readonly hasSystemConfirmation = false;

  copyText(text: string): Promise<void> {
    return navigator.clipboard.writeText(text);
  }
}
