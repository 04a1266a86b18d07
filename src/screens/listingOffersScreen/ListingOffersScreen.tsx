import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ListingOffersScreen(): ReactElement {
  return <View />;
}
