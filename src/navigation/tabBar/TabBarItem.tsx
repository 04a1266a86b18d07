import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Compass from 'lucide-react-native/icons/compass';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';

import { CountBadge } from '@/components/badges/CountBadge';
import { PressableSurface } from '@/components/buttons/PressableSurface';
import { Icon } from '@/components/media/Icon';
import { AppText } from '@/components/text/AppText';
import { useTranslation } from '@/i18n/useTranslation';

import type { TabParamList } from '../types';

const TAB_ICONS: Record<keyof TabParamList, LucideIcon> = {
  Discover: Compass,
  Offers: ArrowLeftRight,
  Chats: MessageCircle,
  MyProfile: User,
};

type TabBarItemProps = {
  name: keyof TabParamList;
  isSelected: boolean;
  badgeCount: number;
  onPress: () => void;
};

export function TabBarItem({
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabBarItemProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`navigation.tabs.${name}`);
  const color = isSelected ? 'tabActive' : 'tabInactive';

  return (
    <PressableSurface
      role="tab"
      aria-selected={isSelected}
      accessibilityLabel={
        badgeCount > 0 ? t('navigation.tabWithBadge', { label, count: badgeCount }) : label
      }
      onPress={onPress}
      className="flex-1 items-center justify-center gap-1"
    >
      <Icon icon={TAB_ICONS[name]} color={color} size={24} />
      <AppText
        variant="micro"
        weight="semibold"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </AppText>
      <CountBadge count={badgeCount} className="absolute left-1/2 top-1.5 ml-1" />
    </PressableSurface>
  );
}
