import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MyProfileScreen(): ReactElement {
  return <View />;
}
