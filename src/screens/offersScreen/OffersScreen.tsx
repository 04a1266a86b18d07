import { useState, type ReactElement } from 'react';

import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useTranslation } from '@/i18n/useTranslation';
import type { OfferDirection } from '@/services/apis/schema.generated';
import { useUnreadCountsQuery } from '@/services/queries/conversationQueries';
import { queryKeys } from '@/services/queries/queryKeys';

import { ReceivedOffers } from './ReceivedOffers';
import { SentOffers } from './SentOffers';

export function OffersScreen(): ReactElement {
  const { t } = useTranslation();
  const [direction, setDirection] = useState<OfferDirection>('received');
  const pendingOfferCount = useUnreadCountsQuery().data?.pendingOfferCount;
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
      {direction === 'received' ? <ReceivedOffers /> : <SentOffers />}
    </Screen>
  );
}
