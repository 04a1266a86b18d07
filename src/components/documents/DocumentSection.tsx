import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';

export type DocumentSectionProps = {
  title: string;
  /** A line break starts a new paragraph. */
  body: string;
  icon?: LucideIcon;
};

/** A titled passage of Help, Terms, Privacy or About. */
export function DocumentSection({ title, body, icon }: DocumentSectionProps): ReactElement {
  return (
    <View className="gap-2 p-4">
      <View className="flex-row items-center gap-2.5">
        {icon && <Icon icon={icon} color="primary" size={22} />}
        <AppText variant="heading" className="flex-1">
          {title}
        </AppText>
      </View>
      {body.split('\n').map((paragraph) => (
        <AppText key={paragraph} color="muted">
          {paragraph}
        </AppText>
      ))}
    </View>
  );
}
