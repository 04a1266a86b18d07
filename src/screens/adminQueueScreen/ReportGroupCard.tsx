import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/badges/Badge';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { ReportGroup } from '@/services/apis/schema.generated';
import { useReportDecisionMutation } from '@/services/mutations/adminMutations';
import { getDisplayName } from '@/utils/users';

import { DecisionButtons } from './DecisionButtons';
import { QueueCard } from './QueueCard';
import { QueueContentView } from './QueueContentView';
import { useDecision } from './useDecision';

function ReportList({ group }: { group: ReportGroup }): ReactElement {
  const { t } = useTranslation();
  const unlistedCount = group.reportCount - group.reports.length;

  return (
    <View className="gap-2 rounded-input bg-surface-muted px-3 py-2.5">
      {group.reports.map(({ id, reporter, reason, note }) => (
        <View key={id}>
          <AppText variant="captionStrong">
            {t('admin.card.reportedBy', { name: getDisplayName(reporter, t) })} ·{' '}
            {t(`reports.reasons.${reason}`)}
          </AppText>
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
      {unlistedCount > 0 && (
        <AppText variant="caption" color="muted">
          {t('admin.card.moreReports', { count: unlistedCount })}
        </AppText>
      )}
    </View>
  );
}

export function ReportGroupCard({ group }: { group: ReportGroup }): ReactElement {
  const { t } = useTranslation();
  const { submitDecision, pendingAction } = useDecision(
    useReportDecisionMutation(group.lastReportId),
  );
  const reasons = [...new Set(group.reports.map((report) => report.reason))];
  // The other report reasons are too broad to match one moderation reason.
  const suggestedReason = reasons.find((reason) => reason === 'scam' || reason === 'offensive');

  return (
    <QueueCard
      badges={reasons.map((reason) => (
        <Badge key={reason} label={t(`reports.reasons.${reason}`)} tone="warning" />
      ))}
      source={t(`admin.targetTypes.${group.targetType}`)}
      queuedAt={group.queuedAt}
      author={group.targetUser}
      actions={
        <DecisionButtons
          targetType={group.targetType}
          author={group.targetUser}
          suggestedReason={suggestedReason}
          acceptAction="dismiss"
          pendingAction={pendingAction}
          onAccept={() => submitDecision({ action: 'dismiss' })}
          onSanction={(action, reason) => submitDecision({ action, reason })}
        />
      }
    >
      {group.snapshots.map((snapshot, index) => (
        <View key={index} className="gap-2">
          {index > 0 && (
            <AppText variant="captionStrong" color="muted">
              {t('admin.card.changedSnapshot')}
            </AppText>
          )}
          <QueueContentView content={snapshot} />
        </View>
      ))}
      <ReportList group={group} />
    </QueueCard>
  );
}
