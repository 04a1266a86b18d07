import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useTranslation } from '@/i18n/useTranslation';
import { useFavoriteMutation } from '@/services/mutations/favoriteMutations';
import { useFavoritesStore } from '@/store/favoritesStore';
import { playSelectionHaptic } from '@/utils/haptics';

type FavoriteButtonProps = {
  listingId: string;
  isFavorite: boolean;
  size?: 'small' | 'medium';
  className?: string;
};

export function FavoriteButton({
  listingId,
  isFavorite,
  size,
  className,
}: FavoriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const favoriteMutation = useFavoriteMutation();

  function explainFirstFavorite(): void {
    // Read without subscribing, so that the other cards do not render again.
    const { hasSeenExplanation, markExplanationSeen } = useFavoritesStore.getState();
    if (hasSeenExplanation) return;
    markExplanationSeen();
    void confirm({
      icon: Heart,
      title: t('favorites.explanation.title'),
      message: t('favorites.explanation.message'),
      confirmLabel: t('favorites.explanation.confirm'),
      cancelLabel: null,
    });
  }

  function toggleFavorite(): void {
    playSelectionHaptic();
    favoriteMutation.mutate(
      { listingId, isFavorite: !isFavorite },
      { onSuccess: isFavorite ? undefined : explainFirstFavorite },
    );
  }

  return (
    <RoundButton
      icon={Heart}
      accessibilityLabel={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      onPress={toggleFavorite}
      color={isFavorite ? 'danger' : 'foreground'}
      isFilled={isFavorite}
      size={size}
      className={className}
    />
  );
}
