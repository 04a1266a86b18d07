export interface ClipboardService {
  /** True when the system announces each copy, so the app must not announce it again. */
  hasSystemConfirmation: boolean;
  copyText(text: string): Promise<void>;
}
