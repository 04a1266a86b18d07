import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { RoundButton } from '@/components/buttons/RoundButton';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import {
  useDeleteListingMutation,
  useListingTransitionMutation,
} from '@/services/mutations/listingMutations';

import { isListingEditable } from './isListingEditable';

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

/** Edit, Pause or Resume, and Delete, as far as the listing's status allows them. */
export function ListingOwnerActions({ listing }: ListingOwnerActionsProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const deleteMutation = useDeleteListingMutation(listing.id);
  const showsIcon = !useHasLargeText();

  function getDeleteConsequence(): string {
    if (listing.status === 'reserved') {
      return t('listingForm.owner.delete.reservedMessage');
    }
    const count = listing.pendingOfferCount;
    return count > 0
      ? t('listingForm.owner.delete.offersMessage', { count })
      : t('listingForm.owner.delete.message');
  }

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('listingForm.owner.delete.title'),
      message: getDeleteConsequence(),
      confirmLabel: t('listingForm.owner.delete.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteMutation.mutateAsync();
      showSuccess(t('listingForm.owner.delete.success'));
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      showApiError(error);
    }
  }

  if (listing.status === 'removed') {
    return null;
  }
  if (!isListingEditable(listing)) {
    return (
      <Button
        label={t('common.delete')}
        icon={Trash}
        variant="dangerOutline"
        size="medium"
        isLoading={deleteMutation.isPending}
        onPress={confirmDelete}
      />
    );
  }
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <Button
        label={t('common.edit')}
        icon={showsIcon ? Pencil : undefined}
        size="medium"
        className="grow"
        onPress={() => navigation.navigate('EditListing', { listingId: listing.id })}
      />
      {['active', 'paused'].includes(listing.status) && <VisibilityButton listing={listing} />}
      <RoundButton
        icon={Trash}
        color="danger"
        accessibilityLabel={t('common.delete')}
        isLoading={deleteMutation.isPending}
        onPress={confirmDelete}
      />
    </View>
  );
}
