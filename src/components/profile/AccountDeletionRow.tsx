import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

export function AccountDeletionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListRow
      icon={Trash}
      title={t('settings.deletion.title')}
      isDestructive
      onPress={() => navigation.navigate('AccountDeletion')}
    />
  );
}
