import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

type MeetupSummaryProps = {
  icon: LucideIcon;
  title: string;
  subtitle: string;
  status?: string;
  statusColor?: 'primary' | 'warning';
  className?: string;
};

export function MeetupSummary({
  icon,
  title,
  subtitle,
  status,
  statusColor = 'primary',
  className,
}: MeetupSummaryProps): ReactElement {
  return (
    <View className={cn('flex-row items-center gap-3', className)}>
      <View className="h-11 w-11 items-center justify-center rounded-input bg-primary-muted">
        <Icon icon={icon} color="primary" />
      </View>
      <View className="flex-1">
        <AppText variant="label">{title}</AppText>
        <AppText variant="caption" color="muted">
          {subtitle}
        </AppText>
        {status ? (
          <AppText variant="captionStrong" color={statusColor}>
            {status}
          </AppText>
        ) : null}
      </View>
    </View>
  );
}
