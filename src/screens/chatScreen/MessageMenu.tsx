import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { ActionSheet, type SheetAction } from '@/components/overlays/ActionSheet';
import { useToast } from '@/components/overlays/useToast';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { MessagePublic, UserSummary } from '@/services/apis/schema.generated';
import { useAdapters } from '@/services/device';
import { getFirstName } from '@/utils/users';

type MessageMenuProps = { message: MessagePublic; counterpart: UserSummary; onClose: () => void };

export function MessageMenu({ message, counterpart, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const navigation = useAppNavigation();
  const { clipboard } = useAdapters();
  const { showSuccess, showError } = useToast();
  const isReceived = message.senderId === counterpart.id;
  const senderName = isReceived ? getFirstName(counterpart, t) : t('chat.messageMenu.you');

  async function copyText(): Promise<void> {
    try {
      await clipboard.copyText(message.body);
      if (!clipboard.hasSystemConfirmation) showSuccess(t('chat.messageMenu.copied'));
    } catch {
      showError(t('chat.messageMenu.copyError'));
    }
  }

  function reportMessage(): void {
    navigation.navigate('Report', { targetType: 'message', targetId: message.id });
  }

  const actions: SheetAction[] = [];
  if (message.kind === 'text') {
    actions.push({ label: t('chat.messageMenu.copy'), icon: Copy, onPress: () => void copyText() });
  }
  if (isReceived) {
    actions.push({ label: t('chat.messageMenu.report'), icon: Flag, onPress: reportMessage });
  }

  return (
    <ActionSheet
      isVisible
      onClose={onClose}
      title={`${senderName} · ${formatClockTime(message.sentAt)}`}
      actions={actions}
    />
  );
}
