import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/buttons/Button';
import { AppText } from '@/components/text/AppText';

import { OrbitIllustration } from './OrbitIllustration';

export type EmptyStateAction = { label: string; onPress: () => void; isLoading?: boolean };

type EmptyStateProps = {
  title: string;
  message?: string;
  /** The center of the illustration. Defaults to the logo. */
  icon?: LucideIcon;
  action?: EmptyStateAction;
  secondaryAction?: EmptyStateAction;
  /** Shown under the actions. */
  children?: ReactNode;
};

const SHORT_WINDOW_HEIGHT = 700;

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View className="grow items-center justify-center gap-2 px-4 py-2">
      <OrbitIllustration icon={icon} size={isShortWindow ? 120 : 200} />
      <AppText variant="heading" weight="extrabold" className="mt-1 text-center">
        {title}
      </AppText>
      {message ? (
        <AppText color="muted" className="text-center">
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
