import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useBottomBarRegistration } from '@/components/overlays/toastClearance';
import { useUnreadCountsQuery } from '@/services/queries/conversationQueries';
import { TAB_BAR_HEIGHT, TAB_BAR_OVERHANG } from '@/theme/layout';

import type { TabParamList } from '../types';
import { useAppNavigation } from '../useAppNavigation';
import { CenterButton } from './CenterButton';
import { TabBarItem } from './TabBarItem';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const rootNavigation = useAppNavigation();
  const unreadCounts = useUnreadCountsQuery().data;
  const badgeCounts: Partial<Record<keyof TabParamList, number>> = {
    Offers: unreadCounts?.pendingOfferCount,
    Chats: unreadCounts?.unreadMessageCount,
  };
  const isFocused = useIsFocused();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  useBottomBarRegistration(isFocused && !isKeyboardVisible ? TAB_BAR_HEIGHT + TAB_BAR_OVERHANG : 0);

  function renderTab(name: keyof TabParamList): ReactElement {
    const route = state.routes.find((candidate) => candidate.name === name);

    function selectTab(): void {
      // A focused list listens to this event to scroll to its top.
      navigation.emit({ type: 'tabPress', target: route?.key, canPreventDefault: true });
      navigation.navigate(name);
    }

    return (
      <TabBarItem
        name={name}
        isSelected={state.routes[state.index] === route}
        badgeCount={badgeCounts[name] ?? 0}
        onPress={selectTab}
      />
    );
  }

  // The container includes the overhang because Android ignores touches outside a parent's bounds.
  return (
    <View
      pointerEvents="box-none"
      className="absolute inset-x-0 bottom-0 items-center"
      style={{ paddingTop: TAB_BAR_OVERHANG }}
    >
      <View
        role="tablist"
        className="w-full flex-row rounded-t-card bg-tab-bar px-1"
        style={{ height: TAB_BAR_HEIGHT + insets.bottom, paddingBottom: insets.bottom }}
      >
        {renderTab('Discover')}
        {renderTab('Offers')}
        <View className="w-16" />
        {renderTab('Chats')}
        {renderTab('MyProfile')}
      </View>
      <CenterButton onPress={() => rootNavigation.navigate('CreateListing')} />
    </View>
  );
}
