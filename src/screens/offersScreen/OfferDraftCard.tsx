import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { Button } from '@/components/buttons/Button';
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
      title: t('offers.drafts.discardTitle'),
      message: t('offers.drafts.discardMessage'),
      confirmLabel: t('offers.drafts.discard'),
      isDestructive: true,
    });
    if (isConfirmed) deleteDraft(listing.id);
  }

  return (
    <Card>
      <ListingRow listing={listing}>
        <Badge tone="neutral" label={t('offers.drafts.label')} />
      </ListingRow>
      <View className="flex-row gap-2 px-3 pb-3">
        <Button
          label={t('offers.drafts.discard')}
          variant="secondary"
          size="medium"
          onPress={discardDraft}
          className="flex-1"
        />
        <Button
          label={t('common.continue')}
          size="medium"
          onPress={() => navigation.navigate('MakeOffer', { listingId: listing.id })}
          className="flex-1"
        />
      </View>
    </Card>
  );
}
