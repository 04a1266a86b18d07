import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useTranslation } from '@/i18n/useTranslation';
import { useSignOutMutation } from '@/services/mutations/sessionMutations';

export function SignOutRow(): ReactElement {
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

  return (
    <ListRow
      icon={LogOut}
      title={t('settings.signOut.action')}
      showsChevron={false}
      isLoading={signOutMutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
