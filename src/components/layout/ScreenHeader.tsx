import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { RoundButton } from '@/components/buttons/RoundButton';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';

export type ScreenHeaderProps = {
  title?: string;
  /** `none` is for the root of a tab, which gets a large title. */
  navigationIcon?: 'back' | 'close' | 'none';
  /** Defaults to going back. */
  onNavigationPress?: () => void;
  /** Replaces the title. */
  headerContent?: ReactNode;
  headerActions?: ReactNode;
};

const NAVIGATION_ICONS = { back: ChevronLeft, close: X };

export function ScreenHeader({
  title,
  navigationIcon = 'back',
  onNavigationPress,
  headerContent,
  headerActions,
}: ScreenHeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasNavigationButton = navigationIcon !== 'none';

  if (!hasNavigationButton && !title && !headerContent && !headerActions) return null;

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 pb-3 pt-2">
      {hasNavigationButton && (
        <RoundButton
          icon={NAVIGATION_ICONS[navigationIcon]}
          accessibilityLabel={t(`common.${navigationIcon}`)}
          onPress={onNavigationPress ?? navigation.goBack}
        />
      )}
      <View className="flex-1">
        {headerContent ??
          (title ? (
            <AppText variant={hasNavigationButton ? 'heading' : 'title'} numberOfLines={2}>
              {title}
            </AppText>
          ) : null)}
      </View>
      {headerActions ? <View className="flex-row items-center gap-2">{headerActions}</View> : null}
    </View>
  );
}
