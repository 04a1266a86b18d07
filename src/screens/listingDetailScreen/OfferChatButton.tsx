import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';

import { Button } from '@/components/buttons/Button';
import { useAppNavigation } from '@/navigation/useAppNavigation';

type OfferChatButtonProps = {
  label: string;
  conversationId: string;
  size?: 'medium' | 'large';
  className?: string;
};

export function OfferChatButton({
  conversationId,
  ...buttonProps
}: OfferChatButtonProps): ReactElement {
  const navigation = useAppNavigation();

  return (
    <Button
      icon={MessageCircle}
      // Returns to the chat when the listing was opened from it.
      onPress={() => navigation.navigate('Chat', { conversationId }, { pop: true })}
      {...buttonProps}
    />
  );
}
