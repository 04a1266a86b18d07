import Ban from 'lucide-react-native/icons/ban';
import UserCheck from 'lucide-react-native/icons/user-check';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import type { UserSummary } from '@/services/apis/schema.generated';
import { useBlockMutation } from '@/services/mutations/userMutations';
import { getDisplayName } from '@/utils/users';

type NamedUser = Pick<UserSummary, 'id' | 'displayName' | 'isDeleted'>;

/** Each function asks first, reports the outcome, and resolves to true when the change was saved. */
type UserBlocking = {
  confirmBlock: (user: NamedUser) => Promise<boolean>;
  confirmUnblock: (user: NamedUser) => Promise<boolean>;
  isPending: boolean;
};

export function useUserBlocking(): UserBlocking {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const blockMutation = useBlockMutation();

  async function confirmChange(user: NamedUser, action: 'block' | 'unblock'): Promise<boolean> {
    const name = getDisplayName(user, t);
    const isBlocked = action === 'block';
    const isConfirmed = await confirm({
      title: t(`profile.${action}.title`, { name }),
      message: t(`profile.${action}.message`),
      confirmLabel: t(`profile.${action}.action`),
      icon: isBlocked ? Ban : UserCheck,
      isDestructive: isBlocked,
    });
    if (!isConfirmed) return false;

    try {
      await blockMutation.mutateAsync({ userId: user.id, isBlocked });
      showSuccess(t(`profile.${action}.success`, { name }));
      return true;
    } catch (error) {
      showApiError(error);
      return false;
    }
  }

  return {
    confirmBlock: (user) => confirmChange(user, 'block'),
    confirmUnblock: (user) => confirmChange(user, 'unblock'),
    isPending: blockMutation.isPending,
  };
}
