import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingQueueName } from '@/services/apis/adminApi';

export type QueueTab = 'reports' | ListingQueueName;

export function EmptyQueue({ tab }: { tab: QueueTab }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <EmptyState
      icon={ShieldCheck}
      title={t(`admin.empty.${tab}.title`)}
      message={t(`admin.empty.${tab}.message`)}
      action={{
        label: t('admin.empty.action'),
        onPress: () => navigation.navigate('ModerationHistory'),
      }}
    />
  );
}
