import { useState, type ReactElement } from 'react';

import { ListGroup } from '@/components/lists/ListGroup';
import { ListRow } from '@/components/lists/ListRow';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { ModerationReason, ReportTargetType } from '@/services/apis/schema.generated';

import { ReasonSheet } from './ReasonSheet';

const REMOVAL_REASONS: Record<ReportTargetType, ModerationReason[]> = {
  listing: [
    'weapons',
    'drugs',
    'animals',
    'counterfeits',
    'adult_content',
    'contact_details',
    'asking_for_money',
    'scam',
    'offensive',
    'spam',
    'misleading',
    'other',
  ],
  message: ['scam', 'asking_for_money', 'offensive', 'spam', 'adult_content', 'other'],
  user: ['offensive', 'adult_content', 'contact_details', 'scam', 'spam', 'other'],
};

type RemovalSheetProps = {
  targetType: ReportTargetType;
  suggestedReason?: ModerationReason | null;
  onRemove: (reason: ModerationReason) => void;
  onSendBack?: (reason: ModerationReason) => void;
  onClose: () => void;
};

export function RemovalSheet({
  targetType,
  suggestedReason,
  onRemove,
  onSendBack,
  onClose,
}: RemovalSheetProps): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<'remove' | 'send_back'>('remove');
  const removalConsequence = t(`admin.sanction.removalConsequences.${targetType}`);

  return (
    <ReasonSheet
      title={t(`admin.sanction.removalTitles.${targetType}`)}
      reasons={REMOVAL_REASONS[targetType]}
      suggestedReason={suggestedReason}
      confirmLabel={t(`admin.actions.${action}`)}
      isDestructive={action === 'remove'}
      onConfirm={action === 'send_back' && onSendBack ? onSendBack : onRemove}
      onClose={onClose}
    >
      {onSendBack ? (
        <ListGroup>
          <ListRow
            title={t('admin.actions.remove')}
            subtitle={removalConsequence}
            isSelected={action === 'remove'}
            onPress={() => setAction('remove')}
          />
          <ListRow
            title={t('admin.actions.send_back')}
            subtitle={t('admin.sanction.sendBackConsequence')}
            isSelected={action === 'send_back'}
            onPress={() => setAction('send_back')}
          />
        </ListGroup>
      ) : (
        <AppText color="muted">{removalConsequence}</AppText>
      )}
    </ReasonSheet>
  );
}
