import type { ReactElement } from 'react';
import { View } from 'react-native';

export function AdminQueueScreen(): ReactElement {
  return <View />;
}
