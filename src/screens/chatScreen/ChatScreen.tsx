import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ChatScreen(): ReactElement {
  return <View />;
}
