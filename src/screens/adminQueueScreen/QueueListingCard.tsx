import type { ReactElement } from 'react';

import { Badge } from '@/components/badges/Badge';
import { useTranslation } from '@/i18n/useTranslation';
import type { QueueListing } from '@/services/apis/schema.generated';
import { useListingDecisionMutation } from '@/services/mutations/adminMutations';

import { DecisionButtons } from './DecisionButtons';
import { QueueCard } from './QueueCard';
import { QueueContentView } from './QueueContentView';
import { useDecision } from './useDecision';

export function QueueListingCard({ listing }: { listing: QueueListing }): ReactElement {
  const { flagCause, moderationReason, owner, version } = listing;
  const { t } = useTranslation();
  const { submitDecision, pendingAction } = useDecision(useListingDecisionMutation(listing.id));

  return (
    <QueueCard
      badges={
        <Badge
          label={
            moderationReason ? t(`admin.reasons.${moderationReason}`) : t('admin.card.notChecked')
          }
          tone={flagCause ? 'warning' : 'danger'}
        />
      }
      source={flagCause ? t(`admin.flagCauses.${flagCause}`) : t('admin.card.automaticRejection')}
      queuedAt={listing.queuedAt}
      author={owner}
      actions={
        <DecisionButtons
          targetType="listing"
          author={owner}
          suggestedReason={moderationReason}
          acceptAction="approve"
          pendingAction={pendingAction}
          onAccept={() => submitDecision({ action: 'approve', version })}
          onSanction={(action, reason) => submitDecision({ action, reason, version })}
          onSendBack={
            flagCause
              ? (reason) => submitDecision({ action: 'send_back', reason, version })
              : undefined
          }
        />
      }
    >
      <QueueContentView content={listing.content} />
    </QueueCard>
  );
}
