import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/badges/CountBadge';
import { Spinner } from '@/components/feedback/Spinner';
import { Icon } from '@/components/media/Icon';
import type { ColorToken } from '@/theme/tokens';
import { cn } from '@/utils/cn';

import { PressableSurface } from './PressableSurface';

const VARIANTS = {
  surface: { className: 'border border-border bg-surface', color: 'foreground' },
  primary: { className: 'bg-primary', color: 'onPrimary' },
  plain: { className: 'bg-transparent', color: 'muted' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = {
  medium: { className: 'h-11 w-11', iconSize: 20 },
  small: { className: 'h-8 w-8', iconSize: 17 },
};

type RoundButtonProps = {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** The visible circle. The tap target is 44 pt at either size. */
  size?: keyof typeof SIZES;
  color?: ColorToken;
  isFilled?: boolean;
  badgeCount?: number;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function RoundButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'surface',
  size = 'medium',
  color = VARIANTS[variant].color,
  isFilled,
  badgeCount = 0,
  isLoading = false,
  isDisabled = false,
  className,
}: RoundButtonProps): ReactElement {
  return (
    <PressableSurface
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn('h-11 w-11 items-center justify-center', isDisabled && 'opacity-50', className)}
    >
      <View
        className={cn(
          'items-center justify-center rounded-full',
          VARIANTS[variant].className,
          SIZES[size].className,
        )}
      >
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <Icon icon={icon} color={color} size={SIZES[size].iconSize} isFilled={isFilled} />
        )}
      </View>
      <CountBadge count={badgeCount} className="absolute -right-1 -top-1" />
    </PressableSurface>
  );
}
