import type { ReactElement } from 'react';
import { View } from 'react-native';

export function ModerationHistoryScreen(): ReactElement {
  return <View />;
}
