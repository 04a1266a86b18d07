import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useTranslation } from '@/i18n/useTranslation';
import { useLiftBanMutation } from '@/services/mutations/adminMutations';

type LiftBanButtonProps = { actionId: string; userName: string };

export function LiftBanButton({ actionId, userName }: LiftBanButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const liftBanMutation = useLiftBanMutation();

  async function confirmLift(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('admin.history.liftBanTitle', { name: userName }),
      message: t('admin.history.liftBanMessage'),
      confirmLabel: t('admin.history.liftBan'),
      icon: UserCheck,
    });
    if (!isConfirmed) return;

    try {
      await liftBanMutation.mutateAsync(actionId);
      showSuccess(t('admin.history.liftBanSuccess'));
    } catch (error) {
      showApiError(error);
    }
  }

  return (
    <Button
      label={t('admin.history.liftBan')}
      accessibilityLabel={`${t('admin.history.liftBan')}, ${userName}`}
      variant="tonal"
      size="medium"
      isLoading={liftBanMutation.isPending}
      onPress={confirmLift}
      className="mt-1 self-start"
    />
  );
}
