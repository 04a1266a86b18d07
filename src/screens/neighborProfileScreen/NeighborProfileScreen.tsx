import type { ReactElement } from 'react';
import { View } from 'react-native';

export function NeighborProfileScreen(): ReactElement {
  return <View />;
}
