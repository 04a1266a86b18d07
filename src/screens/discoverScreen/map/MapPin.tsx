import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

import type { PinGroup } from './clustering';

type MapPinProps = { group: PinGroup; isSelected: boolean };

function PinCount({ count }: { count: number }): ReactElement {
  return (
    <AppText variant="micro" color="white" allowFontScaling={false}>
      {count}
    </AppText>
  );
}

/** The nearest listing's photo with the group's count, or only the count without a listing. */
export function MapPin({ group, isSelected }: MapPinProps): ReactElement {
  const [listing] = group.listings;

  if (!listing) {
    return (
      <View className="rounded-full bg-brand/30 p-1.5">
        <View className="h-11 min-w-11 items-center justify-center rounded-full border-2 border-white bg-swap px-1.5">
          <PinCount count={group.count} />
        </View>
      </View>
    );
  }

  const modeBorderClassName = listing.mode === 'donation' ? 'border-free' : 'border-white';

  // Android clips a marker to its own bounds, so the frame has room for the count.
  return (
    <View className="h-16 w-16 items-center justify-center">
      <Photo
        url={listing.thumbnailUrl}
        className={cn(
          'rounded-input border-[3px]',
          isSelected ? 'h-[60px] w-[60px] border-primary' : `h-12 w-12 ${modeBorderClassName}`,
        )}
      />
      {group.count > 1 && (
        <View className="absolute right-0 top-0 h-6 min-w-6 items-center justify-center rounded-full bg-swap px-1.5">
          <PinCount count={group.count} />
        </View>
      )}
    </View>
  );
}
