import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { cn } from '@/utils/cn';

/** A label must contain the visible text, so a target with several texts is named by them. */
type LabelProps =
  | { accessibilityLabel: string; isLabeledByContent?: undefined }
  | { accessibilityLabel?: string; isLabeledByContent: true };

type PressableSurfaceProps = Omit<PressableProps, 'style'> &
  LabelProps & {
    // NativeWind drops the function form of `style` on iOS and Android.
    style?: StyleProp<ViewStyle>;
  };

/** The base of every tap target: it requires a label, and dims and shrinks while pressed. */
export function PressableSurface({
  role = 'button',
  isLabeledByContent,
  className,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const isReducedMotion = useReducedMotion();

  return (
    <Pressable
      role={role}
      className={cn(
        'active:opacity-70',
        !isReducedMotion && 'active:[transform:scale(0.98)]',
        className,
      )}
      {...pressableProps}
    />
  );
}
