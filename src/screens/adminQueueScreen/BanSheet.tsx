import type { ReactElement } from 'react';

import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import type { ModerationReason, QueueUser } from '@/services/apis/schema.generated';
import { getDisplayName } from '@/utils/users';

import { ReasonSheet } from './ReasonSheet';

const BAN_REASONS: ModerationReason[] = [
  'scam',
  'offensive',
  'spam',
  'asking_for_money',
  'weapons',
  'drugs',
  'animals',
  'counterfeits',
  'adult_content',
  'other',
];

type BanSheetProps = {
  user: QueueUser;
  /** The reported content that the ban removes. */
  removedType?: 'listing' | 'message';
  onBan: (reason: ModerationReason) => void;
  onClose: () => void;
};

export function BanSheet({ user, removedType, onBan, onClose }: BanSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ReasonSheet
      title={t('admin.sanction.banTitle', { name: getDisplayName(user, t) })}
      reasons={BAN_REASONS}
      confirmLabel={t('admin.actions.ban')}
      isDestructive
      onConfirm={onBan}
      onClose={onClose}
    >
      <AppText color="muted">{t('admin.sanction.banConsequence')}</AppText>
      {removedType && (
        <AppText color="muted">{t(`admin.sanction.banRemoves.${removedType}`)}</AppText>
      )}
    </ReasonSheet>
  );
}
