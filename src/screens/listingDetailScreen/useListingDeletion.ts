import Trash from 'lucide-react-native/icons/trash';

import { useConfirm } from '@/components/overlays/useConfirm';
import { useToast } from '@/components/overlays/useToast';
import type { Translate } from '@/i18n/translate';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useDeleteListingMutation } from '@/services/mutations/listingMutations';

type ListingDeletion = { confirmDeletion: () => Promise<void>; isDeleting: boolean };

function getConsequenceText({ status, pendingOfferCount }: ListingPublic, t: Translate): string {
  if (status === 'reserved') return t('listingForm.owner.delete.reservedMessage');
  return pendingOfferCount > 0
    ? t('listingForm.owner.delete.offersMessage', { count: pendingOfferCount })
    : t('listingForm.owner.delete.message');
}

/** Deletes `listing` after a confirmation, then leaves the screen. */
export function useListingDeletion(listing: ListingPublic): ListingDeletion {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const { showSuccess, showApiError } = useToast();
  const deleteMutation = useDeleteListingMutation(listing.id);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      icon: Trash,
      title: t('listingForm.owner.delete.title'),
      message: getConsequenceText(listing, t),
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

  return { confirmDeletion, isDeleting: deleteMutation.isPending };
}
