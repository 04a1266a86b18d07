import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useTranslation } from '@/i18n/useTranslation';

import { useSignOut } from './useSignOut';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const { confirmSignOut, isPending } = useSignOut();

  return (
    <ListRow
      icon={LogOut}
      title={t('settings.signOut.action')}
      showsChevron={false}
      isLoading={isPending}
      onPress={confirmSignOut}
    />
  );
}
