import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';

import { ActionSheet } from '@/components/overlays/ActionSheet';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

/** The sheet is open while `messageId` is set. */
type MessageMenuProps = { messageId: string | null; onClose: () => void };

export function MessageMenu({ messageId, onClose }: MessageMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function reportMessage(): void {
    if (messageId) navigation.navigate('Report', { targetType: 'message', targetId: messageId });
  }

  return (
    <ActionSheet
      isVisible={messageId !== null}
      onClose={onClose}
      title={t('chat.messageMenu.title')}
      actions={[{ label: t('chat.messageMenu.report'), icon: Flag, onPress: reportMessage }]}
    />
  );
}
