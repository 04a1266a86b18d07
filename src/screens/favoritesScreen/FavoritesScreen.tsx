import type { ReactElement } from 'react';
import { View } from 'react-native';

export function FavoritesScreen(): ReactElement {
  return <View />;
}
