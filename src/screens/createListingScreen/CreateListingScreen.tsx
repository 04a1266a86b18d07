import type { ReactElement } from 'react';
import { View } from 'react-native';

export function CreateListingScreen(): ReactElement {
  return <View />;
}
