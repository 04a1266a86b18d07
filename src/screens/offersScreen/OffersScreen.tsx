import type { ReactElement } from 'react';
import { View } from 'react-native';

export function OffersScreen(): ReactElement {
  return <View />;
}
