import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

type IconProps = { icon: LucideIcon; color?: ColorToken; size?: number; isFilled?: boolean };

/** A decorative icon: the text or the control around it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'foreground',
  size = 20,
  isFilled = false,
}: IconProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
}
