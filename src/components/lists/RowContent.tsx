import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';

export type RowContentProps = {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Custom content in the icon's position. */
  leading?: ReactNode;
  isDestructive?: boolean;
};

/** The layout that ListRow and SwitchRow share. `children` go at the end of the row. */
export function RowContent({
  title,
  subtitle,
  icon,
  leading,
  isDestructive = false,
  children,
}: RowContentProps & { children: ReactNode }): ReactElement {
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      {icon ? <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} size={22} /> : leading}
      <View className="flex-1 gap-0.5">
        <AppText variant="label" color={isDestructive ? 'danger' : 'foreground'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="muted">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}
