import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useTranslation } from '@/i18n/useTranslation';
import { useAdapters } from '@/services/device';
import { usePushPermissionPrompt } from '@/services/push/usePushPermissionPrompt';
import { usePushPermissionQuery } from '@/services/queries/pushPermissionQueries';

/** Shown while the system would not deliver notifications, whatever the toggles say. */
export function PushPermissionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const promptForPushPermission = usePushPermissionPrompt({ isRequestedByUser: true });
  const { data: status, refetch } = usePushPermissionQuery();

  if (status === undefined || status === 'granted') return null;

  const action =
    status === 'denied'
      ? { label: t('common.openSettings'), onPress: () => system.openSettings() }
      : {
          label: t('settings.notifications.turnOn'),
          onPress: () => promptForPushPermission().then(() => refetch()),
        };

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      message={t('settings.notifications.permissionOff')}
      action={action}
    />
  );
}
