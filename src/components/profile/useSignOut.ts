import LogOut from 'lucide-react-native/icons/log-out';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useTranslation } from '@/i18n/useTranslation';
import { useSignOutMutation } from '@/services/mutations/sessionMutations';

type SignOut = { confirmSignOut: () => Promise<void>; isPending: boolean };

/** Asks first, because signing out deletes the drafts on this device. */
export function useSignOut(): SignOut {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const signOutMutation = useSignOutMutation();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.signOut.title'),
      message: t('settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
      icon: LogOut,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return { confirmSignOut, isPending: signOutMutation.isPending };
}
