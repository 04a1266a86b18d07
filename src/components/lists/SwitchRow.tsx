import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { cn } from '@/utils/cn';
import { playSelectionHaptic } from '@/utils/haptics';

import { RowContent, type RowContentProps } from './RowContent';

type SwitchRowProps = RowContentProps & {
  value: boolean;
  onValueChange: (value: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so that it is one large target with one label. */
export function SwitchRow({
  value,
  onValueChange,
  isDisabled = false,
  ...contentProps
}: SwitchRowProps): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <PressableSurface
      role="switch"
      isLabeledByContent
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      className={cn(isDisabled && 'opacity-50')}
    >
      <RowContent {...contentProps}>
        <View className={cn('w-[52px] rounded-full p-[3px]', value ? 'bg-primary' : 'bg-muted/60')}>
          <Animated.View style={thumbStyle}>
            <View className="h-[26px] w-[26px] rounded-full bg-white" />
          </Animated.View>
        </View>
      </RowContent>
    </PressableSurface>
  );
}
