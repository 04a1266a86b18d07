import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { cn } from '@/utils/cn';

import { AppText } from './AppText';

type HintProps = { icon: LucideIcon; text: string; className?: string };

export function Hint({ icon, text, className }: HintProps): ReactElement {
  return (
    <View className={cn('flex-row gap-2', className)}>
      <Icon icon={icon} color="muted" size={18} />
      <AppText variant="caption" color="muted" className="flex-1">
        {text}
      </AppText>
    </View>
  );
}
