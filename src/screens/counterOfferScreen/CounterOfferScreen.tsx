import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CounterOfferScreen(): ReactElement {
  return <View />;
}
