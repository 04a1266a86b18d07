import type { ReactElement } from 'react';
import { View } from 'react-native';

export function SavedSearchesScreen(): ReactElement {
  return <View />;
}
