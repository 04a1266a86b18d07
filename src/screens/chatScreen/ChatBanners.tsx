import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { StaleDataNotice } from '@/components/feedback/StaleDataNotice';
import { OfferBanner } from '@/components/offers/OfferBanner';
import { useTranslation } from '@/i18n/useTranslation';

type ChatBannersProps = { offerId: string; messagesQuery: UseQueryResult };

export function ChatBanners({ offerId, messagesQuery }: ChatBannersProps): ReactElement {
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  // On a small phone, the banners and the keyboard together would leave no room for messages.
  return (
    <View className="gap-2 px-4" style={{ display: isKeyboardVisible ? 'none' : 'flex' }}>
      <OfferBanner offerId={offerId} />
      <StaleDataNotice query={messagesQuery} offlineMessage={t('chat.offlineBanner')} />
    </View>
  );
}
