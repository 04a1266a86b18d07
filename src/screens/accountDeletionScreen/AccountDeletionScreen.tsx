import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Package from 'lucide-react-native/icons/package';
import Shield from 'lucide-react-native/icons/shield';
import Trash from 'lucide-react-native/icons/trash';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { Screen } from '@/components/layout/Screen';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { DataExportRow } from '@/components/profile/DataExportRow';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAccountDeletionMutation } from '@/services/mutations/sessionMutations';

const CONSEQUENCES = [
  { id: 'profile', icon: UserX },
  { id: 'listings', icon: Package },
  { id: 'offers', icon: ArrowLeftRight },
  { id: 'messages', icon: MessageCircle },
  { id: 'reports', icon: Shield },
] as const;

export function AccountDeletionScreen(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const deleteMutation = useAccountDeletionMutation();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('settings.deletion.confirmTitle'),
      message: t('settings.deletion.confirmMessage'),
      confirmLabel: t('settings.deletion.confirmAction'),
      icon: Trash,
      isDestructive: true,
    });
    if (!isConfirmed) return;

    try {
      await deleteMutation.mutateAsync();
      showSuccess(t('settings.deletion.success'));
    } catch (error) {
      showApiError(error);
    }
  }

  return (
    <Screen
      isScrollable
      title={t('settings.deletion.title')}
      footer={
        <Button
          label={t('settings.deletion.action')}
          variant="danger"
          isLoading={deleteMutation.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <AppText color="muted">{t('settings.deletion.introduction')}</AppText>
      <ListGroup>
        {CONSEQUENCES.map(({ id, icon }) => (
          <ListRow
            key={id}
            icon={icon}
            title={t(`settings.deletion.consequences.${id}.title`)}
            subtitle={t(`settings.deletion.consequences.${id}.body`)}
          />
        ))}
      </ListGroup>
      <ListGroup title={t('settings.deletion.keepCopy')}>
        <DataExportRow />
      </ListGroup>
    </Screen>
  );
}
