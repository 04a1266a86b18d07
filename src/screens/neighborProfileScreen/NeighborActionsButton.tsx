import Ban from 'lucide-react-native/icons/ban';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useUserBlocking } from '@/hooks/useUserBlocking';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { UserPublic } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

export function NeighborActionsButton({ user }: { user: UserPublic }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmBlock, isPending } = useUserBlocking();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const reportAction = {
    label: t('profile.neighbor.report'),
    icon: Flag,
    onPress: () => navigation.navigate('Report', { targetType: 'user', targetId: user.id }),
  };
  const blockAction = {
    label: t('profile.block.action'),
    icon: Ban,
    isDestructive: true,
    onPress: () => confirmBlock(user),
  };

  return (
    <>
      <RoundButton
        icon={Ellipsis}
        accessibilityLabel={t('common.more')}
        isLoading={isPending}
        onPress={() => setIsSheetVisible(true)}
      />
      <ActionSheet
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={getDisplayName(user, t)}
        actions={user.isBlocked ? [reportAction] : [reportAction, blockAction]}
      />
    </>
  );
}
