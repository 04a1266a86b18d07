import type { ReactElement } from 'react';

import type { ReportGroup } from '@/services/apis/schema.generated';
import { useReportGroupsQuery } from '@/services/queries/adminQueries';

import { QueueList } from './QueueList';
import { ReportGroupCard } from './ReportGroupCard';

function getGroupKey(group: ReportGroup): string {
  return group.targetId;
}

function renderGroup(group: ReportGroup): ReactElement {
  // The key closes an open sheet when the cell is recycled or another report has arrived.
  return <ReportGroupCard key={group.lastReportId} group={group} />;
}

export function ReportQueue(): ReactElement {
  const groupsQuery = useReportGroupsQuery();

  return (
    <QueueList
      tab="reports"
      query={groupsQuery}
      renderItem={renderGroup}
      getItemKey={getGroupKey}
    />
  );
}
