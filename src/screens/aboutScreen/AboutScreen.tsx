import type { ReactElement } from 'react';
import { View } from 'react-native';

export function AboutScreen(): ReactElement {
  return <View />;
}
