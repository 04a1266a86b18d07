import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ListingDetailScreen(): ReactElement {
  return <View />;
}
