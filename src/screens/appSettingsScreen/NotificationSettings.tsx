import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListGroup } from '@/components/lists/ListGroup';
import { SwitchRow } from '@/components/lists/SwitchRow';
import { useToast } from '@/components/overlays/useToast';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useTranslation } from '@/i18n/useTranslation';
import { useUpdateSettingsMutation } from '@/services/mutations/profileMutations';
import { useProfile } from '@/services/queries/profileQueries';

import { PushPermissionNotice } from './PushPermissionNotice';

const TOGGLES = [
  { field: 'pushOffers', icon: ArrowLeftRight },
  { field: 'pushMessages', icon: MessageCircle },
  { field: 'pushAlerts', icon: Sparkles },
] as const;

export function NotificationSettings(): ReactElement {
  const { t } = useTranslation();
  const { showApiError } = useToast();
  const profile = useProfile();
  const settingsMutation = useUpdateSettingsMutation();

  return (
    <View className="gap-2">
      <SectionLabel label={t('settings.notifications.title')} />
      <PushPermissionNotice />
      <ListGroup>
        {TOGGLES.map(({ field, icon }) => (
          <SwitchRow
            key={field}
            icon={icon}
            title={t(`settings.notifications.${field}`)}
            value={profile[field]}
            onValueChange={(value) =>
              settingsMutation.mutateAsync({ [field]: value }).catch(showApiError)
            }
          />
        ))}
      </ListGroup>
    </View>
  );
}
