import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { useTranslation } from '@/i18n/useTranslation';
import type {
  ModerationReason,
  QueueUser,
  ReportTargetType,
} from '@/services/apis/schema.generated';
import { useProfile } from '@/services/queries/profileQueries';

import { BanSheet } from './BanSheet';
import { RemovalSheet } from './RemovalSheet';
import type { DecisionAction } from './useDecision';

type Sanction = 'remove' | 'ban';

type DecisionButtonsProps = {
  targetType: ReportTargetType;
  author: QueueUser;
  suggestedReason?: ModerationReason | null;
  /** The decision that leaves the content as it is. */
  acceptAction: 'approve' | 'dismiss';
  pendingAction?: DecisionAction;
  onAccept: () => void;
  onSanction: (sanction: Sanction, reason: ModerationReason) => void;
  /** When defined, Remove also offers to send the listing back. */
  onSendBack?: (reason: ModerationReason) => void;
};

export function DecisionButtons({
  targetType,
  author,
  suggestedReason,
  acceptAction,
  pendingAction,
  onAccept,
  onSanction,
  onSendBack,
}: DecisionButtonsProps): ReactElement {
  const isReport = acceptAction === 'dismiss';
  const { t } = useTranslation();
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<Sanction>();
  const isPending = pendingAction !== undefined;
  const canBan = !author.isBanned && author.id !== profile.id;

  function closeSheet(): void {
    setOpenSheet(undefined);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {canBan && (
        <Button
          label={t('admin.actions.ban')}
          variant="dangerOutline"
          size="medium"
          isLoading={pendingAction === 'ban'}
          isDisabled={isPending}
          onPress={() => setOpenSheet('ban')}
          className="grow"
        />
      )}
      <Button
        label={t('admin.actions.remove')}
        variant="dangerTonal"
        size="medium"
        isLoading={pendingAction === 'remove' || pendingAction === 'send_back'}
        isDisabled={isPending}
        onPress={() => setOpenSheet('remove')}
        className="grow"
      />
      <Button
        label={t(`admin.actions.${acceptAction}`)}
        size="medium"
        isLoading={pendingAction === acceptAction}
        isDisabled={isPending}
        onPress={onAccept}
        className="grow"
      />
      {openSheet === 'ban' && (
        <BanSheet
          user={author}
          removedType={isReport && targetType !== 'user' ? targetType : undefined}
          onBan={(reason) => onSanction('ban', reason)}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'remove' && (
        <RemovalSheet
          targetType={targetType}
          suggestedReason={suggestedReason}
          onRemove={(reason) => onSanction('remove', reason)}
          onSendBack={onSendBack}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}
