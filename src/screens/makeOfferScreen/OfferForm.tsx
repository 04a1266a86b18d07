import Gift from 'lucide-react-native/icons/gift';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Notice } from '@/components/feedback/Notice';
import { OfflineBanner } from '@/components/feedback/OfflineBanner';
import { FieldError } from '@/components/inputs/FieldError';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ListingRow } from '@/components/listings/ListingRow';
import { CandidateGrid, getCandidates } from '@/components/offers/CandidateGrid';
import { OfferMessageField } from '@/components/offers/OfferMessageField';
import { SectionLabel } from '@/components/text/SectionLabel';
import { MAX_OFFERED_LISTING_COUNT } from '@/constants/offers';
import { useFormatters } from '@/i18n/useFormatters';
import { useTranslation } from '@/i18n/useTranslation';
import type { ListingPublic } from '@/services/apis/schema.generated';
import { useOfferCandidatesQuery } from '@/services/queries/offerQueries';
import { getDisplayName, getFirstName } from '@/utils/users';
import { canMakeOffer } from '@/utils/viewerOffer';

import { ListItemTile } from './ListItemTile';
import { OfferUnavailableState } from './OfferUnavailableState';
import { useFirstItemSelection } from './useFirstItemSelection';
import { useOfferForm } from './useOfferForm';

type OfferFormProps = { listing: ListingPublic; preselectedIds?: string[] };

export function OfferForm({ listing, preselectedIds }: OfferFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const candidatesQuery = useOfferCandidatesQuery(listing);
  const candidates = getCandidates(candidatesQuery);
  const selectableIds = candidates.filter(({ status }) => status === 'active').map(({ id }) => id);
  const form = useOfferForm({ listing, selectableIds, preselectedIds });
  useFirstItemSelection(candidatesQuery.isSuccess ? candidates : undefined, form.selectOnly);

  const { mode, distanceM } = listing;
  const ownerName = getDisplayName(listing.owner, t);
  const hasNoItems = mode === 'swap' && candidatesQuery.isSuccess && candidates.length === 0;
  const canSendOffer = canMakeOffer(listing) && !hasNoItems;

  const title = t(`offers.make.title.${mode}`);
  const listingCard = (
    <Card>
      <ListingRow
        listing={listing}
        overline={t('offers.youGet')}
        subtitle={distanceM === null ? ownerName : `${ownerName} · ${formatDistance(distanceM)}`}
      />
    </Card>
  );

  // The offer being sent becomes `viewerOffer` before the chat has replaced this screen.
  if (!canSendOffer && !form.isSubmitting) {
    return (
      <Screen title={title} navigationIcon="close" isScrollable>
        {listingCard}
        <OfferUnavailableState listing={listing} />
      </Screen>
    );
  }
  return (
    <Screen
      title={title}
      navigationIcon="close"
      isScrollable
      footer={
        <>
          <OfflineBanner message={t('offers.make.offline')} />
          <FieldError message={form.selectionError} />
          <Button
            label={t(`offers.make.send.${mode}`)}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      {listingCard}
      {mode === 'donation' && <Notice icon={Gift} message={t('offers.make.freeHint')} />}
      {mode === 'swap' && (
        <View className="gap-2">
          <SectionLabel
            label={t('offers.youGive')}
            trailing={t('offers.make.selectedCount', {
              count: form.selectedIds.length,
              max: MAX_OFFERED_LISTING_COUNT,
            })}
          />
          <CandidateGrid
            query={candidatesQuery}
            role="checkbox"
            favoriteLabel={t('offers.candidates.savedBy', { name: getFirstName(listing.owner, t) })}
            selectedIds={form.selectedIds}
            onSelect={form.toggleItem}
            lastCell={<ListItemTile />}
          />
        </View>
      )}
      <OfferMessageField
        value={form.message}
        placeholder={t(`offers.make.placeholder.${mode}`)}
        onChangeText={form.setMessage}
      />
    </Screen>
  );
}
