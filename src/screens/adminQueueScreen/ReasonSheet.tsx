import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Chip } from '@/components/inputs/Chip';
import { BottomSheet } from '@/components/overlays/BottomSheet';
import { SectionLabel } from '@/components/text/SectionLabel';
import { useTranslation } from '@/i18n/useTranslation';
import type { ModerationReason } from '@/services/apis/schema.generated';

type ReasonSheetProps = {
  title: string;
  reasons: readonly ModerationReason[];
  /** Listed first and preselected. */
  suggestedReason?: ModerationReason | null;
  confirmLabel: string;
  isDestructive: boolean;
  onConfirm: (reason: ModerationReason) => void;
  onClose: () => void;
  /** Explains the consequence, above the reasons. */
  children: ReactNode;
};

export function ReasonSheet({
  title,
  reasons,
  suggestedReason,
  confirmLabel,
  isDestructive,
  onConfirm,
  onClose,
  children,
}: ReasonSheetProps): ReactElement {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState(suggestedReason);
  const listedReasons = suggestedReason ? [...new Set([suggestedReason, ...reasons])] : reasons;

  function confirmReason(): void {
    if (!selectedReason) return;
    onClose();
    onConfirm(selectedReason);
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isDisabled={!selectedReason}
          onPress={confirmReason}
        />
      }
    >
      {children}
      <View className="gap-2">
        <SectionLabel label={t('admin.sanction.reasonLabel')} />
        <View
          role="radiogroup"
          accessibilityLabel={t('admin.sanction.reasonLabel')}
          className="flex-row flex-wrap gap-2"
        >
          {listedReasons.map((reason) => (
            <Chip
              key={reason}
              role="radio"
              label={t(`admin.reasons.${reason}`)}
              isSelected={reason === selectedReason}
              onPress={() => setSelectedReason(reason)}
            />
          ))}
        </View>
      </View>
    </BottomSheet>
  );
}
