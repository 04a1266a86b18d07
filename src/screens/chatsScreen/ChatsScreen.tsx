import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ChatsScreen(): ReactElement {
  return <View />;
}
