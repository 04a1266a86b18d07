import { useState, type ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** A label must contain the visible text, so a target with several texts is named by them. */
type LabelProps =
  | { accessibilityLabel: string; isLabeledByContent?: undefined }
  | { accessibilityLabel?: string; isLabeledByContent: true };

type PressableSurfaceProps = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> &
  LabelProps & { style?: StyleProp<ViewStyle> };

const DIMMED_STYLE: ViewStyle = { opacity: 0.7 };
const SHRUNK_STYLE: ViewStyle = { transform: [{ scale: 0.98 }] };

/** The base of every tap target: it requires a label, and dims and shrinks while pressed. */
export function PressableSurface({
  role = 'button',
  isLabeledByContent,
  style,
  ...pressableProps
}: PressableSurfaceProps): ReactElement {
  const isReducedMotion = useReducedMotion();
  // NativeWind drops the function form of `style` on iOS and Android, so this tracks the press.
  const [isPressed, setIsPressed] = useState(false);

  return (
    <Pressable
      role={role}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isPressed && DIMMED_STYLE, isPressed && !isReducedMotion && SHRUNK_STYLE]}
      {...pressableProps}
    />
  );
}
