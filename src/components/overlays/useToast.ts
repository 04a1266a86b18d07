import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey } from '@/services/apis/apiError';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import type { ToastTone } from './ToastHost';

type ToastActions = {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  showError: (message: string) => void;
  /** Shows the translated cause of a failed request. */
  showApiError: (error: unknown) => void;
};

function presentToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  if (tone === 'success') playSuccessHaptic();
  if (tone === 'error') playErrorHaptic();
}

export function useToast(): ToastActions {
  const { t } = useTranslation();

  return useMemo(
    () => ({
      showSuccess: (message) => presentToast('success', message),
      showInfo: (message) => presentToast('info', message),
      showError: (message) => presentToast('error', message),
      showApiError: (error) => presentToast('error', t(getErrorTranslationKey(error))),
    }),
    [t],
  );
}
