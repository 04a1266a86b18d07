import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { cn } from '@/utils/cn';

const TONE_CLASS_NAMES = {
  primary: 'bg-primary-muted',
  warning: 'bg-warning-muted',
  danger: 'bg-danger-muted',
};

type NoticeTone = keyof typeof TONE_CLASS_NAMES;

type NoticeProps = {
  message: string;
  title?: string;
  tone?: NoticeTone;
  icon?: LucideIcon;
  /** A link at the end of the notice. Use either this or `onPress`. */
  action?: { label: string; onPress: () => void };
  /** Makes the whole notice a button with a chevron. */
  onPress?: () => void;
  className?: string;
};

export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  onPress,
  className,
}: NoticeProps): ReactElement {
  const content = (
    <View
      className={cn(
        'min-h-11 flex-row items-center gap-2.5 rounded-input px-3.5',
        TONE_CLASS_NAMES[tone],
      )}
    >
      {icon && <Icon icon={icon} color={tone} />}
      <View className="flex-1 py-2.5">
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="caption" weight={title ? 'medium' : 'semibold'} color={tone}>
          {message}
        </AppText>
      </View>
      {action && (
        <PressableSurface
          accessibilityLabel={action.label}
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 max-w-[40%] justify-center"
        >
          <AppText variant="captionStrong" color={tone} className="text-right underline">
            {action.label}
          </AppText>
        </PressableSurface>
      )}
      {onPress && <Icon icon={ChevronRight} color={tone} size={18} />}
    </View>
  );

  if (!onPress) {
    return (
      <View aria-live="polite" className={className}>
        {content}
      </View>
    );
  }
  return (
    <PressableSurface
      accessibilityLabel={title ? `${title}, ${message}` : message}
      onPress={() => onPress()}
      className={className}
    >
      {content}
    </PressableSurface>
  );
}
