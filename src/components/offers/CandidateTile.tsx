import Check from 'lucide-react-native/icons/check';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { Photo } from '@/components/media/Photo';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferCandidate } from '@/services/apis/schema.generated';
import { cn } from '@/utils/cn';

type CandidateTileProps = {
  candidate: OfferCandidate;
  role: 'checkbox' | 'radio';
  favoriteLabel: string;
  isSelected: boolean;
  onPress: () => void;
};

/** Unlike Badge, it wraps, because a tile is narrower than "Saved by" and a name. */
function CandidateMark({
  candidate,
  favoriteLabel,
}: Pick<CandidateTileProps, 'candidate' | 'favoriteLabel'>): ReactElement | null {
  const { t } = useTranslation();
  const marks = [
    {
      isShown: candidate.status !== 'active',
      label: t(`listing.statuses.${candidate.status}`),
      className: 'bg-black/70',
      color: 'white',
      icon: undefined,
    },
    {
      isShown: candidate.isFavoritedByOwner,
      label: favoriteLabel,
      className: 'bg-free',
      color: 'onFree',
      icon: Heart,
    },
    {
      isShown: candidate.isInDesiredCategory,
      label: t('offers.candidates.desired'),
      className: 'bg-swap',
      color: 'white',
      icon: Sparkles,
    },
  ] as const;
  const mark = marks.find(({ isShown }) => isShown);
  if (!mark) return null;

  return (
    <View className="absolute inset-x-1 bottom-1 flex-row">
      <View
        className={cn(
          'shrink flex-row items-center gap-0.5 rounded-xl px-1.5 py-0.5',
          mark.className,
        )}
      >
        {mark.icon && <Icon icon={mark.icon} color={mark.color} size={11} isFilled />}
        <AppText
          variant="micro"
          color={mark.color}
          numberOfLines={2}
          // The tile does not grow with the text, and a larger word would break in the middle.
          maxFontSizeMultiplier={1.1}
          className="shrink"
          style={{ fontSize: 11 }}
        >
          {mark.label}
        </AppText>
      </View>
    </View>
  );
}

export function CandidateTile({
  candidate,
  role,
  favoriteLabel,
  isSelected,
  onPress,
}: CandidateTileProps): ReactElement {
  const isSelectable = candidate.status === 'active';

  return (
    <PressableSurface
      isLabeledByContent
      role={role}
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={onPress}
      className="gap-1"
    >
      <View>
        <Photo
          url={candidate.thumbnailUrl}
          className={cn('aspect-square w-full rounded-input', !isSelectable && 'opacity-50')}
        />
        {isSelected && (
          <View className="absolute inset-0 rounded-input border-[3px] border-primary" />
        )}
        {isSelectable && (
          <View
            className={cn(
              'absolute right-2 top-2 h-6 w-6 items-center justify-center rounded-full border-2 border-white',
              isSelected ? 'bg-swap' : 'bg-black/30',
            )}
          >
            {isSelected && <Icon icon={Check} color="white" size={14} />}
          </View>
        )}
        <CandidateMark candidate={candidate} favoriteLabel={favoriteLabel} />
      </View>
      <AppText variant="captionStrong" numberOfLines={2}>
        {candidate.title}
      </AppText>
    </PressableSurface>
  );
}
