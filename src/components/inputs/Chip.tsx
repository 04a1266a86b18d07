import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';
import { playSelectionHaptic } from '@/utils/haptics';

type ChipProps = {
  label: string;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Without it, the chip is a static label. */
  onPress?: () => void;
  role?: 'checkbox' | 'radio';
};

export function Chip({
  label,
  icon,
  isSelected = false,
  onPress,
  role = 'checkbox',
}: ChipProps): ReactElement {
  const color = isSelected ? 'onPrimary' : 'foreground';
  const pill = (
    <View
      className={cn(
        'min-h-[38px] flex-row items-center gap-1.5 rounded-full border px-3.5',
        isSelected ? 'border-primary bg-primary' : 'border-border bg-surface',
      )}
    >
      {icon && <Icon icon={icon} color={color} size={16} />}
      <AppText variant="caption" weight="semibold" color={color}>
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return pill;

  return (
    <PressableSurface
      role={role}
      accessibilityLabel={label}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      // The negative margin keeps the 44 pt target from widening the gap between rows.
      className="-my-[3px] min-w-11 py-[3px]"
    >
      {pill}
    </PressableSurface>
  );
}
