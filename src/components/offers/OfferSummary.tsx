import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/text/AppText';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { describeProgress, getGivenItems, getReceivedItems, summarizeTitles } from './offerDetails';
import { OfferPhotos } from './OfferPhotos';

/** Below this width, two medium photos leave too little room for the text beside them. */
const NARROW_WINDOW_WIDTH = 370;

function describeItems(offer: OfferPublic, t: Translate): { headline: string; detail?: string } {
  if (offer.mode === 'swap') {
    return {
      headline: summarizeTitles(getReceivedItems(offer), t),
      detail: t('offers.summary.forYour', { title: summarizeTitles(getGivenItems(offer), t) }),
    };
  }
  return {
    headline: t(`offers.summary.${offer.direction}Request`, { title: offer.listing.title }),
    detail: offer.message
      ? t('offers.summary.quotedMessage', { message: offer.message })
      : undefined,
  };
}

/** What is exchanged, and where the offer stands. */
export function OfferSummary({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();
  const { headline, detail } = describeItems(offer, t);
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
