import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/useTheme';

import { VerticalGradient } from './VerticalGradient';

const GRADIENT_HEIGHT = 300;

export function ScreenBackground({ children }: PropsWithChildren): ReactElement {
  const { colors } = useTheme();

  return (
    <View className="flex-1 bg-background">
      <VerticalGradient color={colors.backgroundTop} height={GRADIENT_HEIGHT} />
      {children}
    </View>
  );
}
