import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RoundButton } from '@/components/buttons/RoundButton';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { FocusedStatusBar } from '@/components/layout/FocusedStatusBar';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { ShareListingButton } from '@/components/listings/ShareListingButton';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { cn } from '@/utils/cn';

type DetailHeaderProps = { listing: ListingPublic; isOverPhoto: boolean };

/** Floats over the photo, and becomes opaque once the photo has scrolled away. */
export function DetailHeader({ listing, isOverPhoto }: DetailHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const insets = useSafeAreaInsets();

  return (
    <View
      className={cn(
        'absolute inset-x-0 top-0 z-10 border-b',
        isOverPhoto ? 'border-transparent bg-transparent' : 'border-border bg-background',
      )}
      style={{ paddingTop: insets.top }}
    >
      {isOverPhoto && <FocusedStatusBar style="light" />}
      <ScreenHeader
        headerActions={
          <>
            {!listing.isOwn && (
              <FavoriteButton listingId={listing.id} isFavorite={listing.isFavorite} />
            )}
            <ShareListingButton listing={listing} />
            {!listing.isOwn && (
              <RoundButton
                icon={Flag}
                accessibilityLabel={t('listing.detail.report')}
                onPress={() =>
                  navigation.navigate('Report', { targetType: 'listing', targetId: listing.id })
                }
              />
            )}
          </>
        }
      />
    </View>
  );
}
