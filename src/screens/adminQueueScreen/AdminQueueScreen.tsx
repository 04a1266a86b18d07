import History from 'lucide-react-native/icons/history';
import { useState, type ReactElement } from 'react';

import { RoundButton } from '@/components/buttons/RoundButton';
import { SegmentedControl } from '@/components/inputs/SegmentedControl';
import { Screen } from '@/components/layout/Screen';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useQueueCountsQuery } from '@/services/queries/adminQueries';

import type { QueueTab } from './EmptyQueue';
import { ListingQueue } from './ListingQueue';
import { ReportQueue } from './ReportQueue';

export function AdminQueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: counts, refetch: refetchCounts } = useQueueCountsQuery();
  const hasOnlyFlaggedListings = counts?.reportCount === 0 && counts.flaggedCount > 0;
  const [tab, setTab] = useState<QueueTab>(hasOnlyFlaggedListings ? 'flagged' : 'reports');

  function selectTab(selectedTab: QueueTab): void {
    setTab(selectedTab);
    void refetchCounts();
  }

  return (
    <Screen
      title={t('admin.title')}
      headerActions={
        <RoundButton
          icon={History}
          accessibilityLabel={t('admin.history.title')}
          onPress={() => navigation.navigate('ModerationHistory')}
        />
      }
    >
      <SegmentedControl<QueueTab>
        accessibilityLabel={t('admin.title')}
        options={[
          { value: 'reports', label: t('admin.tabs.reports'), count: counts?.reportCount },
          { value: 'flagged', label: t('admin.tabs.flagged'), count: counts?.flaggedCount },
          { value: 'rejected', label: t('admin.tabs.rejected') },
        ]}
        value={tab}
        onChange={selectTab}
        className="mx-4 mb-3"
      />
      {tab === 'reports' ? <ReportQueue /> : <ListingQueue key={tab} queueName={tab} />}
    </Screen>
  );
}
