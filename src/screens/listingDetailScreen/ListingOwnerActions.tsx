import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { isListingEditable } from '@/components/listings/isListingEditable';
import { useToast } from '@/components/overlays/useToast';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useListingTransitionMutation } from '@/services/mutations/listingMutations';

import { OfferChatButton } from './OfferChatButton';
import { useListingDeletion } from './useListingDeletion';

type ListingOwnerActionsProps = { listing: ListingPublic };

const TRANSITION_ICONS = { pause: Pause, resume: Play };

function VisibilityButton({ listing }: ListingOwnerActionsProps): ReactElement {
  const { t } = useTranslation();
  const { showSuccess, showApiError } = useToast();
  const transitionMutation = useListingTransitionMutation(listing.id);
  const showsIcon = !useHasLargeText();
  const transition = listing.status === 'paused' ? 'resume' : 'pause';

  return (
    <Button
      label={t(`listingForm.owner.${transition}.label`)}
      icon={showsIcon ? TRANSITION_ICONS[transition] : undefined}
      variant="secondary"
      size="medium"
      className="grow"
      isLoading={transitionMutation.isPending}
      onPress={() =>
        transitionMutation.mutate(transition, {
          onSuccess: () => showSuccess(t(`listingForm.owner.${transition}.success`)),
          onError: showApiError,
        })
      }
    />
  );
}

/** The actions that the listing's status allows its owner. */
export function ListingOwnerActions({ listing }: ListingOwnerActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { confirmDeletion, isDeleting } = useListingDeletion(listing);
  const showsIcon = !useHasLargeText();
  const isEditable = isListingEditable(listing);
  const { viewerOffer } = listing;

  if (listing.status === 'removed') {
    return null;
  }
  if (!isEditable && !viewerOffer) {
    return (
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="dangerOutline"
        size="medium"
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      {viewerOffer && (
        <OfferChatButton
          label={t('listing.detail.openChat')}
          conversationId={viewerOffer.conversationId}
          size="medium"
          className="grow"
        />
      )}
      {isEditable && (
        <Button
          label={t('common.edit')}
          icon={showsIcon ? Pencil : undefined}
          size="medium"
          className="grow"
          onPress={() => navigation.navigate('EditListing', { listingId: listing.id })}
        />
      )}
      {['active', 'paused'].includes(listing.status) && <VisibilityButton listing={listing} />}
      <RoundButton
        icon={Trash}
        color="danger"
        accessibilityLabel={t('common.delete')}
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </View>
  );
}
