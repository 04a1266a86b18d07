import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

import { useTranslation } from '@/i18n/useTranslation';
import { getErrorTranslationKey } from '@/services/apis/apiError';
import { playErrorHaptic, playSuccessHaptic } from '@/utils/haptics';

import type { ToastType } from './ToastHost';

type ToastActions = {
  showSuccess: (message: string) => void;
  showInfo: (message: string) => void;
  showError: (message: string) => void;
  /** Shows the translated cause of a failed request. */
  showApiError: (error: unknown) => void;
};

function showToast(type: ToastType, message: string): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
  if (type === 'success') playSuccessHaptic();
  if (type === 'error') playErrorHaptic();
}

export function useToast(): ToastActions {
  const { t } = useTranslation();

  return useMemo(
    () => ({
      showSuccess: (message) => showToast('success', message),
      showInfo: (message) => showToast('info', message),
      showError: (message) => showToast('error', message),
      showApiError: (error) => showToast('error', t(getErrorTranslationKey(error))),
    }),
    [t],
  );
}
