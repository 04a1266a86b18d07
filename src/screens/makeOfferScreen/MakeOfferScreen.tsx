import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MakeOfferScreen(): ReactElement {
  return <View />;
}
