import type { ReactElement } from 'react';
import { View } from 'react-native';

export function PhotoViewerScreen(): ReactElement {
  return <View />;
}
