import Inbox from 'lucide-react-native/icons/inbox';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { MatchesBanner } from '@/components/matches/MatchesBanner';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';

import { OfferList } from './OfferList';

export function ReceivedOffers(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <OfferList
      direction="received"
      header={<MatchesBanner />}
      emptyState={
        <EmptyState
          icon={Inbox}
          title={t('offers.empty.received.title')}
          message={t('offers.empty.received.message')}
          action={{
            label: t('offers.empty.received.action'),
            onPress: () => navigation.navigate('CreateListing'),
          }}
        />
      }
    />
  );
}
