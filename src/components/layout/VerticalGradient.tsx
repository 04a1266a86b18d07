import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

type VerticalGradientProps = { color: string; height: number; topOpacity?: number };

/** Covers the top of its parent with `color`, fading to transparent over `height`. */
export function VerticalGradient({
  color,
  height,
  topOpacity = 1,
}: VerticalGradientProps): ReactElement {
  const gradientId = useId();

  return (
    <View aria-hidden pointerEvents="none" className="absolute inset-x-0 top-0">
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={color} stopOpacity={topOpacity} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
