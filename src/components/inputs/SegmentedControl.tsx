import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/badges/CountBadge';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';
import { playSelectionHaptic } from '@/utils/haptics';

type SegmentOption<Value> = {
  value: Value;
  label: string;
  /** Defaults to `label`, followed by any count. */
  accessibilityLabel?: string;
  icon?: LucideIcon;
  /** Shown after the label as text. */
  count?: number;
  /** Shown after the label as a red badge. */
  badgeCount?: number;
};

type SegmentedControlProps<Value> = {
  accessibilityLabel: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** Sizes the control to its content instead of filling the row. */
  isCompact?: boolean;
  className?: string;
};

type SegmentProps = {
  option: SegmentOption<unknown>;
  isSelected: boolean;
  onPress: () => void;
  className: string;
};

function Segment({ option, isSelected, onPress, className }: SegmentProps): ReactElement {
  const { label, icon, count, badgeCount = 0 } = option;
  const text = count ? `${label} ${count}` : label;
  const defaultAccessibilityLabel = badgeCount > 0 ? `${text} ${badgeCount}` : text;
  const color = isSelected ? 'onPrimary' : 'muted';

  return (
    <PressableSurface
      role="radio"
      accessibilityLabel={option.accessibilityLabel ?? defaultAccessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn('min-w-11 py-[3px]', className)}
    >
      <View
        className={cn(
          'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full px-2.5',
          isSelected ? 'bg-primary' : 'bg-transparent',
        )}
      >
        {icon && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={1}
          adjustsFontSizeToFit
          className="shrink"
          style={{ fontSize: 14 }}
        >
          {text}
        </AppText>
        <CountBadge count={badgeCount} />
      </View>
    </PressableSurface>
  );
}

export function SegmentedControl<Value extends string | number>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isCompact = false,
  className,
}: SegmentedControlProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    if (selectedValue === value) return;
    playSelectionHaptic();
    onChange(selectedValue);
  }

  // With three or more segments, a long label takes width from the short ones.
  const fillingClassName = options.length > 2 ? 'shrink grow' : 'flex-1';
  // On a phone, a segment with flexGrow would stretch a compact control to the available width.
  const segmentClassName = isCompact ? 'shrink' : fillingClassName;

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={cn('flex-row rounded-full border border-border bg-surface px-[3px]', className)}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
          className={segmentClassName}
        />
      ))}
    </View>
  );
}
