import Leaf from 'lucide-react-native/icons/leaf';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/media/Icon';
import { getAllItems } from '@/components/offers/offerDetails';
import { OfferPhotos } from '@/components/offers/OfferPhotos';
import { AppText } from '@/components/text/AppText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';
import { useProfile } from '@/services/queries/profileQueries';
import { playSuccessHaptic } from '@/utils/haptics';

export function CompletionSummary({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { reusedItemCount } = useProfile();
  const isShortWindow = useIsShortWindow();
  const itemCount = getAllItems(offer).length;

  useEffect(() => {
    playSuccessHaptic();
  }, []);

  return (
    <View className="items-center gap-3">
      <Animated.View entering={ZoomIn.springify()}>
        <OfferPhotos offer={offer} size={isShortWindow ? 'medium' : 'large'} fadesIn={false} />
      </Animated.View>
      <AppText variant="title" className="mt-2 text-center">
        {t(`reviews.title.${offer.mode}`)}
      </AppText>
      <View className="max-w-full flex-row items-center gap-2 rounded-input bg-primary-muted px-3.5 py-2.5">
        <Icon icon={Leaf} color="primary" size={18} />
        <AppText variant="caption" weight="semibold" color="primary" className="shrink">
          {t('offers.progress.keptInUse', { count: itemCount })}
        </AppText>
      </View>
      {reusedItemCount > itemCount && (
        <AppText variant="caption" color="muted" className="text-center">
          {t('reviews.totalKeptInUse', { count: reusedItemCount })}
        </AppText>
      )}
    </View>
  );
}
