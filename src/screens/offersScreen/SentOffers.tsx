import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useOfferStore } from '@/store/offerStore';

import { OfferDraftCard } from './OfferDraftCard';
import { OfferList } from './OfferList';

/** The drafts, followed by the sent offers. */
export function SentOffers(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const drafts = useOfferStore((state) => state.drafts);
  const hasDrafts = drafts.length > 0;

  return (
    <OfferList
      direction="sent"
      header={
        hasDrafts && drafts.map((draft) => <OfferDraftCard key={draft.listing.id} draft={draft} />)
      }
      emptyState={
        !hasDrafts && (
          <EmptyState
            icon={Send}
            title={t('offers.empty.sent.title')}
            message={t('offers.empty.sent.message')}
            action={{
              label: t('offers.empty.sent.action'),
              onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
            }}
          />
        )
      }
    />
  );
}
