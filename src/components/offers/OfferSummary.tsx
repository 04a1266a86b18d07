import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { OfferPhotos } from './OfferPhotos';
import { describeProgress, describeRequest, describeSwap } from './offerTexts';

/** Below this width, two medium photos leave too little room for the text beside them. */
const NARROW_WINDOW_WIDTH = 370;

/** What is exchanged, and where the offer stands. */
export function OfferSummary({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isSwap = offer.mode === 'swap';
  const isCompact = isSwap && (width < NARROW_WINDOW_WIDTH || hasLargeText);
  const { headline, detail } = isSwap ? describeSwap(offer, t) : describeRequest(offer, t);
  const progress = (
    <AppText variant="caption" color="muted">
      {describeProgress(offer, t)}
    </AppText>
  );

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-3">
        <OfferPhotos offer={offer} size={isCompact ? 'small' : 'medium'} />
        <View className="flex-1">
          <AppText variant="captionStrong" numberOfLines={2}>
            {headline}
          </AppText>
          {detail ? (
            <AppText variant="caption" color="muted" numberOfLines={2}>
              {detail}
            </AppText>
          ) : null}
          {!isCompact && progress}
        </View>
      </View>
      {isCompact && progress}
    </View>
  );
}
