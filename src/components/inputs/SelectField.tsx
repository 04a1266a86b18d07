import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { SectionLabel } from '@/components/text/SectionLabel';
import { cn } from '@/utils/cn';

import { FieldError } from './FieldError';

type SelectFieldProps = {
  label: string;
  /** The text of the selected value. Without it, `placeholder` is shown. */
  valueLabel?: string;
  placeholder: string;
  icon?: LucideIcon;
  error?: string;
  onPress: () => void;
  className?: string;
};

export function SelectField({
  label,
  valueLabel,
  placeholder,
  icon,
  error,
  onPress,
  className,
}: SelectFieldProps): ReactElement {
  const text = valueLabel || placeholder;

  return (
    <View className={cn('gap-2', className)}>
      <SectionLabel label={label} />
      <PressableSurface
        accessibilityLabel={`${label}: ${text}`}
        onPress={() => onPress()}
        className={cn(
          'min-h-[52px] flex-row items-center gap-2.5 rounded-input border-[1.5px] bg-surface px-4 py-2',
          error ? 'border-danger' : 'border-border',
        )}
      >
        {icon && <Icon icon={icon} color="primary" />}
        <AppText color={valueLabel ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </AppText>
        <Icon icon={ChevronRight} color="muted" size={18} />
      </PressableSurface>
      <FieldError message={error} />
    </View>
  );
}
