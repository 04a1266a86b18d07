import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';

import { Notice } from '@/components/feedback/Notice';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useProfile } from '@/services/queries/profileQueries';
import { usePushPermissionQuery } from '@/services/queries/pushPermissionQueries';

/** Leads to Settings, where both the system's permission and the app's toggle can be turned on. */
export function AlertsOffNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { pushAlerts } = useProfile();
  const { data: permissionStatus = 'granted' } = usePushPermissionQuery();
  const isPermitted = permissionStatus === 'granted';

  if (isPermitted && pushAlerts) return null;

  return (
    <Notice
      tone="warning"
      icon={BellOff}
      title={t('savedSearches.alertsOff.noticeTitle')}
      message={t(`savedSearches.alertsOff.${isPermitted ? 'toggle' : 'permission'}`)}
      onPress={() => navigation.navigate('Settings')}
      className="mx-4 mb-3"
    />
  );
}
