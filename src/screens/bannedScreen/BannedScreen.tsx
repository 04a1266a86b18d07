import type { ReactElement } from 'react';
import { View } from 'react-native';

export function BannedScreen(): ReactElement {
  return <View />;
}
