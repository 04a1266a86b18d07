import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { cn } from '@/utils/cn';

export function RadioMark({ isSelected }: { isSelected: boolean }): ReactElement {
  return (
    <View
      className={cn(
        'h-[22px] w-[22px] items-center justify-center rounded-full border-[1.5px]',
        isSelected ? 'border-primary bg-primary' : 'border-muted bg-transparent',
      )}
    >
      {isSelected && <Icon icon={Check} color="onPrimary" size={15} />}
    </View>
  );
}
