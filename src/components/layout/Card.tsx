import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { cn } from '@/utils/cn';

type CardProps = {
  onPress?: () => void;
  /** Without it, a pressable card is named by its text. */
  accessibilityLabel?: string;
  className?: string;
  children: ReactNode;
};

export function Card({
  onPress,
  accessibilityLabel,
  className,
  children,
}: CardProps): ReactElement {
  const cardClassName = cn(
    'overflow-hidden rounded-card border border-b-[3px] border-border border-b-border-strong bg-surface',
    className,
  );

  if (!onPress) {
    return <View className={cardClassName}>{children}</View>;
  }
  return (
    <PressableSurface
      isLabeledByContent
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      className={cardClassName}
    >
      {children}
    </PressableSurface>
  );
}
