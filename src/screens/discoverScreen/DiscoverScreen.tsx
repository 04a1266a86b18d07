import type { ReactElement } from 'react';
import { View } from 'react-native';

export function DiscoverScreen(): ReactElement {
  return <View />;
}
