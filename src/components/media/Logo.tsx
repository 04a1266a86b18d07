import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/useTheme';

export function Logo({ size = 40 }: { size?: number }): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={18} fill={colors.centerButton} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d="M15 27 32 13l17 14v22H15z" stroke={colors.white} strokeWidth={3.5} />
          <Path d="M24.5 31h15l-4-4M39.5 38h-15l4 4" stroke={colors.free} strokeWidth={3.2} />
        </G>
      </Svg>
    </View>
  );
}
