import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import BookOpen from 'lucide-react-native/icons/book-open';
import Lamp from 'lucide-react-native/icons/lamp';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Icon } from '@/components/media/Icon';
import { Logo } from '@/components/media/Logo';
import { useTheme } from '@/theme/useTheme';

type OrbitIllustrationProps = { icon?: LucideIcon; size: number };

/** Positions are fractions of the illustration's size. */
const RING_ICONS = [
  { icon: Bike, left: 0.06, top: 0.17 },
  { icon: BookOpen, left: 0.8, top: 0.32 },
  { icon: Lamp, left: 0.24, top: 0.78 },
];

/** Household items on a ring around `icon`, or around the logo. */
export function OrbitIllustration({ icon, size }: OrbitIllustrationProps): ReactElement {
  const { colors } = useTheme();
  const ringIconSize = size * 0.2;

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle
          cx={50}
          cy={50}
          r={42}
          fill="none"
          stroke={colors.borderStrong}
          strokeWidth={0.6}
          strokeDasharray="1.5 1.5"
        />
        <Circle cx={50} cy={50} r={28} fill={colors.primaryMuted} />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {icon ? (
          <Icon icon={icon} color="primary" size={size * 0.22} />
        ) : (
          <Logo size={size * 0.3} />
        )}
      </View>
      {RING_ICONS.map((ringIcon, index) => (
        <View
          key={index}
          className="absolute items-center justify-center rounded-full border border-border bg-surface"
          style={{
            left: ringIcon.left * size,
            top: ringIcon.top * size,
            width: ringIconSize,
            height: ringIconSize,
          }}
        >
          <Icon icon={ringIcon.icon} size={ringIconSize / 2} />
        </View>
      ))}
    </View>
  );
}
