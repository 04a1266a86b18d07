import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { IconButton } from '@/components/buttons/IconButton';
import { Card } from '@/components/layout/Card';
import { ListingRow } from '@/components/listings/ListingRow';
import { useConfirm } from '@/components/overlays/useConfirm';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useOfferStore, type OfferDraft } from '@/store/offerStore';

export function OfferDraftCard({ draft: { listing } }: { draft: OfferDraft }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const deleteDraft = useOfferStore((state) => state.deleteDraft);

  async function discardDraft(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('offers.discardDraft.title'),
      message: t('offers.discardDraft.message'),
      confirmLabel: t('offers.discardDraft.action'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDraft(listing.id);
  }

  return (
    <Card className="flex-row items-center pr-2">
      <View className="flex-1">
        <ListingRow
          listing={listing}
          onPress={() => navigation.navigate('MakeOffer', { listingId: listing.id })}
        >
          <Badge tone="neutral" label={t('offers.drafts.label')} />
        </ListingRow>
      </View>
      <IconButton
        icon={Trash2}
        variant="plain"
        color="danger"
        accessibilityLabel={t('offers.drafts.discard', { title: listing.title })}
        onPress={discardDraft}
      />
    </Card>
  );
}
