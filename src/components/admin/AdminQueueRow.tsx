import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { CountBadge } from '@/components/badges/CountBadge';
import { ListRow } from '@/components/lists/ListRow';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useQueueCountsQuery } from '@/services/queries/adminQueries';

/** Render it only for moderators. */
export function AdminQueueRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: counts } = useQueueCountsQuery();
  const count = counts ? counts.reportCount + counts.flaggedCount : 0;
  const summary = count > 0 ? t('admin.waitingCount', { count }) : t('admin.nothingWaiting');

  return (
    <ListRow
      title={t('admin.title')}
      subtitle={counts && summary}
      icon={ShieldCheck}
      trailing={<CountBadge count={count} />}
      onPress={() => navigation.navigate('AdminQueue')}
    />
  );
}
