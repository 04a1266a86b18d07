import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/badges/CountBadge';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useHasLargeText } from '@/hooks/useHasLargeText';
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
  layout: keyof typeof LAYOUTS;
  isSelected: boolean;
  onPress: () => void;
};

const LAYOUTS = {
  /** On a phone, a segment with flexGrow would stretch the control to the available width. */
  compact: { control: '', segment: 'shrink', pill: 'px-2.5' },
  /** Two equal segments, in which a long label takes a second line. */
  halves: { control: '', segment: 'flex-1', pill: 'px-2.5 py-1' },
  /** A long label takes width from the short ones, and a segment that does not fit starts a row. */
  flow: { control: 'flex-wrap', segment: 'grow', pill: 'px-1.5' },
};

function Segment({ option, layout, isSelected, onPress }: SegmentProps): ReactElement {
  const { label, icon, count, badgeCount = 0 } = option;
  const hasLargeText = useHasLargeText();
  const isCompact = layout === 'compact';
  const text = count ? `${label} ${count}` : label;
  const defaultAccessibilityLabel = badgeCount > 0 ? `${text} ${badgeCount}` : text;
  const color = isSelected ? 'onPrimary' : 'muted';

  return (
    <PressableSurface
      role="radio"
      accessibilityLabel={option.accessibilityLabel ?? defaultAccessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      className={cn('min-w-11 justify-center py-[3px]', LAYOUTS[layout].segment)}
    >
      <View
        className={cn(
          'min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-card',
          LAYOUTS[layout].pill,
          isSelected ? 'bg-primary' : 'bg-transparent',
        )}
      >
        {icon && (isCompact || !hasLargeText) && <Icon icon={icon} color={color} size={16} />}
        <AppText
          variant="label"
          color={color}
          numberOfLines={isCompact ? 1 : undefined}
          adjustsFontSizeToFit={isCompact}
          className="shrink text-center"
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

  const fillingLayout = options.length > 2 ? 'flow' : 'halves';
  const layout = isCompact ? 'compact' : fillingLayout;

  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      className={cn(
        'flex-row rounded-3xl border border-border bg-surface px-[3px]',
        LAYOUTS[layout].control,
        className,
      )}
    >
      {options.map((option) => (
        <Segment
          key={option.value}
          option={option}
          layout={layout}
          isSelected={option.value === value}
          onPress={() => selectValue(option.value)}
        />
      ))}
    </View>
  );
}
