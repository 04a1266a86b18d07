import type { LucideIcon } from 'lucide-react-native';
import { createContext, useContext, type ReactNode } from 'react';

export type ConfirmOptions = {
  title: string;
  /** Names the consequence. */
  message: string;
  /** Shown under the message. */
  details?: ReactNode;
  confirmLabel: string;
  /** Defaults to "Cancel". Null leaves only the confirm button. */
  cancelLabel?: string | null;
  icon?: LucideIcon;
  isDestructive?: boolean;
};

/** Shows a dialog. Resolves to true when it is confirmed, and to false when it is dismissed. */
export type Confirm = (options: ConfirmOptions) => Promise<boolean>;

export const ConfirmContext = createContext<Confirm | null>(null);

export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm must be called inside OverlayProvider');
  }
  return confirm;
}
