import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';

import { ListRow } from '@/components/lists/ListRow';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useDataExportMutation } from '@/services/mutations/profileMutations';

export function DataExportRow(): ReactElement {
  const { t } = useTranslation();
  const { showApiError } = useToast();
  const exportMutation = useDataExportMutation();

  return (
    <ListRow
      icon={Download}
      title={t('settings.downloadData')}
      isLoading={exportMutation.isPending}
      onPress={() => exportMutation.mutate(undefined, { onError: showApiError })}
    />
  );
}
