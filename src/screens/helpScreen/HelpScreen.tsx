import type { ReactElement } from 'react';
import { View } from 'react-native';

export function HelpScreen(): ReactElement {
  return <View />;
}
