import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/media/Icon';
import { Logo } from '@/components/media/Logo';
import { AppText } from '@/components/text/AppText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

import { OrbitIllustration } from './OrbitIllustration';

export type EmptyStateAction = { label: string; onPress: () => void; isLoading?: boolean };

type EmptyStateProps = {
  title: string;
  message?: string;
  /** The center of the illustration. Defaults to the logo. */
  icon?: LucideIcon;
  /** Shrinks the illustration, for a state that shares the screen with a header. */
  isCompact?: boolean;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Shown under the actions. */
  children?: ReactNode;
};

function Illustration({
  icon,
  isCompact,
}: Pick<EmptyStateProps, 'icon' | 'isCompact'>): ReactElement {
  const isShortWindow = useIsShortWindow();

  if (isCompact && isShortWindow) {
    return (
      <View className="h-12 w-12 items-center justify-center rounded-full bg-primary-muted">
        {icon ? <Icon icon={icon} color="primary" size={24} /> : <Logo size={28} />}
      </View>
    );
  }
  return <OrbitIllustration icon={icon} size={isCompact || isShortWindow ? 120 : 200} />;
}

export function EmptyState({
  title,
  message,
  icon,
  isCompact,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-2">
      <Illustration icon={icon} isCompact={isCompact} />
      <AppText variant="heading" weight="extrabold" className="mt-1 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="max-w-72 text-center">
          {message}
        </AppText>
      ) : null}
      <View className="mt-2 w-full max-w-80 gap-1">
        {action && <Button {...action} />}
        {secondaryAction && <Button {...secondaryAction} variant="ghost" size="medium" />}
        {children}
      </View>
    </View>
  );
}
