import type { ReactElement } from 'react';
import { View } from 'react-native';

export function MatchesScreen(): ReactElement {
  return <View />;
}
