import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Spinner } from '@/components/feedback/Spinner';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/theme/tokens';
import { cn } from '@/utils/cn';

import { PressableSurface } from './PressableSurface';

const VARIANTS = {
  primary: { className: 'bg-primary', color: 'onPrimary' },
  secondary: { className: 'border border-border bg-surface', color: 'foreground' },
  tonal: { className: 'bg-primary-muted', color: 'primary' },
  ghost: { className: 'bg-transparent', color: 'primary' },
  danger: { className: 'bg-danger', color: 'onPrimary' },
  dangerTonal: { className: 'bg-danger-muted', color: 'danger' },
  dangerOutline: { className: 'border border-border bg-surface', color: 'danger' },
} satisfies Record<string, { className: string; color: ColorToken }>;

const SIZES = {
  large: { className: 'min-h-[52px] px-5', fontSize: 16 },
  medium: { className: 'min-h-11 px-3.5', fontSize: 14 },
};

type ButtonProps = {
  label: string;
  onPress: () => void;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: LucideIcon;
  /** Custom content in the icon's position. */
  leading?: ReactNode;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
};

export function Button({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'primary',
  size = 'large',
  icon,
  leading,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { color } = VARIANTS[variant];
  const leadingContent = icon ? <Icon icon={icon} color={color} size={18} /> : leading;

  return (
    <PressableSurface
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={cn(
        'flex-row items-center justify-center gap-2 rounded-full py-1.5',
        VARIANTS[variant].className,
        SIZES[size].className,
        isDisabled && 'opacity-50',
        className,
      )}
    >
      {isLoading ? <Spinner color={color} /> : leadingContent}
      <AppText
        variant="label"
        color={color}
        className="shrink text-center"
        style={{ fontSize: SIZES[size].fontSize }}
      >
        {label}
      </AppText>
    </PressableSurface>
  );
}
