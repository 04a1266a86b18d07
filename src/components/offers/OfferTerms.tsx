import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferPublic } from '@/services/apis/schema.generated';

import { getItemSections } from './offerTexts';

/** A compact list of what the viewer gets and gives, for a dialog. */
export function OfferTerms({ offer }: { offer: OfferPublic }): ReactElement {
  const { t } = useTranslation();

  return (
    <View className="mt-1 gap-2.5 self-stretch rounded-input bg-surface-muted p-3">
      {getItemSections(offer, t).map(({ title, items }) => (
        <View key={title} className="gap-1.5">
          <AppText variant="caption" color="muted">
            {title}
          </AppText>
          {items.map((item) => (
            <View key={item.id} className="flex-row items-center gap-2.5">
              <Photo url={item.thumbnailUrl} className="h-9 w-9 rounded-lg" />
              <AppText variant="captionStrong" numberOfLines={2} className="flex-1">
                {item.title}
              </AppText>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
