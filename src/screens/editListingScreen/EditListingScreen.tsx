import type { ReactElement } from 'react';
import { View } from 'react-native';

export function EditListingScreen(): ReactElement {
  return <View />;
}
