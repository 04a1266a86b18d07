import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { MatchesBanner } from '@/components/matches/MatchesBanner';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferDirection } from '@/services/apis/schema.generated';
import { useUnreadCountsQuery } from '@/services/queries/conversationQueries';
import { queryKeys } from '@/services/queries/queryKeys';
import { useOfferStore } from '@/store/offerStore';

import { OfferDraftCard } from './OfferDraftCard';
import { OfferList } from './OfferList';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<OfferDirection>('received');
  const pendingOfferCount = useUnreadCountsQuery().data?.pendingOfferCount;
  const drafts = useOfferStore((state) => state.drafts);
  useRefetchOnFocus([queryKeys.offers.lists]);

  return (
    <Screen title={t('offers.title')} navigationIcon="none">
      <SegmentedControl
        accessibilityLabel={t('offers.title')}
        options={[
          {
            value: 'received',
            label: t('offers.directions.received'),
            badgeCount: pendingOfferCount,
          },
          { value: 'sent', label: t('offers.directions.sent') },
        ]}
        value={direction}
        onChange={setDirection}
        className="mx-4 mb-3"
      />
      {direction === 'received' && <OfferList direction="received" header={<MatchesBanner />} />}
      {direction === 'sent' && (
        <OfferList
          direction="sent"
          header={
            drafts.length > 0 &&
            drafts.map((draft) => <OfferDraftCard key={draft.listing.id} draft={draft} />)
          }
        />
      )}
    </Screen>
  );
}
