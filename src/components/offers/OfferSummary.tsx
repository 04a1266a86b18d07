import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { OfferPhotos } from './OfferPhotos';
import { describeProgress, describeRequest, describeSwap } from './offerTexts';

/** Below this width, two medium photos leave too little room for the text beside them. */
const NARROW_WINDOW_WIDTH = 370;

/** What is exchanged, and where the offer stands. */
export function OfferSummary({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { headline, detail } =
    offer.mode === 'swap' ? describeSwap(offer, t) : describeRequest(offer, t);
  const isNarrow = useWindowDimensions().width < NARROW_WINDOW_WIDTH;

  return (
    <View className="flex-row items-center gap-3">
      <OfferPhotos offer={offer} size={isNarrow ? 'small' : 'medium'} />
      <View className="flex-1">
        <AppText variant="captionStrong" numberOfLines={2}>
          {headline}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {detail}
          </AppText>
        ) : null}
        <AppText variant="caption" color="muted">
          {describeProgress(offer, t)}
        </AppText>
      </View>
    </View>
  );
}
