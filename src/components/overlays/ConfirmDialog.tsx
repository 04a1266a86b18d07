import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/buttons/Button';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';
import { cn } from '@/utils/cn';

import { ModalLayer } from './ModalLayer';
import type { ConfirmOptions } from './useConfirm';

type ConfirmDialogProps = ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void };

export function ConfirmDialog({
  title,
  message,
  details,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  icon = isDestructive ? TriangleAlert : Info,
  onAnswer,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer accessibilityLabel={title} onClose={() => onAnswer(false)}>
      <View
        pointerEvents="box-none"
        className="flex-1 justify-center p-6"
        style={{ marginTop: insets.top, marginBottom: insets.bottom }}
      >
        <Animated.View entering={FadeIn} exiting={FadeOut} style={{ flexShrink: 1 }}>
          <View className="shrink gap-1 rounded-sheet border-2 border-border-strong bg-surface px-5 pb-3 pt-6">
            {/* With its default flexGrow, a ScrollView stretches the dialog to a phone's height. */}
            <ScrollView
              alwaysBounceVertical={false}
              style={{ flexGrow: 0 }}
              contentContainerClassName="items-center gap-2"
            >
              <View
                className={cn(
                  'mb-1 h-16 w-16 items-center justify-center rounded-full',
                  isDestructive ? 'bg-danger-muted' : 'bg-primary-muted',
                )}
              >
                <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} size={28} />
              </View>
              <AppText variant="heading" className="text-center">
                {title}
              </AppText>
              <AppText color="muted" className="text-center">
                {message}
              </AppText>
              {details}
            </ScrollView>
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'primary'}
              onPress={() => onAnswer(true)}
              className={cn('mt-3', cancelLabel === null && 'mb-2')}
            />
            {cancelLabel !== null && (
              <Button
                label={cancelLabel ?? t('common.cancel')}
                variant="ghost"
                size="medium"
                onPress={() => onAnswer(false)}
              />
            )}
          </View>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}
