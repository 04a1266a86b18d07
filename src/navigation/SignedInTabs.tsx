import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { ChatsScreen } from '@/screens/chatsScreen/ChatsScreen';
import { DiscoverScreen } from '@/screens/discoverScreen/DiscoverScreen';
import { MyProfileScreen } from '@/screens/myProfileScreen/MyProfileScreen';
import { OffersScreen } from '@/screens/offersScreen/OffersScreen';

import { TabBar } from './tabBar/TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function SignedInTabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Discover" component={DiscoverScreen} />
      <Tab.Screen name="Offers" component={OffersScreen} />
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="MyProfile" component={MyProfileScreen} />
    </Tab.Navigator>
  );
}
