import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import type { ColorToken } from '@/theme/tokens';
import { cn } from '@/utils/cn';

const TONES = {
  primary: { className: 'bg-primary-muted', color: 'primary' },
  neutral: { className: 'bg-surface-muted', color: 'muted' },
  warning: { className: 'bg-warning-muted', color: 'warning' },
  danger: { className: 'bg-danger-muted', color: 'danger' },
  swap: { className: 'bg-swap', color: 'white' },
  free: { className: 'bg-free', color: 'onFree' },
  overlay: { className: 'bg-black/70', color: 'white' },
} satisfies Record<string, { className: string; color: ColorToken }>;

export type BadgeTone = keyof typeof TONES;

type BadgeProps = { label: string; tone?: BadgeTone; icon?: LucideIcon; className?: string };

export function Badge({ label, tone = 'primary', icon, className }: BadgeProps): ReactElement {
  const { color } = TONES[tone];

  // The outer row keeps the pill at its content's width inside a column.
  return (
    <View className={cn('max-w-full flex-row', className)}>
      <View
        className={cn(
          'shrink flex-row items-center gap-1 rounded-full px-2.5 py-1',
          TONES[tone].className,
        )}
      >
        {icon && <Icon icon={icon} color={color} size={13} />}
        <AppText variant="micro" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
