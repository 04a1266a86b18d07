import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BlockedUsersScreen(): ReactElement {
  return <View />;
}
