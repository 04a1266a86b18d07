import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useConfirm, type ConfirmOptions } from '@/components/overlays/useConfirm';
import { useTranslation } from '@/i18n/useTranslation';

type UnsavedChangesGuard = {
  /** Disables the guard. Call it after a save, before navigating away. */
  allowNavigation: () => void;
};

/** Asks before the back button, the back gesture or Android back discards the screen's input. */
export function useUnsavedChangesGuard(
  hasUnsavedChanges: boolean,
  confirmOptions?: Partial<ConfirmOptions>,
): UnsavedChangesGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isNavigationAllowed = useRef(false);

  function confirmDiscard(): Promise<boolean> {
    return confirm({
      title: t('common.unsavedChanges.title'),
      message: t('common.unsavedChanges.message'),
      confirmLabel: t('common.unsavedChanges.discard'),
      cancelLabel: t('common.unsavedChanges.keepEditing'),
      isDestructive: true,
      ...confirmOptions,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isNavigationAllowed.current || (await confirmDiscard())) {
      navigation.dispatch(data.action);
    }
  });

  const allowNavigation = useCallback(() => {
    isNavigationAllowed.current = true;
  }, []);

  return { allowNavigation };
}
