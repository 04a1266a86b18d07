import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';

import { useTranslation } from '@/i18n/useTranslation';

type SkeletonGroupProps = { className?: string; children: ReactNode };

const styles = css.create({
  pulse: {
    animationName: { to: { opacity: 0.55 } },
    animationDuration: 800,
    animationDirection: 'alternate',
    animationIterationCount: 'infinite',
  },
});

/** Pulses the Skeleton blocks inside it, and reads as one loading indicator. */
export function SkeletonGroup({ className, children }: SkeletonGroupProps): ReactElement {
  const { t } = useTranslation();
  const isReducedMotion = useReducedMotion();

  return (
    <View accessible role="progressbar" accessibilityLabel={t('common.loading')}>
      <Animated.View style={isReducedMotion ? undefined : styles.pulse}>
        <View className={className}>{children}</View>
      </Animated.View>
    </View>
  );
}
