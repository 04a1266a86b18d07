import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ReviewScreen(): ReactElement {
  return <View />;
}
