import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import type { OfferPublic } from '@/services/apis/schema.generated';

const PHOTO_CLASS_NAMES = {
  small: 'h-11 w-11 rounded-xl',
  medium: 'h-16 w-16 rounded-input',
  large: 'h-[120px] w-[120px] rounded-card',
};

type OfferPhotosProps = {
  offer: OfferPublic;
  size: keyof typeof PHOTO_CLASS_NAMES;
  fadesIn?: boolean;
};

/** The first offered item beside the requested one. Decorative for screen readers. */
export function OfferPhotos({ offer, size, fadesIn }: OfferPhotosProps): ReactElement {
  const [firstOfferedItem, ...furtherItems] = offer.offeredListings;
  const photoProps = { className: PHOTO_CLASS_NAMES[size], fadesIn };

  return (
    <View aria-hidden className="flex-row items-center gap-1">
      {firstOfferedItem && (
        <>
          <View>
            <Photo url={firstOfferedItem.thumbnailUrl} {...photoProps} />
            {furtherItems.length > 0 && (
              <View className="absolute bottom-1 right-1 rounded-full bg-black/70 px-1.5">
                <AppText variant="micro" color="white">
                  +{furtherItems.length}
                </AppText>
              </View>
            )}
          </View>
          <Icon icon={ArrowLeftRight} color="primary" size={size === 'large' ? 24 : 18} />
        </>
      )}
      <Photo url={offer.listing.thumbnailUrl} {...photoProps} />
    </View>
  );
}
