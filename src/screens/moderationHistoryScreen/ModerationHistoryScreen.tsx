import History from 'lucide-react-native/icons/history';
import type { ReactElement } from 'react';

import { EmptyState } from '@/components/feedback/EmptyState';
import { RowsSkeleton } from '@/components/feedback/RowsSkeleton';
import { Screen } from '@/components/layout/Screen';
import { PagedList } from '@/components/lists/PagedList';
import { useTranslation } from '@/i18n/useTranslation';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { ModerationActionPublic } from '@/services/apis/schema.generated';
import { useModerationHistoryQuery } from '@/services/queries/adminQueries';

import { ModerationActionRow } from './ModerationActionRow';

function getActionKey(action: ModerationActionPublic): string {
  return action.id;
}

function renderAction(action: ModerationActionPublic): ReactElement {
  return <ModerationActionRow action={action} />;
}

export function ModerationHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const historyQuery = useModerationHistoryQuery();

  return (
    <Screen title={t('admin.history.title')}>
      <PagedList
        query={historyQuery}
        renderItem={renderAction}
        getItemKey={getActionKey}
        isGrouped
        skeleton={<RowsSkeleton />}
        emptyState={
          <EmptyState
            icon={History}
            title={t('admin.history.emptyTitle')}
            message={t('admin.history.emptyMessage')}
            action={{ label: t('admin.history.emptyAction'), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
}
