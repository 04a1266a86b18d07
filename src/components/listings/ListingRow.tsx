import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';

type ListingRowProps = {
  listing: { title: string; thumbnailUrl: string | null };
  /** Shown above the title. */
  overline?: ReactNode;
  subtitle?: string;
  /** Shown under the title and the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
  /** Without it, a pressable row is named by its text. */
  accessibilityLabel?: string;
};

/** A thumbnail beside a title, for use inside a Card or a grouped list. */
export function ListingRow({
  listing,
  overline,
  subtitle,
  children,
  onPress,
  accessibilityLabel,
}: ListingRowProps): ReactElement {
  const content = (
    <View className="flex-row items-center gap-3 p-3">
      <Photo url={listing.thumbnailUrl} className="h-[68px] w-[68px] rounded-input" />
      <View className="flex-1 gap-1">
        {typeof overline === 'string' ? (
          <AppText variant="caption" color="muted">
            {overline}
          </AppText>
        ) : (
          overline
        )}
        <AppText variant="label" numberOfLines={1}>
          {listing.title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        ) : null}
        {children}
      </View>
      {onPress && <Icon icon={ChevronRight} color="muted" size={18} />}
    </View>
  );

  if (!onPress) return content;

  return (
    <PressableSurface
      isLabeledByContent
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
    >
      {content}
    </PressableSurface>
  );
}
